import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calendarEntrySchema, DATE_KINDS} from '@workplace/core/attendance';
import {addDays, datesIn, MAX_RANGE_DAYS} from '@workplace/core/time';
import {Button} from 'components/Button';
import {ChoiceField} from 'components/fields/ChoiceField';
import {DateField} from 'components/fields/DateField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {formatDay} from 'lib/format';
import {useAction} from 'lib/useAction';
import {clearDate, setDates} from 'services/rules';
import type {ShownEntry} from './entries';

interface Props {
  ruleId: string;
  date: string;
  entry: ShownEntry | undefined;
  isRestDay: boolean;
  onClose(): void;
}

export function EntrySheet({ruleId, date, entry, isRestDay, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const [to, setTo] = useState(date);
  const form = useForm(calendarEntrySchema, {
    initial: {date, kind: entry?.kind ?? (isRestDay ? 'workday' : 'holiday'), name: entry?.name},
    async onSubmit(values) {
      await setDates(
        ruleId,
        datesIn({from: date, to}).map(day => ({...values, date: day})),
      );
      onClose();
    },
  });
  const removal = useAction(() => clearDate(ruleId, date).then(onClose));
  return (
    <Sheet
      title={formatDay(date)}
      onClose={onClose}
      footer={
        <Stack row>
          {entry && !entry.inherited && (
            <Button
              grow
              danger
              kind="plain"
              label={t('common.remove')}
              busy={removal.busy}
              onPress={removal.run}
            />
          )}
          <Button grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
        </Stack>
      }>
      {entry?.inherited && <Notice text={t('rules.calendar.overrides')} />}
      <ChoiceField
        label={t('rules.calendar.kind')}
        hint={t(`rules.calendar.kindHints.${form.values.kind}`)}
        options={DATE_KINDS.map(value => ({value, label: t(`rules.calendar.kinds.${value}`)}))}
        {...form.field('kind')}
      />
      <TextField label={t('rules.calendar.name')} {...form.field('name')} />
      <DateField
        label={t('rules.calendar.lastDay')}
        earliest={date}
        latest={addDays(date, MAX_RANGE_DAYS - 1)}
        value={to}
        onChange={setTo}
      />
    </Sheet>
  );
}
