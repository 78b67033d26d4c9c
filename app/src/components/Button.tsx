import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {colors, radius, space} from 'theme';
import {Icon, type IconName} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  /** A screen has one `main` button. */
  kind?: 'main' | 'outlined' | 'plain';
  danger?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  danger,
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactNode {
  const tint = danger
    ? colors.tones.bad.ink
    : kind === 'main'
      ? colors.action
      : colors.tones.good.ink;
  const color = kind === 'main' ? colors.onAction : tint;
  const look = {
    main: [styles.main, {backgroundColor: tint}],
    outlined: styles.outlined,
    plain: null,
  }[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, look, grow && styles.grow]}>
      {busy ? (
        <ActivityIndicator size={18} color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text bold centered size={kind === 'main' && !grow ? 'medium' : 'body'} style={{color}}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    paddingHorizontal: space(3),
    paddingVertical: space(1),
    borderRadius: radius.small,
  },
  main: {minHeight: space(12)},
  outlined: {borderWidth: 1, borderColor: colors.outline},
  grow: {flex: 1, alignSelf: 'stretch', paddingHorizontal: space(1.5)},
});
