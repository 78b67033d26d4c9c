import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  GRACE_MIN,
  hoursFaults,
  middleBreak,
  RULE_MODES,
  type Hours,
} from '@workplace/core/attendance';
import {Card} from 'components/Card';
import {ChoiceField, MultiChoiceField} from 'components/fields/ChoiceField';
import type {FieldProps} from 'components/fields/field';
import {SliderField} from 'components/fields/SliderField';
import {SwitchField} from 'components/fields/SwitchField';
import {TextField} from 'components/fields/TextField';
import {TimeField} from 'components/fields/TimeField';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatWeekday, WEEKDAYS} from 'lib/format';
import {shiftSentence} from '../words';
import type {RuleForm} from './draft';

function TimePair({from, to}: Record<'from' | 'to', FieldProps<string>>): ReactNode {
  return (
    <Stack row gap={3} style={styles.pair}>
      <Stack grow>
        <TimeField {...from} />
      </Stack>
      <Stack grow>
        <TimeField {...to} />
      </Stack>
    </Stack>
  );
}

interface Props {
  form: RuleForm;
  /** The index of one weekday's own hours; without it, the rule's. */
  index?: number;
}

/** The values, labels and bindings of the rule's hours or of one weekday's. */
function useHours({form, index}: Props): {
  hours: Hours;
  label(name: keyof Hours | 'break'): string;
  time(name: keyof Hours): FieldProps<string>;
  setBreak(pause: Pick<Hours, 'breakStart' | 'breakEnd'>): void;
} {
  const {t} = useTranslation();
  const own = index === undefined ? undefined : form.values.weekdayHours[index];
  const prefix = index === undefined ? '' : (`weekdayHours.${index}.` as const);
  const label = (name: keyof Hours | 'break'): string =>
    own
      ? t(`rules.editor.onWeekday.${name}`, {weekday: formatWeekday(own.weekday)})
      : t(`rules.editor.times.${name}`);
  return {
    hours: own ?? form.values,
    label,
    time: name => ({label: label(name), ...form.field(`${prefix}${name}`)}),
    setBreak({breakStart, breakEnd}) {
      form.field(`${prefix}breakStart`).onChange(breakStart);
      form.field(`${prefix}breakEnd`).onChange(breakEnd);
    },
  };
}

export function ShiftFields(props: Props): ReactNode {
  const {hours, time} = useHours(props);
  const plain = hours.endTime < hours.startTime ? 'info' : 'muted';
  return (
    <Stack gap={1}>
      <TimePair from={time('startTime')} to={time('endTime')} />
      <Text size="small" ink={hoursFaults(hours).length > 0 ? 'bad' : plain}>
        {shiftSentence(hours)}
      </Text>
    </Stack>
  );
}

export function BreakFields(props: Props): ReactNode {
  const {hours, label, time, setBreak} = useHours(props);
  return (
    <>
      <SwitchField
        label={label('break')}
        value={Boolean(hours.breakStart)}
        onChange={on => setBreak(on ? middleBreak(hours) : {breakStart: null, breakEnd: null})}
      />
      {hours.breakStart ? <TimePair from={time('breakStart')} to={time('breakEnd')} /> : null}
    </>
  );
}

export function HoursCard({form}: Props): ReactNode {
  const {t} = useTranslation();
  const {mode} = form.values;
  return (
    <Card>
      <TextField label={t('rules.aspects.name')} {...form.field('name')} />
      <ChoiceField
        label={t('rules.aspects.mode')}
        hint={t(`rules.editor.modeHints.${mode}`)}
        options={RULE_MODES.map(value => ({value, label: t(`rules.modes.${value}`)}))}
        {...form.field('mode')}
      />
      {mode === 'fixed' && (
        <>
          <ShiftFields form={form} />
          <MultiChoiceField
            compact
            label={t('rules.aspects.workdays')}
            options={WEEKDAYS.map((value: number) => ({value, label: formatWeekday(value)}))}
            {...form.field('workdays')}
          />
          <SliderField
            label={t('rules.aspects.grace')}
            hint={t('rules.editor.graceHint')}
            {...GRACE_MIN}
            step={1}
            format={minutes => t('common.duration.minutes', {minutes})}
            {...form.field('graceMin')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: {alignItems: 'flex-start'},
});
