import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AnnouncementDetail} from '@workplace/core/announcements';
import {Avatar} from 'components/Avatar';
import type {Fetching} from 'components/Awaiting';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Photo} from 'components/Photo';
import {Row} from 'components/Row';
import {Tabs} from 'components/Tabs';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {Screen} from 'layouts/Screen';
import {formatMoment} from 'lib/format';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {deleteAnnouncement, useAnnouncement, useReadMark} from 'services/announcements';
import {useMembers} from 'services/members';
import {useZone} from 'store';
import {space} from 'theme';

interface Props {
  announcement: AnnouncementDetail;
}

function Article({announcement}: Props): ReactNode {
  const {t} = useTranslation();
  const {title, author, postedAt, editedAt, body, imageUrl} = announcement;
  const zone = useZone();
  return (
    <Card>
      <Text role="heading" bold size="title" selectable>
        {title}
      </Text>
      <Text ink="accent">{`${author.name} · ${formatMoment(postedAt, zone)}`}</Text>
      {editedAt ? (
        <Text size="small" ink="muted">
          {t('announcements.edited', {when: formatMoment(editedAt, zone)})}
        </Text>
      ) : null}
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
  const screens = useScreens();
  const members = useMembers();
  const [deleting, setDeleting] = useState(false);
  const [side, setSide] = useState<'read' | 'unread'>('read');
  const {id, title, authorId, readBy = {}, readCount, unreadCount} = announcement;
  return (
    <ListScreen
      title={t('announcements.one')}
      query={members.data ? query : members}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('announcements.edit'),
          onPress: () => screens.navigate('EditAnnouncement', {id}),
        },
        {
          icon: 'delete-outline',
          label: t('announcements.delete'),
          onPress: () => setDeleting(true),
        },
      ]}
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
      }}>
      {deleting && (
        <ConfirmSheet
          danger
          title={t('announcements.delete')}
          message={t('announcements.deleteHint', {title})}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteAnnouncement(id).then(screens.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </ListScreen>
  );
}

export function AnnouncementReader({route}: ScreenProps<'Announcement'>): ReactNode {
  const {t} = useTranslation();
  const query = useAnnouncement(route.params.id);
  useReadMark(query, useIsFocused());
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
