import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {dateAt, instantAt, timeAt, toIso} from '@workplace/core/time';
import {Stack} from '../Stack';
import {DateInput, type DateLimits} from './DateField';
import type {FieldProps} from './field';
import {FieldFrame} from './FieldFrame';
import {TimeInput} from './TimeInput';

type Props = FieldProps<string> & DateLimits & {zone: string};

/** An instant, as ISO text, picked to the minute as the clocks of `zone` show it. */
export function MomentField({value, onChange, zone, earliest, latest, ...frame}: Props): ReactNode {
  const {t} = useTranslation();
  const {label, error} = frame;
  const date = value ? dateAt(Date.parse(value), zone) : undefined;
  const time = value ? timeAt(Date.parse(value), zone) : undefined;
  const change = (nextDate = dateAt(Date.now(), zone), nextTime = '09:00'): void =>
    onChange(toIso(instantAt(nextDate, nextTime, zone)));
  return (
    <FieldFrame {...frame}>
      <Stack row>
        <Stack grow style={styles.date}>
          <DateInput
            label={t('common.dateOf', {label})}
            error={error}
            value={date}
            earliest={earliest}
            latest={latest}
            onChange={next => change(next, time)}
          />
        </Stack>
        <Stack grow>
          <TimeInput
            label={t('common.timeOf', {label})}
            error={error}
            value={time}
            onChange={next => change(date, next)}
          />
        </Stack>
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  date: {flex: 1.3},
});
