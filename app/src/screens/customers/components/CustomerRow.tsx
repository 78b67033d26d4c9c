import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  passesFilter,
  quietSince,
  type Customer,
  type CustomerFilter,
  type CustomerList,
} from '@workplace/core/customers';
import {dateAt} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {formatDate, formatMoment} from 'lib/format';
import {t as word} from 'locales';
import {isUnsent} from 'services/customers';
import {useZone} from 'store';
import {colors, space} from 'theme';
import {formatOverdue} from '../words';

interface Props {
  customer: Customer;
  list: CustomerList;
  filter: CustomerFilter | undefined;
  now: number;
  /** The colleague who holds it, if that is not the user. */
  owner: string | undefined;
  /** Defined while several are being chosen. */
  selected: boolean | undefined;
  onPress(): void;
}

/** The one thing about a customer that most needs saying, and that the filter does not. */
function chipOf({customer, list, filter, now}: Props): ComponentProps<typeof Chip> | undefined {
  if (isUnsent(customer)) {
    return {tone: 'info', label: word('common.queue.pending')};
  }
  if (filter !== 'due' && passesFilter(customer, 'due', now)) {
    return {tone: 'bad', label: word('customers.filters.due')};
  }
  if (filter !== 'cold' && passesFilter(customer, 'cold', now)) {
    return {tone: 'info', label: word('customers.filters.cold')};
  }
  if (customer.scope === 'company' && list !== 'company') {
    return {label: word('customers.scopes.company')};
  }
  return customer.managerIds.length > 0 ? {label: word('customers.shared')} : undefined;
}

export function CustomerRow(props: Props): ReactNode {
  const {customer, filter, now, owner, selected, onPress} = props;
  const {t} = useTranslation();
  const zone = useZone();
  const chip = chipOf(props);
  const {name, org, phone, ownerId, status, lastContactAt} = customer;
  const next = status === 'active' ? customer.nextFollowUpAt : null;
  const holder = ownerId ? owner : t('customers.assign.nobody');
  return (
    <Row
      leading={
        selected === undefined ? (
          <Avatar name={name} />
        ) : (
          <View
            role="img"
            aria-label={t(selected ? 'customers.assign.selected' : 'customers.assign.notSelected')}
            style={styles.tick}>
            <Icon
              size={28}
              name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={selected ? colors.action : colors.muted}
            />
          </View>
        )
      }
      title={name}
      detail={[org ?? phone, holder].filter(Boolean).join(' · ')}
      date={next && (filter === 'due' ? formatOverdue(next, now) : formatMoment(next, zone))}
      trailing={chip && <Chip {...chip} />}
      onPress={onPress}>
      {!next && (lastContactAt || filter) && (
        <Text ink="muted">
          {t(lastContactAt ? 'customers.lastContact' : 'customers.neverContacted', {
            date: formatDate(dateAt(quietSince(customer), zone)),
          })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tick: {width: space(10), height: space(10), alignItems: 'center', justifyContent: 'center'},
});
