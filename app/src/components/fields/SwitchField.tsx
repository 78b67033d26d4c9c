import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, space} from 'theme';
import {Icon} from '../Icon';
import {Stack} from '../Stack';
import {Tap} from '../Tap';
import {Text} from '../Text';
import type {FieldProps} from './field';

/** The whole line is the switch. */
export function SwitchField({label, hint, value, onChange}: FieldProps<boolean>): ReactNode {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.line}>
      <Stack grow gap={0}>
        <Text size="medium">{label}</Text>
        {hint ? (
          <Text size="small" ink="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={44}
        color={value ? colors.action : colors.outline}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space(3)},
});
