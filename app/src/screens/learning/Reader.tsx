import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AudioPlayer} from 'components/audio/AudioPlayer';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {deleteItem, useDesk, useItem} from 'services/learning';
import {fontSize} from 'theme';
import {Facts} from './components/Facts';

export function Reader({route}: ScreenProps<'LearningItem'>): ReactNode {
  const {id} = route.params;
  const {t} = useTranslation();
  const screens = useScreens();
  const query = useItem(id);
  const item = query.data;
  const mayEdit = useDesk().isEditor && item !== undefined;
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen
      title={item ? t(`learning.tracks.${item.track}`) : t('learning.title')}
      query={query}
      actions={[
        mayEdit && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => screens.navigate('EditLearningItem', {id}),
        },
        mayEdit && {
          icon: 'delete-outline',
          label: t('common.delete'),
          onPress: () => setDeleting(true),
        },
      ]}
      footer={
        item?.track === 'coaching' && (
          <Button
            icon="comment-question-outline"
            label={t('learning.thread')}
            onPress={() => screens.navigate('CoachingThread', {id})}
          />
        )
      }>
      {item && (
        <>
          <Card>
            <Text role="heading" bold size="title">
              {item.title}
            </Text>
            <Text ink="muted" size="medium">
              {item.summary}
            </Text>
            <Facts item={item} />
            {item.audioUrl ? (
              <AudioPlayer key={item.audioUrl} url={item.audioUrl} name={t('learning.audio')} />
            ) : null}
          </Card>
          <Card>
            {item.body.split(/\n\s*\n/).map((paragraph, index) => (
              <Text key={index} selectable size="medium" style={styles.paragraph}>
                {paragraph}
              </Text>
            ))}
          </Card>
          {deleting && (
            <ConfirmSheet
              danger
              title={t('learning.deleteTitle')}
              message={t('learning.deleteHint')}
              confirmLabel={t('common.delete')}
              onConfirm={() => deleteItem(id).then(screens.goBack)}
              onClose={() => setDeleting(false)}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: {lineHeight: fontSize.medium * 1.625},
});
