import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius} from 'theme';
import {Icon, type IconName} from './Icon';
import {Tap} from './Tap';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: string;
  disabled?: boolean;
}

export function IconButton({icon, label, color, ...rest}: IconButtonProps): ReactNode {
  return (
    <Tap aria-label={label} style={styles.button} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radius.round},
});
