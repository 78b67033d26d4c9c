import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {passesFilter, type Customer} from '@workplace/core/customers';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatMoment} from 'lib/format';
import {useNow} from 'lib/useNow';
import {useZone} from 'store';
import {formatCadence, formatOverdue} from '../words';
import type {OpenSheet} from './FollowUpSheets';

export function NextTimeCard({
  customer,
  onOpen,
}: {
  customer: Customer;
  onOpen(sheet: OpenSheet): void;
}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const now = useNow();
  const {nextFollowUpAt: next, nextSource, cadence} = customer;
  const due = passesFilter(customer, 'due', now);
  const status =
    due && next ? (
      <Chip tone="bad" label={formatOverdue(next, now)} />
    ) : nextSource === 'snooze' ? (
      <Chip label={t('customers.next.snoozed')} />
    ) : (
      passesFilter(customer, 'cold', now) && (
        <Chip tone="info" label={t('customers.filters.cold')} />
      )
    );
  return (
    <Card title={t('customers.next.label')} aside={status}>
      <Stack gap={0.5}>
        <Text size="heading" bold={Boolean(next)} ink={next ? 'accent' : 'muted'}>
          {next ? formatMoment(next, zone) : t('customers.next.none')}
        </Text>
        {cadence && (
          <Text ink="muted">
            {t(next ? 'customers.cadence.summary' : 'customers.cadence.waiting', {
              every: formatCadence(cadence),
            })}
          </Text>
        )}
      </Stack>
      <Stack row>
        <Button
          grow
          kind="outlined"
          icon="calendar-clock"
          label={t(next ? 'customers.next.change' : 'customers.next.set')}
          onPress={() => onOpen({kind: 'plan', customer})}
        />
        {due && (
          <Button
            grow
            kind="outlined"
            icon="alarm-snooze"
            label={t('customers.snooze')}
            onPress={() => onOpen({kind: 'snooze', customer})}
          />
        )}
      </Stack>
    </Card>
  );
}
