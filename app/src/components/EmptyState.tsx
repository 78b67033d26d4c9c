import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from 'theme';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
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
      <IconDisc icon={icon} size={72} />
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
