import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {announcementsApi, type Announcement} from '@workplace/core/announcements';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {PhotoField} from 'components/fields/PhotoField';
import {SwitchField} from 'components/fields/SwitchField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {postAnnouncement, updateAnnouncement, useAnnouncement} from 'services/announcements';
import {space} from 'theme';

function AnnouncementForm({posted}: {posted?: Announcement}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {title = '', body = '', imageUrl = null} = posted ?? {};
  const form = useForm(announcementsApi.update.body, {
    initial: {title, body, imageUrl},
    draft: posted ? `announcement|${posted.id}` : 'announcement',
    async onSubmit(values, id) {
      await (posted ? updateAnnouncement(posted.id, values) : postAnnouncement({...values, id}));
      showToast(t(posted ? 'common.saved' : 'announcements.posted'));
      screens.goBack();
    },
  });
  return (
    <Screen
      title={t(posted ? 'announcements.edit' : 'announcements.new')}
      footer={
        <Button
          label={t(posted ? 'common.save' : 'announcements.post')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      {posted && (
        <Card>
          <SwitchField
            label={t('announcements.fields.markUnread')}
            hint={t('announcements.markUnreadHint')}
            {...form.field('markUnread')}
          />
        </Card>
      )}
      <Card>
        <TextField label={t('announcements.fields.title')} {...form.field('title')} />
        <TextField
          multiline
          label={t('announcements.fields.body')}
          hint={posted ? undefined : t('announcements.audienceHint')}
          style={styles.body}
          {...form.field('body')}
        />
        <PhotoField label={t('announcements.fields.image')} {...form.field('imageUrl')} />
      </Card>
    </Screen>
  );
}

export const NewAnnouncement = (): ReactNode => <AnnouncementForm />;

export function EditAnnouncement({route}: ScreenProps<'EditAnnouncement'>): ReactNode {
  const {t} = useTranslation();
  const query = useAnnouncement(route.params.id);
  return query.data ? (
    <AnnouncementForm posted={query.data} />
  ) : (
    <Screen title={t('announcements.edit')} query={query} />
  );
}

const styles = StyleSheet.create({
  body: {minHeight: space(48)},
});
