import type {ReactNode} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {numberToDial, type Customer} from '@workplace/core/customers';
import {Button, type ButtonProps} from 'components/Button';
import {showToast} from 'lib/toast';
import type {OpenSheet} from './FollowUpSheets';

const WAYS = {
  call: {icon: 'phone-outline', method: 'call', scheme: 'tel'},
  message: {icon: 'message-outline', method: 'message', scheme: 'sms'},
  email: {icon: 'email-outline', method: 'message', scheme: 'mailto'},
} as const;

interface Props extends Pick<ButtonProps, 'kind'> {
  way: keyof typeof WAYS;
  customer: Customer;
  onOpen(sheet: OpenSheet): void;
}

/** Opens the dialler, messages or mail, with the offer to log it waiting for the user's return. */
export function ContactButton({way, customer, kind, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const {icon, method, scheme} = WAYS[way];
  const address = way === 'email' ? customer.email : numberToDial(customer.phone);

  function reach(): void {
    onOpen({kind: 'log', customer, method});
    Linking.openURL(`${scheme}:${address}`).catch(() => showToast(t('customers.contact.noApp')));
  }

  return address ? (
    <View style={kind === 'plain' ? styles.third : styles.share}>
      <Button kind={kind} icon={icon} label={t(`customers.contact.${way}`)} onPress={reach} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  third: {flex: 1},
  // Outlined, equal thirds would break the longest label on a small phone.
  share: {flexGrow: 1},
});
