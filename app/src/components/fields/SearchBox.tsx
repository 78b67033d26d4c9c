import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {colors, MAX_TEXT_SCALE, radius, space, TOUCH} from 'theme';
import {Icon} from '../Icon';
import {box} from './FieldFrame';

/** A shorter list is read at a glance. */
export const SEARCH_FROM = 8;

interface Props {
  value: string;
  onChange(value: string): void;
  placeholder?: string;
}

export function SearchBox({value, onChange, placeholder}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.frame}>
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
      <View style={styles.glass}>
        <Icon name="magnify" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {justifyContent: 'center', marginHorizontal: space(4), marginVertical: space(2)},
  search: {minHeight: TOUCH, paddingHorizontal: space(10), borderRadius: radius.round},
  glass: {position: 'absolute', left: space(3), pointerEvents: 'none'},
});
