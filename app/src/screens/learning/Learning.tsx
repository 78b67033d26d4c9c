import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {TRACKS, type Track} from '@workplace/core/learning';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Tabs} from 'components/Tabs';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {useScreens} from 'lib/navigation';
import {useCards, useDesk} from 'services/learning';
import {radius, space} from 'theme';
import {Facts} from './components/Facts';

export function Learning(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const [track, setTrack] = useState<Track>('academy');
  const cards = useCards(track);
  const {isEditor, unansweredCount} = useDesk();
  const tabs = TRACKS.map(value => ({value, label: t(`learning.tracks.${value}`)}));
  return (
    <ListScreen
      title={t('learning.title')}
      {...cards}
      top={<Tabs<Track> options={tabs} value={track} onChange={setTrack} />}
      header={
        unansweredCount > 0 ? (
          <Row
            icon="comment-question-outline"
            title={t('learning.waiting', {count: unansweredCount})}
            onPress={() => screens.navigate('UnansweredQuestions')}
          />
        ) : null
      }
      keyOf={item => item.id}
      renderItem={item => (
        <Tap style={styles.card} onPress={() => screens.navigate('LearningItem', {id: item.id})}>
          <Card>
            <Text bold size="heading">
              {item.title}
            </Text>
            <Text ink="muted" numberOfLines={3}>
              {item.summary}
            </Text>
            <Facts item={item} />
          </Card>
        </Tap>
      )}
      empty={{
        icon: 'book-open-page-variant-outline',
        title: t('learning.empty'),
        hint: t(isEditor ? 'learning.emptyForEditor' : 'learning.emptyHint'),
      }}
      add={
        isEditor && {
          label: t('learning.add'),
          onPress: () => screens.navigate('NewLearningItem', {track}),
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: space(3), marginTop: space(3), borderRadius: radius.large},
});
