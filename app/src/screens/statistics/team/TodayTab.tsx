import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {TODAY_GROUPS, type TodayGroup, type TodayRow} from '@workplace/core/attendance';
import {dateAt} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import type {FrameProps} from 'layouts/Frame';
import {ListScreen} from 'layouts/ListScreen';
import {formatDay, formatDuration, formatSeconds, formatTime} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {useTodayCounts, useTodayPeople} from 'services/statistics';
import {useZone} from 'store';
import {space, type Tone} from 'theme';
import {Tiles} from '../components/Tiles';

const TONES: Record<TodayGroup, Tone> = {
  in: 'good',
  late: 'warn',
  notIn: 'bad',
  field: 'info',
  leave: 'info',
  outside: 'warn',
};

function PersonToday({row}: {row: TodayRow}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {userId, date, timeZone, expectedAt, firstAt, outAt, lateMin} = row;
  // Someone on a night shift is still on yesterday's work date.
  const day = date === dateAt(Date.now(), timeZone) ? [] : [formatDay(date)];
  const times = [
    firstAt &&
      firstAt !== outAt &&
      t('statistics.today.inAt', {time: formatSeconds(firstAt, timeZone)}),
    outAt && t('statistics.today.outAt', {time: formatSeconds(outAt, timeZone)}),
    !firstAt && expectedAt && t('statistics.today.dueAt', {time: formatTime(expectedAt, timeZone)}),
  ].flatMap(words => words || []);
  const labelOf = (group: TodayGroup): string =>
    group === 'late'
      ? t('statistics.today.lateBy', {duration: formatDuration(lateMin)})
      : t(`statistics.today.groups.${group}`);
  // The times already say who is in and who is not.
  const groups = row.groups.filter(group => group !== 'in' && group !== 'notIn');
  return (
    <Row
      title={row.name}
      date={[...day, ...times].join(' · ')}
      detail={timeZone === useZone() ? null : timeZone}
      leading={<Avatar name={row.name} avatarUrl={row.avatarUrl} />}
      onPress={() => screens.push('Day', {date, userId})}>
      <Stack row wrap gap={1}>
        {groups.map(group => (
          <Chip key={group} label={labelOf(group)} tone={TONES[group]} />
        ))}
      </Stack>
    </Row>
  );
}

/** It opens on who is missing, which is what an admin comes to learn. */
export function TodayTab({frame}: {frame: FrameProps}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const watching = useIsFocused();
  const [group, setGroup] = useState<TodayGroup>('notIn');
  const summary = useTodayCounts(watching);
  const {items, query} = useTodayPeople(group, watching);
  const {data} = summary;
  const refetch = (): Promise<unknown> => Promise.all([summary.refetch(), query.refetch()]);
  const choose = (next: TodayGroup): void => {
    setGroup(next);
    // The list is about to be read afresh, and its count should agree with it.
    summary.refetch();
  };
  return (
    <ListScreen
      {...frame}
      query={{...query, refetch}}
      header={
        data && (
          <Stack style={styles.counts}>
            <Card flush>
              <Tiles
                large
                tiles={TODAY_GROUPS.map(one => ({
                  label: t(`statistics.today.groups.${one}`),
                  value: String(data.counts[one]),
                  ink: data.counts[one] > 0 ? TONES[one] : 'muted',
                  selected: one === group,
                  onPress: () => choose(one),
                }))}
              />
            </Card>
            <Text centered size="small" ink="muted">
              {t('statistics.today.asOf', {
                count: data.people,
                time: formatTime(summary.dataUpdatedAt, zone),
              })}
            </Text>
          </Stack>
        )
      }
      // Finding nobody takes a pass over the whole company, and the count already says so.
      items={items ?? (data?.counts[group] === 0 ? [] : undefined)}
      keyOf={row => row.userId}
      renderItem={row => <PersonToday row={row} />}
      empty={{
        icon: 'account-check-outline',
        title: t(`statistics.today.nobody.${group}`),
        hint: t('statistics.today.hint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  counts: {padding: space(3)},
});
