import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {attendanceApi, correctionFor, type Correction, type Day} from '@workplace/core/attendance';
import {addDays, instantAt, MINUTE, toIso} from '@workplace/core/time';
import {Button} from 'components/Button';
import {ChoiceField} from 'components/fields/ChoiceField';
import {MomentField} from 'components/fields/MomentField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {addPunch} from 'services/attendance/adjustments';

/** The punch that the day most likely lacks. */
function proposalFor(day: Day): Correction {
  const now = Date.now();
  const {shift, timeZone} = day.workDate;
  const start = shift?.start ?? instantAt(day.date, '09:00', timeZone);
  // The reasons end with the punches that are missing, which matter more than those that are late.
  const mending = day.reasons.flatMap(reason => correctionFor(day, reason, now) ?? []).at(-1);
  return mending ?? {kind: 'in', at: Math.min(start, now - (now % MINUTE))};
}

interface Props {
  day: Day;
  userId: string;
  onClose(): void;
}

export function AddPunchSheet({day, userId, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const {kind, at} = proposalFor(day);
  const form = useForm(attendanceApi.addPunch.body, {
    initial: {userId, kind, at: toIso(at), reason: ''},
    draft: `add-punch|${userId}|${day.date}`,
    async onSubmit(body, id) {
      await addPunch({...body, id});
      onClose();
    },
  });
  return (
    <Sheet
      title={t('punching.admin.add')}
      onClose={onClose}
      footer={<Button label={t('common.add')} busy={form.busy} onPress={form.submit} />}>
      <ChoiceField
        label={t('punching.admin.kind')}
        options={(['in', 'out'] as const).map(value => ({
          value,
          label: t(`punching.kinds.${value}`),
        }))}
        {...form.field('kind')}
      />
      <MomentField
        label={t('punching.admin.when')}
        zone={day.workDate.timeZone}
        earliest={addDays(day.date, -1)}
        latest={addDays(day.date, 1)}
        {...form.field('at')}
      />
      <TextField
        multiline
        label={t('punching.admin.reason')}
        hint={t('punching.admin.reasonHint')}
        {...form.field('reason')}
      />
    </Sheet>
  );
}
