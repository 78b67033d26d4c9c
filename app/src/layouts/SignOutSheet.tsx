import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {signOut} from 'services/accounts';
import {useStore} from 'store';

export function SignOutSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const count = useStore(state => state.queue.length);
  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      message={count > 0 ? t('account.signOutWaiting', {count}) : t('account.signOutHint')}
      confirmLabel={t('account.signOut')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
