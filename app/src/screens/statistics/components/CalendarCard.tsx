import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {marksOf, type Day, type DayMark, type LedgerPunch} from '@workplace/core/attendance';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {MonthGrid} from 'components/MonthGrid';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {formatDay, formatList} from 'lib/format';
import type {WordKey} from 'locales';
import {EXCEPTION_TONES, statusesOf} from 'screens/attendance/components/DayChips';
import {colors, radius, space, type Tone} from 'theme';
import {Legend} from './Legend';

type Sign = DayMark | 'pending' | 'workday';

/** Every sign has a shape of its own, so none depends on its colour. In the legend's order. */
const SIGNS: Record<Sign, {icon: IconName; tone: Tone; label: WordKey}> = {
  present: {icon: 'check', tone: 'good', label: 'statistics.marks.present'},
  late: {
    icon: 'clock-alert-outline',
    tone: EXCEPTION_TONES.late,
    label: 'punching.exceptions.late',
  },
  early: {icon: 'exit-run', tone: EXCEPTION_TONES.early, label: 'punching.exceptions.early'},
  outside: {
    icon: 'map-marker-off-outline',
    tone: EXCEPTION_TONES.outside,
    label: 'punching.exceptions.outside',
  },
  missingIn: {
    icon: 'login',
    tone: EXCEPTION_TONES.missingIn,
    label: 'punching.exceptions.missingIn',
  },
  missingOut: {
    icon: 'help-circle-outline',
    tone: EXCEPTION_TONES.missingOut,
    label: 'punching.exceptions.missingOut',
  },
  absent: {icon: 'close', tone: EXCEPTION_TONES.absent, label: 'punching.exceptions.absent'},
  leave: {icon: 'beach', tone: 'info', label: 'statistics.marks.leave'},
  trip: {icon: 'airplane', tone: 'info', label: 'punching.status.trip'},
  field: {icon: 'walk', tone: 'info', label: 'punching.status.field'},
  excused: {icon: 'shield-check-outline', tone: 'neutral', label: 'statistics.marks.excused'},
  holiday: {icon: 'flag-outline', tone: 'neutral', label: 'punching.status.holiday'},
  pending: {icon: 'cloud-upload-outline', tone: 'neutral', label: 'statistics.marks.pending'},
  workday: {icon: 'circle-small', tone: 'neutral', label: 'punching.status.upcoming'},
};

const isPending = (day: Day<LedgerPunch>): boolean =>
  day.punches.some(one => one.punch.record.syncState === 'pending');

/** A cell has room for two. */
function signsOf(day: Day<LedgerPunch>): Sign[] {
  const marks: Sign[] = marksOf(day);
  if (isPending(day)) {
    return [...marks.slice(0, 1), 'pending'];
  }
  return marks.length === 0 && day.due ? ['workday'] : marks.slice(0, 2);
}

interface Props {
  month: string;
  days: readonly Day<LedgerPunch>[];
  onOpen(date: string): void;
}

function DayCell({day, onOpen}: Pick<Props, 'onOpen'> & {day: Day<LedgerPunch>}): ReactNode {
  const {t} = useTranslation();
  const signs = signsOf(day);
  const [main] = signs;
  const tone = main && main !== 'workday' ? SIGNS[main].tone : undefined;
  const isToday = day.workDate.start <= Date.now() && Date.now() < day.workDate.end;
  const statuses = [
    ...statusesOf(day, t).map(status => status.label),
    ...(isPending(day) ? [t('common.queue.pending')] : []),
  ];
  return (
    <Tap
      aria-label={t('statistics.labelled', {
        label: formatDay(day.date),
        value: formatList(statuses),
      })}
      onPress={() => onOpen(day.date)}
      style={[
        styles.cell,
        tone && {backgroundColor: colors.tones[tone].ground},
        isToday && styles.today,
      ]}>
      <Text centered bold={isToday} ink={tone ?? (day.due ? 'text' : 'muted')}>
        {Number(day.date.slice(8))}
      </Text>
      <View style={styles.signs}>
        {signs.map(sign => (
          <Icon
            key={sign}
            name={SIGNS[sign].icon}
            size={16}
            color={colors.tones[SIGNS[sign].tone].ink}
          />
        ))}
      </View>
    </Tap>
  );
}

export function CalendarCard({month, days, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const shown = new Set<string>(days.flatMap(signsOf));
  const keys = Object.entries(SIGNS)
    .filter(([sign]) => shown.has(sign))
    .map(([, {icon, tone, label}]) => ({icon, color: colors.tones[tone].ink, label: t(label)}));
  return (
    <Card flush>
      <View style={styles.grid}>
        <MonthGrid
          month={month}
          renderDate={date => {
            const day = days.find(one => one.date === date);
            return day && <DayCell day={day} onOpen={onOpen} />;
          }}
        />
      </View>
      <Legend keys={keys} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: space(1)},
  cell: {width: '100%', borderWidth: 2, borderRadius: radius.large, borderColor: colors.card},
  today: {borderColor: colors.accent},
  signs: {flexDirection: 'row', justifyContent: 'center', minHeight: space(5)},
});
