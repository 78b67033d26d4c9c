import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Awaiting} from 'components/Awaiting';
import {Stack} from 'components/Stack';
import {Screen} from 'layouts/Screen';
import {useScreens} from 'lib/navigation';
import {PunchStatusCard} from 'screens/attendance/components/PunchStatusCard';
import {FollowUpCards} from 'screens/customers/components/FollowUpCards';
import {useUnreadAnnouncements} from 'services/announcements';
import {useAgenda} from 'services/home';
import {useMe} from 'store';
import {space} from 'theme';
import {AnnouncementRow} from './components/AnnouncementRow';
import {NothingDue} from './components/NothingDue';
import {QueueNotice} from './components/QueueNotice';
import {ReadingCard} from './components/ReadingCard';
import {ReminderRow} from './components/ReminderRow';
import {SetupCard} from './components/SetupCard';
import {Shortcuts} from './components/Shortcuts';
import {ShortList} from './components/ShortList';

const KINDS = ['approval', 'task', 'reportDue'] as const;
const TWO_COLUMNS_FROM = 1100;

export function Home(): ReactNode {
  const {t} = useTranslation();
  const {role} = useMe();
  const screens = useScreens();
  const {entries, query} = useAgenda();
  const twoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  const unread = useUnreadAnnouncements();
  // A report is written when its day is over, so it is no business of the morning's.
  const today = entries?.filter(
    ({due, section, kind}) => due || (section === 'today' && kind !== 'reportDue'),
  );
  const punch = role && <PunchStatusCard />;
  const due = (
    <>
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
      {!role && <ReadingCard />}
    </>
  );
  return (
    <Screen title={t('home.title')} query={query} fullWidth={twoColumns}>
      <Stack gap={3} style={twoColumns && styles.columns}>
        <Stack gap={3} grow={twoColumns}>
          <QueueNotice />
          {role === 'admin' && <SetupCard />}
          {!twoColumns && punch}
          {due}
        </Stack>
        <Stack gap={3} style={twoColumns && styles.aside}>
          {twoColumns && punch}
          <Shortcuts />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', width: '100%', maxWidth: space(280), alignSelf: 'center'},
  aside: {width: space(100)},
});
