import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CORRECTION_KINDS, EXPENSE_CATEGORIES, type ApprovalType} from '@workplace/core/approvals';
import {LEAVE_TYPES} from '@workplace/core/attendance';
import {dateAt} from '@workplace/core/time';
import {ChoiceField} from 'components/fields/ChoiceField';
import {DateField} from 'components/fields/DateField';
import {MomentField} from 'components/fields/MomentField';
import {TextField} from 'components/fields/TextField';
import {SpanFields, type TimedProps} from './SpanFields';
import {ZoneNote} from './ZoneNote';

function Amount({form}: TimedProps): ReactNode {
  const {t} = useTranslation();
  const isExact = form.values.type === 'expense';
  return (
    <TextField
      label={t(isExact ? 'approvals.fields.amount' : 'approvals.fields.cost')}
      hint={isExact ? undefined : t('approvals.optional')}
      inputMode="decimal"
      {...form.field('amount')}
    />
  );
}

function Leave(props: TimedProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('approvals.fields.leaveType')}
        options={LEAVE_TYPES.map(value => ({value, label: t(`punching.leaveTypes.${value}`)}))}
        {...props.form.field('fields.leaveType')}
      />
      <SpanFields {...props} />
    </>
  );
}

function Trip(props: TimedProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('approvals.fields.destination')}
        {...props.form.field('fields.destination')}
      />
      <SpanFields {...props} />
      <Amount {...props} />
    </>
  );
}

function Expense(props: TimedProps): ReactNode {
  const {t} = useTranslation();
  const {form} = props;
  return (
    <>
      <Amount {...props} />
      <ChoiceField
        label={t('approvals.fields.category')}
        options={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: t(`approvals.categories.${value}`),
        }))}
        {...form.field('fields.category')}
      />
      <DateField label={t('approvals.fields.spentOn')} {...form.field('fields.spentOn')} />
    </>
  );
}

function Goods(props: TimedProps): ReactNode {
  const {t} = useTranslation();
  const {form} = props;
  const quantity = form.field('fields.quantity');
  return (
    <>
      <TextField label={t('approvals.fields.item')} {...form.field('fields.item')} />
      <TextField
        label={t('approvals.fields.quantity')}
        inputMode="numeric"
        maxLength={7}
        error={quantity.error}
        value={quantity.value?.toString()}
        onChange={typed => /^\d*$/.test(typed) && quantity.onChange(typed ? Number(typed) : null)}
      />
      {form.values.type === 'purchase' && <Amount {...props} />}
      <DateField
        label={t('approvals.fields.neededBy')}
        hint={t('approvals.optional')}
        {...form.field('fields.neededBy')}
      />
    </>
  );
}

function Correction({form, timetable}: TimedProps): ReactNode {
  const {t} = useTranslation();
  const at = form.field('fields.at');
  const zone = timetable.at(at.value ? Date.parse(at.value) : Date.now()).timeZone;
  return (
    <>
      <ChoiceField
        label={t('approvals.fields.kind')}
        options={CORRECTION_KINDS.map(value => ({value, label: t(`punching.kinds.${value}`)}))}
        {...form.field('fields.kind')}
      />
      <MomentField
        label={t('approvals.fields.at')}
        zone={zone}
        latest={dateAt(Date.now(), zone)}
        {...at}
      />
      <ZoneNote zone={zone} />
    </>
  );
}

/** The fields that each type has besides its reason and approver. */
export const TYPE_FIELDS: Record<ApprovalType, ComponentType<TimedProps>> = {
  leave: Leave,
  expense: Expense,
  trip: Trip,
  purchase: Goods,
  itemRequest: Goods,
  correction: Correction,
};
