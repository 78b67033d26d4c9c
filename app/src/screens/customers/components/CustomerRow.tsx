import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {passesFilter, type Customer, type CustomerList} from '@workplace/core/customers';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {formatMoment} from 'lib/format';
import {t as word} from 'locales';
import {useZone} from 'store';
import {colors, space} from 'theme';

interface Props {
  customer: Customer;
  list: CustomerList;
  now: number;
  /** The colleague who holds it, if that is not the user. */
  owner: string | undefined;
  /** Defined while several are being chosen. */
  selected: boolean | undefined;
  onPress(): void;
}

/** The one thing about a customer that most needs saying. */
function chipOf({customer, list, now}: Props): ComponentProps<typeof Chip> | undefined {
  if (passesFilter(customer, 'due', now)) {
    return {tone: 'bad', label: word('customers.filters.due')};
  }
  if (passesFilter(customer, 'cold', now)) {
    return {tone: 'info', label: word('customers.filters.cold')};
  }
  if (customer.scope === 'company' && list !== 'company') {
    return {label: word('customers.scopes.company')};
  }
  return customer.managerIds.length > 0 ? {label: word('customers.shared')} : undefined;
}

export function CustomerRow(props: Props): ReactNode {
  const {customer, owner, selected, onPress} = props;
  const {t} = useTranslation();
  const zone = useZone();
  const chip = chipOf(props);
  const {name, org, phone, ownerId, status, nextFollowUpAt} = customer;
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
      date={status === 'active' && nextFollowUpAt ? formatMoment(nextFollowUpAt, zone) : null}
      trailing={chip && <Chip {...chip} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tick: {width: space(10), height: space(10), alignItems: 'center', justifyContent: 'center'},
});
