import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {addMonths, dateAt, monthOf} from '@workplace/core/time';
import {formatDay, formatMonth} from 'lib/format';
import {useZone} from 'store';
import {colors, radius} from 'theme';
import {MonthGrid} from '../MonthGrid';
import {PeriodSwitcher} from '../PeriodSwitcher';
import {Sheet} from '../Sheet';
import {Tap} from '../Tap';
import {Text} from '../Text';
import type {FieldProps} from './field';
import {FieldFrame} from './FieldFrame';
import {Opener} from './Opener';

export interface DateLimits {
  earliest?: string;
  latest?: string;
}

type Props = FieldProps<string> & DateLimits;

function DateSheet({
  label,
  value,
  onChange,
  earliest = '',
  latest = '9',
  onClose,
}: Props & {onClose(): void}): ReactNode {
  const today = dateAt(Date.now(), useZone());
  const [month, setMonth] = useState(monthOf(value || today));
  return (
    <Sheet title={label} onClose={onClose}>
      <PeriodSwitcher
        label={formatMonth(month)}
        onStep={step => setMonth(addMonths(month, step))}
      />
      <MonthGrid
        month={month}
        renderDate={date => (
          <Tap
            aria-label={formatDay(date)}
            disabled={date < earliest || date > latest}
            style={[styles.date, date === today && styles.today, date === value && styles.chosen]}
            onPress={() => {
              onChange(date);
              onClose();
            }}>
            <Text
              centered
              size="medium"
              bold={date === value}
              ink={date === value ? 'warn' : 'text'}>
              {Number(date.slice(8))}
            </Text>
          </Tap>
        )}
      />
    </Sheet>
  );
}

/** The box alone, for a field that has more than a date. */
export function DateInput(props: Props): ReactNode {
  const {label, value, error} = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Opener
        label={label}
        icon="calendar"
        shown={value && formatDay(value)}
        faulty={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {open && <DateSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** `YYYY-MM-DD` */
export function DateField(props: Props): ReactNode {
  return (
    <FieldFrame {...props}>
      <DateInput {...props} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  date: {borderRadius: radius.round},
  today: {borderWidth: 1, borderColor: colors.outline},
  chosen: {borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.tones.warn.ground},
});
