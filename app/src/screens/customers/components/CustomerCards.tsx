import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@workplace/core/customers';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Detail} from 'components/Detail';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatList} from 'lib/format';
import {useMe} from 'store';
import {ContactButton} from './ContactButton';
import type {OpenSheet} from './FollowUpSheets';
import {useMemberName} from './useMemberName';

const WAYS = ['call', 'message', 'email'] as const;

export function CustomerSummary({
  customer,
  onOpen,
}: {
  customer: Customer;
  onOpen(sheet: OpenSheet): void;
}): ReactNode {
  const {name, title, org, tags, phoneKey, email} = customer;
  return (
    <Card>
      <Stack row gap={3}>
        <Avatar name={name} size={56} />
        <Stack grow gap={0.5}>
          <Text bold size="heading" selectable>
            {name}
          </Text>
          {title || org ? (
            <Text ink="muted">{[title, org].filter(Boolean).join(' · ')}</Text>
          ) : null}
        </Stack>
      </Stack>
      {tags.length > 0 && (
        <Stack row wrap gap={1}>
          {tags.map(tag => (
            <Chip key={tag} label={tag} />
          ))}
        </Stack>
      )}
      {phoneKey || email ? (
        <Stack row wrap>
          {WAYS.map(way => (
            <ContactButton
              key={way}
              way={way}
              kind="outlined"
              customer={customer}
              onOpen={onOpen}
            />
          ))}
        </Stack>
      ) : null}
    </Card>
  );
}

export function CustomerFacts({customer}: {customer: Customer}): ReactNode {
  const {t} = useTranslation();
  const {company} = useMe();
  const nameOf = useMemberName();
  const {scope, ownerId, managerIds, phone, email, addressText} = customer;
  if (!company && !phone && !email && !addressText) {
    return null;
  }
  return (
    <Card>
      <Detail label={t('customers.fields.phone')} value={phone} />
      <Detail label={t('customers.fields.email')} value={email} />
      <Detail label={t('customers.fields.addressText')} value={addressText} />
      <Detail
        label={t(`customers.heldBy.${scope}`)}
        value={ownerId ? nameOf(ownerId) : t('customers.assign.nobody')}
      />
      <Detail
        label={t('customers.fields.managerIds')}
        value={formatList(managerIds.flatMap(id => nameOf(id) ?? []))}
      />
    </Card>
  );
}
