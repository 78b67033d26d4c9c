import type {ReactNode} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, MAX_TEXT_SCALE, space} from 'theme';
import type {FieldProps} from './field';
import {box, FieldFrame} from './FieldFrame';

type Props = FieldProps<string> & Omit<TextInputProps, 'value' | 'onChange'>;

export function TextField({label, hint, error, value, onChange, style, ...rest}: Props): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[
          box.plain,
          box.text,
          rest.multiline && styles.multiline,
          error ? box.faulty : null,
          style,
        ]}
        {...rest}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: space(24),
    paddingTop: space(3),
    paddingBottom: space(3),
    textAlignVertical: 'top',
  },
});
