import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@workplace/core/customers';
import type {Fetching} from 'components/Awaiting';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {isUnsent} from 'services/customers';
import {CustomerFacts, CustomerSummary} from './components/CustomerCards';
import {FollowUpSheets, type OpenSheet} from './components/FollowUpSheets';
import {ManageButtons, RestoreButton} from './components/ManageButtons';
import {NextTimeCard} from './components/NextTimeCard';
import {Timeline} from './components/Timeline';
import {WithCustomer} from './components/WithCustomer';

function CustomerScreen({customer, query}: {customer: Customer; query: Fetching}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const [sheet, setSheet] = useState<OpenSheet>();
  const active = customer.status === 'active';
  return (
    <Screen
      title={t('customers.one')}
      query={query}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => screens.navigate('CustomerForm', {id: customer.id}),
        },
      ]}
      footer={
        active ? (
          <Button
            label={t('customers.log.open')}
            onPress={() => setSheet({kind: 'log', customer})}
          />
        ) : (
          <RestoreButton customer={customer} />
        )
      }>
      {!active && (
        <Notice icon="archive-outline" tone="neutral" text={t('customers.reserve.notice')} />
      )}
      {isUnsent(customer) && <Notice icon="cloud-upload-outline" text={t('customers.unsent')} />}
      <CustomerSummary customer={customer} onOpen={setSheet} />
      {active && <NextTimeCard customer={customer} onOpen={setSheet} />}
      <CustomerFacts customer={customer} />
      <Timeline customerId={customer.id} />
      {!isUnsent(customer) && <ManageButtons customer={customer} />}
      {sheet && (
        <FollowUpSheets {...sheet} customer={customer} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}

export function CustomerDetail({route}: ScreenProps<'Customer'>): ReactNode {
  return (
    <WithCustomer id={route.params.id}>
      {(customer, query) => <CustomerScreen customer={customer} query={query} />}
    </WithCustomer>
  );
}
