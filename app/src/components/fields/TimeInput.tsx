import {useState, type ReactNode} from 'react';
import {Platform} from 'react-native';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useTranslation} from 'react-i18next';
import {toIso} from '@workplace/core/time';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import type {FieldProps} from './field';
import {Opener} from './Opener';

/** The system's own clock picker, for `HH:mm`. It runs in UTC, where no time is ever skipped. */
export function TimeInput({label, value, error, onChange}: FieldProps<string>): ReactNode {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const time = value || '09:00';
  const picker = {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(`2020-01-01T${time}:00Z`),
    onValueChange: (_: unknown, date: Date) => onChange(toIso(date.getTime()).slice(11, 16)),
  };
  const show = (): void =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({...picker, is24Hour: true})
      : setOpen(true);
  const accept = (): void => {
    onChange(time);
    setOpen(false);
  };
  return (
    <>
      <Opener
        label={label}
        icon="clock-outline"
        shown={value}
        faulty={Boolean(error)}
        onPress={show}
      />
      {open && (
        <Sheet
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={accept} />}>
          <DateTimePicker {...picker} display="spinner" />
        </Sheet>
      )}
    </>
  );
}
