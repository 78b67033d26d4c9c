import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {date as dateSchema} from '@workplace/core';
import {addDays, monthOf} from '@workplace/core/time';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Notice} from 'components/Notice';
import {PeriodSwitcher} from 'components/PeriodSwitcher';
import {Row} from 'components/Row';
import {Screen} from 'layouts/Screen';
import {formatDay, formatMonth} from 'lib/format';
import type {ScreenProps} from 'lib/navigation';
import {useDays} from 'services/attendance/ledger';
import {useMe} from 'store';
import {space} from 'theme';
import {AddPunchSheet} from './components/AddPunchSheet';
import {AdjustmentsCard} from './components/AdjustmentsCard';
import {AdjustSheet, type Change} from './components/AdjustSheet';
import {CoversCard} from './components/CoversCard';
import {RefusedPunches} from './components/PunchNotices';
import {RuleCard} from './components/RuleCard';
import {Timeline} from './components/Timeline';
import {VerdictCard} from './components/VerdictCard';

function JudgedDay({navigation, route}: ScreenProps<'Day'>): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const {date, userId = me.id} = route.params;
  const {data, query} = useDays(userId, {from: date, to: date});
  const [change, setChange] = useState<Change>();
  const [adding, setAdding] = useState(false);
  const day = data?.days[0];
  const isOwn = userId === me.id;
  const person = isOwn ? undefined : data?.ledger.people.find(one => one.id === userId);
  const onChange = me.role === 'admin' && !day?.workDate.closure ? setChange : undefined;

  return (
    <Screen
      title={t('punching.day.title')}
      query={query}
      top={
        <View style={styles.switcher}>
          <PeriodSwitcher
            label={formatDay(date)}
            onStep={step => navigation.setParams({date: addDays(date, step)})}
          />
        </View>
      }>
      {data && day && (
        <>
          {person && (
            <Card flush>
              <Row title={person.name} leading={<Avatar {...person} />} />
            </Card>
          )}
          {isOwn && <RefusedPunches within={day.workDate} />}
          {day.workDate.closure && (
            <Notice
              icon="lock-outline"
              text={t('punching.day.closed', {month: formatMonth(monthOf(date))})}
            />
          )}
          <VerdictCard book={data} day={day} isOwn={isOwn} onChange={onChange} />
          <CoversCard day={day} ledger={data.ledger} onChange={onChange} />
          <Timeline day={day} ledger={data.ledger} onChange={onChange}>
            {onChange && day.workDate.start <= Date.now() && (
              <Button
                kind="outlined"
                icon="plus"
                label={t('punching.admin.add')}
                onPress={() => setAdding(true)}
              />
            )}
          </Timeline>
          <AdjustmentsCard day={day} ledger={data.ledger} onChange={onChange} />
          <RuleCard workDate={day.workDate} />
          {change && (
            <AdjustSheet
              change={change}
              userId={userId}
              date={date}
              onClose={() => setChange(undefined)}
            />
          )}
          {adding && <AddPunchSheet day={day} userId={userId} onClose={() => setAdding(false)} />}
        </>
      )}
    </Screen>
  );
}

/** One person's work date, explained. Admins adjust it here. */
export function DayDetail(props: ScreenProps<'Day'>): ReactNode {
  const {t} = useTranslation();
  // The date may come from a link that someone typed.
  return dateSchema.safeParse(props.route.params.date).success ? (
    <JudgedDay {...props} />
  ) : (
    <Screen title={t('punching.day.title')}>
      <EmptyState icon="calendar-remove-outline" title={t('punching.day.noSuchDate')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: {paddingTop: space(3)},
});
