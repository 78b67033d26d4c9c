import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, space} from 'theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({icon, title, hint, action}: EmptyStateProps): ReactNode {
  return (
    <Stack style={styles.empty}>
      <Icon name={icon} size={48} color={colors.outline} />
      <Text bold centered size="medium">
        {title}
      </Text>
      {hint ? (
        <Text centered ink="muted">
          {hint}
        </Text>
      ) : null}
      {action && <Button kind="outlined" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', padding: space(8)},
});
