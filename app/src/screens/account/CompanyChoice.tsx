import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {EntryFrame} from 'layouts/EntryFrame';
import {Screen} from 'layouts/Screen';
import {useAction} from 'lib/useAction';
import {store} from 'store';
import {account} from 'store/account';
import {CompanyForm} from './components/CompanyForm';
import {useOwnName} from './useOwnName';

/** Straight after signing in. */
export function FirstCompanyChoice(): ReactNode {
  const {t} = useTranslation();
  const ownName = useOwnName();
  const goOn = useAction(async () => {
    await ownName.introduce();
    store.dispatch(account.actions.companySkipped());
  });
  const skip = (
    <>
      <Button kind="plain" label={t('account.skip')} busy={goOn.busy} onPress={goOn.run} />
      <Text centered size="small" ink="muted">
        {t('account.skipHint')}
      </Text>
    </>
  );
  return (
    <EntryFrame title={t('account.companyTitle')} below={skip}>
      <CompanyForm {...ownName} />
    </EntryFrame>
  );
}

/** From the drawer, for someone who skipped it or has left a company. */
export function CompanyChoice(): ReactNode {
  const {t} = useTranslation();
  const ownName = useOwnName();
  return (
    <Screen title={t('account.companyTitle')}>
      <Card>
        <CompanyForm {...ownName} />
      </Card>
    </Screen>
  );
}
