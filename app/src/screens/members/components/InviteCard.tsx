import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {showToast} from 'lib/toast';
import {useAction} from 'lib/useAction';
import {shareText} from 'services/device/share';
import {renewInviteCode} from 'services/members';
import {useStore} from 'store';
import {space} from 'theme';

export function InviteCard({company, code}: {company: string; code: string}): ReactNode {
  const {t} = useTranslation();
  const serverUrl = useStore(state => state.account.serverUrl);
  const [renewing, setRenewing] = useState(false);
  const invite = useAction(async () => {
    if ((await shareText(t('members.invitation', {company, serverUrl, code}))) === 'copied') {
      showToast(t('members.copied'));
    }
  });
  return (
    <Stack style={styles.frame}>
      <Card title={t('members.inviteCode')}>
        <Text
          testID="invite-code"
          selectable
          bold
          centered
          size="figure"
          ink="accent"
          style={styles.code}>
          {code}
        </Text>
        <Text centered ink="muted">
          {t('members.inviteHint')}
        </Text>
        <Stack row>
          <Button
            grow
            kind="outlined"
            icon="refresh"
            label={t('members.renew')}
            onPress={() => setRenewing(true)}
          />
          <Button grow icon="share-variant" label={t('members.invite')} onPress={invite.run} />
        </Stack>
      </Card>
      {renewing && (
        <ConfirmSheet
          title={t('members.renewTitle')}
          message={t('members.renewHint')}
          confirmLabel={t('members.renew')}
          onConfirm={renewInviteCode}
          onClose={() => setRenewing(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {padding: space(3)},
  code: {letterSpacing: 3},
});
