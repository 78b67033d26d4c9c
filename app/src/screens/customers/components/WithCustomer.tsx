import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@workplace/core/customers';
import type {Fetching} from 'components/Awaiting';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'layouts/Screen';
import {isRefusal} from 'lib/failure';
import {useCustomer} from 'services/customers';

interface Props {
  id: string;
  children(customer: Customer, query: Fetching): ReactNode;
}

/** A screen about one customer, and what stands in for it while that is unknown or out of sight. */
export function WithCustomer({id, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {customer, query} = useCustomer(id);
  return customer ? (
    children(customer, query)
  ) : (
    <Screen title={t('customers.one')} query={query}>
      {isRefusal(query.error) ? (
        <EmptyState
          icon="account-off-outline"
          title={t('customers.gone')}
          hint={t('customers.goneHint')}
        />
      ) : undefined}
    </Screen>
  );
}
