import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CATEGORIES,
  learningApi,
  TRACKS,
  type LearningItem,
  type Track,
} from '@workplace/core/learning';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ChoiceField} from 'components/fields/ChoiceField';
import {TextField} from 'components/fields/TextField';
import {useForm} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {publishItem, updateItem, useItem} from 'services/learning';
import {AudioField} from './components/AudioField';

function ItemForm({track, item}: {track: Track; item?: LearningItem}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const form = useForm(learningApi.update.body, {
    initial: item ?? {title: '', summary: '', body: ''},
    draft: `learning:${item?.id ?? track}`,
    async onSubmit(content, id) {
      await (item ? updateItem(item.id, content) : publishItem(id, track, content));
      showToast(t(item ? 'common.saved' : 'learning.form.published'));
      screens.goBack();
    },
  });
  return (
    <Screen
      title={t(item ? 'learning.form.edit' : 'learning.form.new', {
        track: t(`learning.tracks.${track}`),
      })}
      footer={
        <Button
          label={t(item ? 'common.save' : 'learning.form.publish')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      {!item && (
        <Notice text={t(track === 'digest' ? 'learning.form.digestHint' : 'learning.form.hint')} />
      )}
      <Card>
        {track === 'academy' && (
          <ChoiceField
            label={t('learning.form.category')}
            options={CATEGORIES.map(value => ({value, label: t(`learning.categories.${value}`)}))}
            {...form.field('category')}
          />
        )}
        <TextField label={t('learning.form.title')} {...form.field('title')} />
        <TextField multiline label={t('learning.form.summary')} {...form.field('summary')} />
        <TextField
          multiline
          label={t('learning.form.body')}
          hint={t('learning.form.bodyHint')}
          {...form.field('body')}
        />
        <AudioField label={t('learning.form.audio')} {...form.field('audioUrl')} />
      </Card>
    </Screen>
  );
}

export const NewItem = ({route}: ScreenProps<'NewLearningItem'>): ReactNode => (
  <ItemForm track={TRACKS.find(track => track === route.params.track) ?? 'academy'} />
);

export function EditItem({route}: ScreenProps<'EditLearningItem'>): ReactNode {
  const {t} = useTranslation();
  const query = useItem(route.params.id);
  return query.data ? (
    <ItemForm track={query.data.track} item={query.data} />
  ) : (
    <Screen title={t('learning.title')} query={query} />
  );
}
