import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {accountsApi, STAND_IN_CODE} from '@workplace/core/accounts';
import {Button} from 'components/Button';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {EntryFrame} from 'layouts/EntryFrame';
import {Failure} from 'lib/failure';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {signIn} from 'services/accounts';
import {call} from 'services/api/client';
import {onBackButton} from 'services/device/backButton';
import {ownServerUrl} from 'services/device/origin';
import {store, useStore} from 'store';
import {account} from 'store/account';
import {LanguageButton} from './components/LanguageButton';
import {SampleOffer} from './components/SampleOffer';

interface Sent {
  email: string;
  standIn: boolean;
  /** Why no new mail was sent. An earlier one then holds a code that works. */
  refusal?: string;
}

async function requestCode(email: string): Promise<Sent> {
  try {
    return {email, ...(await call(accountsApi.requestCode, {body: {email}}))};
  } catch (error) {
    if (error instanceof Failure && error.code === 'tooManyCodes') {
      return {email, standIn: false, refusal: error.message};
    }
    throw error;
  }
}

function EmailStep({onSent}: {onSent(sent: Sent): void}): ReactNode {
  const {t} = useTranslation();
  const serverUrl = useStore(state => state.account.serverUrl);
  const form = useForm(accountsApi.requestCode.body, {
    initial: {email: ''},
    onSubmit: ({email}) => requestCode(email).then(onSent),
  });
  const below = (
    <>
      <SampleOffer />
      {!ownServerUrl && (
        <Button
          kind="plain"
          icon="server"
          label={t('account.changeServer', {serverUrl})}
          onPress={() => store.dispatch(account.actions.serverChosen(null))}
        />
      )}
      <LanguageButton />
    </>
  );
  return (
    <EntryFrame title={t('account.signIn')} below={below}>
      <Text ink="muted">{t('account.signInHint')}</Text>
      <TextField
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Button label={t('account.sendCode')} busy={form.busy} onPress={form.submit} />
    </EntryFrame>
  );
}

function CodeStep({email, standIn, refusal, onBack}: Sent & {onBack(): void}): ReactNode {
  const {t} = useTranslation();
  const form = useForm(accountsApi.verify.body, {
    initial: {email, code: ''},
    onSubmit: ({code}) => signIn(email, code),
  });
  useEffect(() => onBackButton(onBack), [onBack]);
  const resend = useAction(async () => {
    showToast((await requestCode(email)).refusal ?? t('account.codeSent', {email}));
  });
  const below = (
    <>
      {!standIn && (
        <Button kind="plain" label={t('account.resend')} busy={resend.busy} onPress={resend.run} />
      )}
      <Button kind="plain" label={t('account.otherEmail')} onPress={onBack} />
    </>
  );
  return (
    <EntryFrame title={t('account.signIn')} below={below}>
      {standIn ? (
        <Notice text={t('account.standIn', {code: STAND_IN_CODE})} />
      ) : (
        <Text ink="muted">{refusal ?? t('account.codeSent', {email})}</Text>
      )}
      <TextField
        label={t('account.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Button label={t('account.signIn')} busy={form.busy} onPress={form.submit} />
    </EntryFrame>
  );
}

export function SignIn(): ReactNode {
  const [sent, setSent] = useState<Sent>();
  return sent ? (
    <CodeStep {...sent} onBack={() => setSent(undefined)} />
  ) : (
    <EmailStep onSent={setSent} />
  );
}
