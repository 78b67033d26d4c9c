import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {announcementsApi} from '@workplace/core/announcements';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {PhotoField} from 'components/fields/PhotoField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Screen} from 'layouts/Screen';
import {useScreens} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {postAnnouncement} from 'services/announcements';
import {space} from 'theme';

export function AnnouncementForm(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const form = useForm(announcementsApi.create.body, {
    initial: {title: '', body: '', imageUrl: null},
    draft: 'announcement',
    async onSubmit(values, id) {
      await postAnnouncement({...values, id});
      showToast(t('announcements.posted'));
      screens.goBack();
    },
  });
  return (
    <Screen
      title={t('announcements.new')}
      footer={<Button label={t('announcements.post')} busy={form.busy} onPress={form.submit} />}>
      <Card>
        <TextField label={t('announcements.fields.title')} {...form.field('title')} />
        <TextField
          multiline
          label={t('announcements.fields.body')}
          hint={t('announcements.finalHint')}
          style={styles.body}
          {...form.field('body')}
        />
        <PhotoField label={t('announcements.fields.image')} {...form.field('imageUrl')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {minHeight: space(48)},
});
