import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {readTypedTime} from 'lib/typedTime';
import {colors} from 'theme';
import {IconButton} from '../IconButton';
import {ClockSheet} from './ClockSheet';
import {box} from './FieldFrame';
import type * as Phone from './TimeInput';

/** Typed at a desk, or picked. `<input type="time">` would show AM and PM on many systems. */
export const TimeInput: typeof Phone.TimeInput = ({label, value, error, onChange}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  /** Half a time, which stands in the box until it is whole or the box is left. */
  const [partial, setPartial] = useState<string>();
  const settle = (text: string | undefined): void => {
    const time = text && readTypedTime(text);
    setPartial(undefined);
    if (time) {
      onChange(time);
    }
  };
  const type = (text: string): void => {
    const time = readTypedTime(text);
    if (time === text) {
      settle(text);
    } else if (time) {
      setPartial(text);
    }
  };
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        placeholder="--:--"
        placeholderTextColor={colors.muted}
        selectTextOnFocus
        value={partial ?? value ?? ''}
        onChangeText={type}
        onBlur={() => settle(partial)}
        style={[box.plain, box.text, styles.input, error ? box.faulty : null]}
      />
      <View style={styles.clock}>
        <IconButton
          aria-haspopup="dialog"
          icon="clock-outline"
          label={t('common.clock.open', {label})}
          onPress={() => setOpen(true)}
        />
      </View>
      {open && (
        <ClockSheet
          title={label}
          time={value || '09:00'}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {justifyContent: 'center'},
  input: {width: '100%'},
  clock: {position: 'absolute', right: 0},
});
