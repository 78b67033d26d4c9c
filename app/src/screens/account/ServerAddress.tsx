import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {TextField} from 'components/fields/TextField';
import {EntryFrame} from 'layouts/EntryFrame';
import {originOf} from 'lib/serverAddress';
import {useAction} from 'lib/useAction';
import {chooseServer} from 'services/accounts';
import {LanguageButton} from './components/LanguageButton';

export function ServerAddress(): ReactNode {
  const {t} = useTranslation();
  const [address, setAddress] = useState('');
  const [error, setError] = useState<string>();
  const connect = useAction(async () => {
    const origin = originOf(address);
    if (!origin) {
      setError(t('account.badAddress'));
    } else if (origin.startsWith('http:') && !__DEV__) {
      // Android would refuse it with no reason given, and iOS would send tokens across a LAN in the clear.
      setError(t('account.plainAddress'));
    } else {
      setError(undefined);
      await chooseServer(origin).catch(() => setError(t('account.noServer', {origin})));
    }
  });
  return (
    <EntryFrame title={t('account.serverTitle')} below={<LanguageButton />}>
      <TextField
        label={t('account.serverAddress')}
        hint={t('account.serverHint')}
        placeholder="work.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        error={error}
        onChange={setAddress}
        onSubmitEditing={() => connect.run()}
      />
      <Button label={t('account.continue')} busy={connect.busy} onPress={connect.run} />
    </EntryFrame>
  );
}
