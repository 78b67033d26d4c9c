import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {AnnouncementDetail} from '@workplace/core/announcements';
import {Avatar} from 'components/Avatar';
import type {Fetching} from 'components/Awaiting';
import {Card} from 'components/Card';
import {Photo} from 'components/Photo';
import {Row} from 'components/Row';
import {Tabs} from 'components/Tabs';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {Screen} from 'layouts/Screen';
import {formatMoment} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {useOpenedAnnouncement} from 'services/announcements';
import {useMembers} from 'services/members';
import {useZone} from 'store';
import {space} from 'theme';

interface Props {
  announcement: AnnouncementDetail;
}

function Article({announcement: {title, author, postedAt, body, imageUrl}}: Props): ReactNode {
  const zone = useZone();
  return (
    <Card>
      <Text role="heading" bold size="title" selectable>
        {title}
      </Text>
      <Text ink="accent">{`${author.name} · ${formatMoment(postedAt, zone)}`}</Text>
      <Text size="medium" selectable>
        {body}
      </Text>
      {imageUrl ? <Photo url={imageUrl} /> : null}
    </Card>
  );
}

/** What an admin sees: the announcement above the names of its audience. */
function WithAudience({announcement, query}: Props & {query: Fetching}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const members = useMembers();
  const [side, setSide] = useState<'read' | 'unread'>('read');
  const {authorId, readBy = {}, readCount, unreadCount} = announcement;
  return (
    <ListScreen
      title={t('announcements.one')}
      query={members.data ? query : members}
      header={
        <>
          <View style={styles.article}>
            <Article announcement={announcement} />
          </View>
          <Tabs<typeof side>
            value={side}
            onChange={setSide}
            options={[
              {value: 'read', label: t('announcements.sides.read', {readCount})},
              {value: 'unread', label: t('announcements.sides.unread', {unreadCount})},
            ]}
          />
        </>
      }
      items={members.data?.filter(
        ({userId}) => userId !== authorId && userId in readBy === (side === 'read'),
      )}
      keyOf={member => member.userId}
      empty={{icon: 'account-multiple-outline', title: t(`announcements.nobody.${side}`)}}
      renderItem={member => {
        const readAt = readBy[member.userId];
        return (
          <Row
            leading={<Avatar {...member} />}
            title={member.name}
            date={readAt && formatMoment(readAt, zone)}
          />
        );
      }}
    />
  );
}

export function AnnouncementReader({route}: ScreenProps<'Announcement'>): ReactNode {
  const {t} = useTranslation();
  const query = useOpenedAnnouncement(route.params.id);
  return query.data?.readBy ? (
    <WithAudience announcement={query.data} query={query} />
  ) : (
    <Screen title={t('announcements.one')} query={query}>
      {query.data && <Article announcement={query.data} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: {padding: space(3)},
});
