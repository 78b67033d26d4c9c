import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {ListScreen} from 'layouts/ListScreen';
import {formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useAnnouncements} from 'services/announcements';
import {useMe, useZone} from 'store';

export function AnnouncementList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const zone = useZone();
  const isAdmin = useMe().role === 'admin';
  return (
    <ListScreen
      {...useAnnouncements()}
      title={t('announcements.title')}
      add={
        isAdmin && {
          label: t('announcements.new'),
          onPress: () => screens.navigate('NewAnnouncement'),
        }
      }
      keyOf={announcement => announcement.id}
      empty={{
        icon: 'bullhorn-outline',
        title: t('announcements.empty'),
        hint: t(isAdmin ? 'announcements.emptyAdminHint' : 'announcements.emptyHint'),
      }}
      renderItem={({id, author, title, body, postedAt, unread, readCount, unreadCount}) => (
        <Row
          leading={<Avatar {...author} />}
          title={title}
          bold={unread}
          detail={body.replace(/\s+/g, ' ')}
          date={formatMoment(postedAt, zone)}
          trailing={unread && <Chip tone="warn" label={t('announcements.unread')} />}
          onPress={() => screens.navigate('Announcement', {id})}>
          {readCount !== undefined && (
            <Text size="small" ink="muted">
              {t('announcements.counts', {readCount, unreadCount})}
            </Text>
          )}
        </Row>
      )}
    />
  );
}
