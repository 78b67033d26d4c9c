import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  afterLog,
  customersApi,
  METHODS,
  type Customer,
  type Method,
} from '@workplace/core/customers';
import {Button} from 'components/Button';
import {ChoiceField} from 'components/fields/ChoiceField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {showToast} from 'lib/toast';
import {actingTime, logFollowUp} from 'services/customers';
import {useZone} from 'store';
import {formatOutcome} from '../words';
import {NextTimeField} from './NextTimeField';

interface Props {
  customer: Customer;
  /** How the user has just reached the customer, where the sheet is offered rather than asked for. */
  method?: Method;
  onClose(): void;
}

export function LogSheet({customer, method, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const outcomeOf = (next: string | null | undefined): string =>
    formatOutcome(
      afterLog(customer, {at: actingTime(customer), zone, text: '', next}).nextFollowUpAt,
      zone,
    );
  const form = useForm(customersApi.log.body, {
    initial: {customerId: customer.id, method: method ?? 'call', text: ''},
    draft: `followUp|${customer.id}`,
    async onSubmit(entry, id) {
      await logFollowUp(customer, id, entry);
      onClose();
      showToast(t('customers.log.done', {outcome: outcomeOf(entry.nextFollowUpAt)}));
    },
  });
  return (
    <Sheet
      title={t(method ? 'customers.log.offer' : 'customers.log.title', {name: customer.name})}
      onClose={onClose}
      footer={
        <>
          <Text bold centered ink="accent" aria-live="polite">
            {outcomeOf(form.values.nextFollowUpAt)}
          </Text>
          <Stack row>
            {method && (
              <Button grow kind="plain" label={t('customers.log.notNow')} onPress={onClose} />
            )}
            <Button grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
          </Stack>
        </>
      }>
      <ChoiceField
        label={t('customers.log.method')}
        options={METHODS.map(value => ({value, label: t(`customers.methods.${value}`)}))}
        {...form.field('method')}
      />
      <TextField
        multiline
        label={t('customers.log.text')}
        placeholder={t('customers.log.textHint')}
        {...form.field('text')}
      />
      <NextTimeField label={t('customers.next.label')} {...form.field('nextFollowUpAt')} />
    </Sheet>
  );
}
