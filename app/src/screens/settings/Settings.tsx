import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '@workplace/core';
import {NOTICE_KINDS} from '@workplace/core/events';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Detail} from 'components/Detail';
import {ChoiceField} from 'components/fields/ChoiceField';
import {toggled} from 'components/fields/field';
import {SwitchField} from 'components/fields/SwitchField';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Screen} from 'layouts/Screen';
import {SignOutSheet} from 'layouts/SignOutSheet';
import {useScreens} from 'lib/navigation';
import {currentLanguage} from 'locales';
import {chooseLanguage} from 'services/accounts';
import {store, useMe, useStore} from 'store';
import {settings} from 'store/settings';
import {ReminderObstacle} from './components/ReminderObstacle';

/** Nothing else can reach someone who has no company. */
const PERSONAL_KINDS = ['followUp', 'report'] as const;

export function Settings(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const serverUrl = useStore(state => state.account.serverUrl);
  const muted = useStore(state => state.settings.muted);
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <Card flush>
        <Row
          leading={<Avatar {...me} size={56} />}
          title={me.name}
          detail={me.email}
          trailing={<Icon name="chevron-right" size={24} />}
          onPress={() => screens.navigate('Profile')}
        />
      </Card>
      <Card>
        <ChoiceField
          label={t('settings.language')}
          options={LANGUAGES.map(value => ({value, label: t(`settings.languages.${value}`)}))}
          value={currentLanguage()}
          onChange={chooseLanguage}
        />
      </Card>
      <Card title={t('settings.notifications')}>
        <ReminderObstacle />
        <Stack gap={0}>
          {(me.company ? NOTICE_KINDS : PERSONAL_KINDS).map(kind => (
            <SwitchField
              key={kind}
              label={t(`settings.noticeKinds.${kind}`)}
              value={!muted.includes(kind)}
              onChange={() =>
                store.dispatch(settings.actions.changed({muted: toggled(muted, kind)}))
              }
            />
          ))}
        </Stack>
      </Card>
      <Card>
        <Detail label={t('account.serverAddress')} value={serverUrl} />
        <Button
          kind="outlined"
          icon="logout"
          label={t('account.signOut')}
          onPress={() => setLeaving(true)}
        />
      </Card>
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
