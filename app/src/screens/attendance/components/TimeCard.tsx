import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {reasonsAgainst, type Verdict} from '@workplace/core/attendance';
import {dateAt} from '@workplace/core/time';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {formatDay, formatSeconds} from 'lib/format';
import {useScreens} from 'lib/navigation';
import type {Today} from 'services/attendance/today';
import {deviceTimeZone} from 'services/device/locale';
import {colors, space} from 'theme';
import {dutyInWords, punctualityInWords} from '../words';
import {LastPunch} from './LastPunch';
import {ReasonChips} from './PunchChips';

/** What the main button would record. Nothing, where no set hours and no fence have a say. */
function Forecast({verdict}: {verdict: Verdict}): ReactNode {
  const {t} = useTranslation();
  const {day, judged} = verdict;
  const reasons = reasonsAgainst(verdict);
  const onTime = punctualityInWords(day, judged, t) !== null;
  return (
    (onTime || reasons.length > 0) && (
      <Stack row wrap gap={1.5} style={styles.forecast}>
        <Text>{t(`punching.forecast.${judged.punch.kind === 'out' ? 'out' : 'in'}`)}</Text>
        {onTime && <Chip tone="good" label={t('punching.forecast.onTime')} />}
        <ReasonChips reasons={reasons} />
      </Stack>
    )
  );
}

export function TimeCard({today, verdict}: {today: Today; verdict: Verdict}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {day, now, known, query} = today;
  const {timeZone, version} = day.workDate;
  const time = formatSeconds(now, timeZone);
  const elsewhere = time !== formatSeconds(now, deviceTimeZone());
  const date = dateAt(now, timeZone);
  const rule = [
    version?.name,
    day.date !== date && t('punching.rule.countsFor', {day: formatDay(day.date)}),
    dutyInWords(day, t),
    day.expected && version?.graceMin && t('punching.rule.grace', {minutes: version.graceMin}),
  ];
  return (
    <Card flush>
      <Stack gap={0.5} style={styles.clock}>
        <Text bold centered ink="accent">
          {formatDay(date)}
          {elsewhere && ` · ${timeZone.replace(/_/g, ' ')}`}
        </Text>
        <Text bold centered size="figure">
          {time}
        </Text>
        <Text centered ink="muted">
          {known
            ? rule.filter(Boolean).join(' · ')
            : t(query.isError ? 'punching.rule.unknown' : 'punching.rule.loading')}
        </Text>
        {known && <Forecast verdict={verdict} />}
      </Stack>
      {day.attended && (
        <Tap style={styles.last} onPress={() => screens.navigate('Day', {date: day.date})}>
          <Stack grow>
            <LastPunch today={today} />
          </Stack>
          <Icon name="chevron-right" size={24} />
        </Tap>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  clock: {padding: space(4)},
  forecast: {justifyContent: 'center', marginTop: space(2)},
  last: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space(4),
    paddingVertical: space(3),
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
