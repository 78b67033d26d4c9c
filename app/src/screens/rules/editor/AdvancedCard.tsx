import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {RuleInput} from '@workplace/core/attendance';
import {Card} from 'components/Card';
import {MultiChoiceField} from 'components/fields/ChoiceField';
import {SliderField} from 'components/fields/SliderField';
import {SwitchField} from 'components/fields/SwitchField';
import {TimeZoneField} from 'components/fields/TimeZoneField';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {formatWeekday, WEEKDAYS} from 'lib/format';
import {colors, radius, space} from 'theme';
import {aspectsOf} from '../words';
import type {RuleForm} from './draft';
import {BreakFields, ShiftFields} from './HoursFields';

const FOLDED = ['breakStart', 'breakEnd', 'weekdayHours', 'timeZone', 'correctionCap'] as const;
const SUMMARY = ['break', 'weekdayHours', 'timeZone', 'correctionCap'] as const;
const USUAL_CAP = 3;
const CAP_RANGE = {min: 0, max: 31, step: 1};

function WeekdayHours({form}: {form: RuleForm}): ReactNode {
  const {t} = useTranslation();
  const {weekdayHours, startTime, endTime, breakStart, breakEnd} = form.values;
  const choose = (weekdays: number[]): void =>
    form.field('weekdayHours').onChange(
      WEEKDAYS.filter(weekday => weekdays.includes(weekday)).map(weekday => ({
        ...{weekday, startTime, endTime, breakStart, breakEnd},
        ...weekdayHours.find(hours => hours.weekday === weekday),
      })),
    );
  const chosen = weekdayHours.map(hours => hours.weekday);
  const offered = WEEKDAYS.filter(
    day => form.values.workdays?.includes(day) || chosen.includes(day),
  );
  return (
    <>
      <MultiChoiceField
        compact
        label={t('rules.aspects.weekdayHours')}
        hint={t('rules.editor.weekdayHint')}
        options={offered.map((value: number) => ({value, label: formatWeekday(value)}))}
        value={chosen}
        onChange={choose}
      />
      {chosen.map((weekday, index) => (
        <Stack key={weekday} style={styles.weekday}>
          <ShiftFields form={form} index={index} />
          <BreakFields form={form} index={index} />
        </Stack>
      ))}
    </>
  );
}

/** The fields that most companies leave alone. A fault in one of them unfolds the card. */
export function AdvancedCard({form, input}: {form: RuleForm; input: RuleInput}): ReactNode {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  if (!open && FOLDED.some(name => form.field(name).error)) {
    setOpen(true);
  }
  const aspects = aspectsOf(input);
  const summary = SUMMARY.filter(aspect => aspects[aspect]).map(aspect =>
    t('rules.words.labelled', {label: t(`rules.aspects.${aspect}`), value: aspects[aspect]}),
  );
  const cap = form.field('correctionCap');
  const capped = typeof cap.value === 'number';
  return (
    <Card>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.fold}>
        <Stack grow gap={0.5}>
          <Text bold size="medium">
            {t('rules.editor.more')}
          </Text>
          <Text ink="muted">{open ? t('rules.editor.moreHint') : summary.join(' · ')}</Text>
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={24} />
      </Tap>
      {open && (
        <>
          {input.mode === 'fixed' && (
            <>
              <BreakFields form={form} />
              <WeekdayHours form={form} />
            </>
          )}
          <TimeZoneField hint={t('rules.editor.zoneHint')} {...form.field('timeZone')} />
          <SwitchField
            label={t('rules.editor.capSwitch')}
            hint={t('rules.editor.capHint')}
            value={capped}
            onChange={on => cap.onChange(on ? USUAL_CAP : null)}
          />
          {capped && (
            <SliderField label={t('rules.editor.cap')} {...CAP_RANGE} format={String} {...cap} />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fold: {flexDirection: 'row', alignItems: 'center', gap: space(3)},
  weekday: {padding: space(3), borderRadius: radius.large, backgroundColor: colors.ground},
});
