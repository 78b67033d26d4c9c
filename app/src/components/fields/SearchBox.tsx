import type {ReactNode} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTranslation} from 'react-i18next';
import {colors, MAX_TEXT_SCALE, space} from 'theme';
import {box} from './FieldFrame';

interface Props {
  value: string;
  onChange(value: string): void;
  placeholder?: string;
}

export function SearchBox({value, onChange, placeholder}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <TextInput
      aria-label={t('common.search')}
      placeholder={placeholder ?? t('common.search')}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      clearButtonMode="while-editing"
      maxLength={100}
      value={value}
      onChangeText={onChange}
      style={[box.plain, box.text, styles.search]}
    />
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: space(4), marginVertical: space(2)},
});
