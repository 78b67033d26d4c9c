import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {addMonths, monthOf, weekdayOf} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {MonthGrid} from 'components/MonthGrid';
import {Notice} from 'components/Notice';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {Row} from 'components/Row';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import {formatDay, formatList, formatMonth} from 'lib/format';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {useAction} from 'lib/useAction';
import {chooseCalendarFile} from 'services/rules';
import {colors, radius, space} from 'theme';
import {calendarOf, KIND_LOOKS} from './calendar/entries';
import {EntrySheet} from './calendar/EntrySheet';
import {WithRule, type RuleProps} from './components/WithRule';
import {todayFor, versionOn} from './words';

function Calendar({rule, rules, query}: RuleProps): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const today = todayFor(rule);
  const [month, setMonth] = useState(monthOf(today));
  const [editing, setEditing] = useState<string | null>(null);
  const entries = calendarOf(rule, rules).filter(entry => monthOf(entry.date) === month);
  const closed = rule.closedMonths.includes(month);
  const {name, mode} = versionOn(rule);
  const isRestDay = (date: string): boolean =>
    versionOn(rule, date).workdays?.includes(weekdayOf(date)) === false;

  const importing = useAction(async () => {
    const file = await chooseCalendarFile();
    return file && screens.navigate('CalendarImport', {ruleId: rule.id, file});
  });

  function renderDate(date: string): ReactNode {
    const entry = entries.find(one => one.date === date);
    const look = entry && KIND_LOOKS[entry.kind];
    const words = entry ? [t(`rules.calendar.kinds.${entry.kind}`), entry.name] : [];
    return (
      <Tap
        aria-label={formatList([formatDay(date), ...words].filter(Boolean))}
        disabled={closed}
        onPress={() => setEditing(date)}
        style={[
          styles.date,
          date === today && styles.today,
          look && {backgroundColor: colors.tones[look.tone].ground},
        ]}>
        <Text
          size="medium"
          bold={Boolean(look) || !isRestDay(date)}
          ink={look?.tone ?? (isRestDay(date) ? 'muted' : 'text')}>
          {Number(date.slice(8))}
        </Text>
        {look && <Icon name={look.icon} size={14} color={colors.tones[look.tone].ink} />}
      </Tap>
    );
  }

  return (
    <Screen
      title={t('rules.calendar.title')}
      query={query}
      footer={
        <Button
          icon="calendar-import"
          label={t('rules.import.start')}
          busy={importing.busy}
          onPress={importing.run}
        />
      }>
      <Text ink="muted">
        {t(rule.isDefault ? 'rules.calendar.companyHint' : 'rules.calendar.ownHint', {name})}
      </Text>
      {mode === 'everyday' && !rule.isDefault && <Notice text={t('rules.calendar.everyday')} />}
      <Card flush>
        <PeriodSwitcher
          label={formatMonth(month)}
          onStep={step => setMonth(addMonths(month, step))}
        />
        <MonthGrid month={month} renderDate={renderDate} />
      </Card>
      {closed && (
        <Notice
          icon="lock-outline"
          text={t('rules.calendar.closed', {month: formatMonth(month)})}
        />
      )}
      {entries.length === 0 ? (
        <Text centered ink="muted">
          {t('rules.calendar.emptyMonth')}
        </Text>
      ) : (
        <Card flush>
          {entries.map(entry => {
            const kind = t(`rules.calendar.kinds.${entry.kind}`);
            return (
              <Row
                key={entry.date}
                title={entry.name || kind}
                detail={entry.inherited ? t('rules.calendar.inherited') : null}
                date={formatDay(entry.date)}
                trailing={<Chip label={kind} {...KIND_LOOKS[entry.kind]} />}
                onPress={closed ? undefined : () => setEditing(entry.date)}
              />
            );
          })}
        </Card>
      )}
      {editing && (
        <EntrySheet
          ruleId={rule.id}
          date={editing}
          entry={entries.find(entry => entry.date === editing)}
          isRestDay={isRestDay(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

export function RuleCalendar({route}: ScreenProps<'RuleCalendar'>): ReactNode {
  return <WithRule ruleId={route.params.ruleId}>{found => <Calendar {...found} />}</WithRule>;
}

const styles = StyleSheet.create({
  date: {height: space(12), alignItems: 'center', borderRadius: radius.large},
  today: {borderWidth: 1, borderColor: colors.outline},
});
