import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {profileSchema} from '@workplace/core/accounts';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Detail} from 'components/Detail';
import {PhotoField} from 'components/fields/PhotoField';
import {TextField} from 'components/fields/TextField';
import {TimeZoneField} from 'components/fields/TimeZoneField';
import {useForm} from 'components/fields/useForm';
import {Screen} from 'layouts/Screen';
import {useScreens} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {updateProfile} from 'services/accounts';
import {useMe, zoneOf} from 'store';
import {RegionField} from './components/RegionField';

export function Profile(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const me = useMe();
  const form = useForm(profileSchema, {
    initial: {
      name: me.name,
      avatarUrl: me.avatarUrl,
      timeZone: zoneOf(me),
      region: me.region ?? undefined,
    },
    async onSubmit(profile) {
      await updateProfile(profile);
      showToast(t('common.saved'));
      screens.goBack();
    },
  });
  return (
    <Screen
      title={t('settings.profile')}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}>
      <Card>
        <Detail label={t('account.email')} value={me.email} />
        <TextField label={t('settings.name')} autoComplete="name" {...form.field('name')} />
        <PhotoField label={t('common.photo.label')} {...form.field('avatarUrl')} />
        <TimeZoneField hint={t('settings.zoneHint')} {...form.field('timeZone')} />
        <RegionField {...form.field('region')} />
      </Card>
    </Screen>
  );
}
