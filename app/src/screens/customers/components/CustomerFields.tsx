import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SCOPES, type Customer} from '@workplace/core/customers';
import {Card} from 'components/Card';
import {ChoiceField} from 'components/fields/ChoiceField';
import {MemberField, MembersField} from 'components/fields/MemberField';
import {TextField} from 'components/fields/TextField';
import type {Form} from 'components/fields/useForm';
import {useMe, useZone} from 'store';
import type {FormValues} from '../formValues';
import {formatOutcome} from '../words';
import {CadenceField} from './CadenceField';
import {NextTimeField} from './NextTimeField';

interface Props {
  form: Form<FormValues>;
}

export function ContactFields({form}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Card>
      <TextField
        label={t('customers.fields.name')}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <TextField label={t('customers.fields.phone')} inputMode="tel" {...form.field('phone')} />
      <TextField label={t('customers.fields.org')} autoCapitalize="words" {...form.field('org')} />
      <TextField label={t('customers.fields.title')} {...form.field('title')} />
      <TextField
        label={t('customers.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      <TextField label={t('customers.fields.addressText')} {...form.field('addressText')} />
      <TextField
        label={t('customers.fields.tags')}
        hint={t('customers.form.tagsHint')}
        autoCapitalize="none"
        {...form.field('tags')}
      />
    </Card>
  );
}

/** A saved customer's time is changed on its own screen, where that also works offline. */
export function PlanFields({form, withTime}: Props & {withTime: boolean}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const next = form.values.nextFollowUpAt;
  return (
    <Card>
      {withTime && (
        <NextTimeField
          label={t('customers.next.label')}
          hint={next ? formatOutcome(next, zone) : undefined}
          {...form.field('nextFollowUpAt')}
        />
      )}
      <CadenceField {...form.field('cadence')} error={form.field('cadence.every').error} />
    </Card>
  );
}

export function OwnershipFields({form, customer}: Props & {customer?: Customer}): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const {scope = 'personal'} = form.values;
  if (!me.company || (customer && (scope === 'company' || customer.ownerId !== me.id))) {
    return null;
  }
  return (
    <Card>
      {!customer && (
        <ChoiceField
          label={t('customers.form.scope')}
          hint={t(`customers.form.${scope}Hint`)}
          options={SCOPES.map(value => ({value, label: t(`customers.scopes.${value}`)}))}
          {...form.field('scope')}
        />
      )}
      {scope === 'personal' && (
        <MembersField
          label={t('customers.fields.managerIds')}
          hint={t('customers.form.managersHint')}
          among={member => member.userId !== me.id}
          {...form.field('managerIds')}
        />
      )}
      {scope === 'company' && me.role === 'admin' && (
        <MemberField
          label={t('customers.form.assignee')}
          noneLabel={t('customers.assign.nobody')}
          {...form.field('ownerId')}
        />
      )}
    </Card>
  );
}
