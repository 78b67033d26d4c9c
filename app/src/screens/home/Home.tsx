import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Awaiting} from 'components/Awaiting';
import {Screen} from 'layouts/Screen';
import {useScreens} from 'lib/navigation';
import {PunchStatusCard} from 'screens/attendance/components/PunchStatusCard';
import {FollowUpCards} from 'screens/customers/components/FollowUpCards';
import {useUnreadAnnouncements} from 'services/announcements';
import {useAgenda} from 'services/home';
import {useMe} from 'store';
import {AnnouncementRow} from './components/AnnouncementRow';
import {NothingDue} from './components/NothingDue';
import {QueueNotice} from './components/QueueNotice';
import {ReminderRow} from './components/ReminderRow';
import {SetupCard} from './components/SetupCard';
import {Shortcuts} from './components/Shortcuts';
import {ShortList} from './components/ShortList';

const KINDS = ['approval', 'task', 'reportDue'] as const;

export function Home(): ReactNode {
  const {t} = useTranslation();
  const {role} = useMe();
  const screens = useScreens();
  const {entries, query} = useAgenda();
  const unread = useUnreadAnnouncements();
  // A report is written when its day is over, so it is no business of the morning's.
  const today = entries?.filter(
    ({due, section, kind}) => due || (section === 'today' && kind !== 'reportDue'),
  );
  return (
    <Screen title={t('home.title')} query={query}>
      <QueueNotice />
      {role === 'admin' && <SetupCard />}
      {role && <PunchStatusCard />}
      <FollowUpCards />
      {KINDS.map(kind => (
        <ShortList
          key={kind}
          title={t(`home.cards.${kind}`)}
          items={today?.filter(entry => entry.kind === kind) ?? []}
          renderItem={entry => <ReminderRow key={entry.id} entry={entry} />}
          onSeeAll={() => screens.navigate('Todo')}
        />
      ))}
      {!today && <Awaiting query={query} />}
      {today?.length === 0 && <NothingDue next={entries?.[0]} />}
      <ShortList
        {...unread}
        title={t('home.cards.announcements')}
        renderItem={item => <AnnouncementRow key={item.id} {...item} />}
        onSeeAll={() => screens.navigate('Announcements')}
      />
      <Shortcuts />
    </Screen>
  );
}
