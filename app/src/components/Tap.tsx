import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, TOUCH} from 'theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Tap({onPress, style, disabled, ...rest}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({pressed}) => [
        styles.tap,
        pressed && styles.pressed,
        style,
        (pressed || disabled) && styles.faded,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tap: {minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center'},
  pressed: {backgroundColor: colors.pressed},
  faded: {opacity: 0.55},
});
