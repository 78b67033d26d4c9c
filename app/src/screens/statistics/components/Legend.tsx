import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {space} from 'theme';

export interface Key {
  label: string;
  icon: IconName;
  color: string;
}

export function Legend({keys}: {keys: readonly Key[]}): ReactNode {
  return (
    <Stack row wrap style={styles.legend}>
      {keys.map(({label, icon, color}) => (
        <Stack key={label} row gap={1}>
          <Icon name={icon} size={16} color={color} />
          <Text size="small" ink="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: {justifyContent: 'center', columnGap: space(3), padding: space(3)},
});
