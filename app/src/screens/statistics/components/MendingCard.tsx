import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Approval} from '@workplace/core/approvals';
import {correctionFor, shareOf, type Day} from '@workplace/core/attendance';
import {toIso} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {formatDay} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {DayChips} from 'screens/attendance/components/DayChips';
import {useApprovals} from 'services/approvals';
import {space} from 'theme';

const SHOWN_AT_FIRST = 3;

const costsHours = (day: Day): boolean =>
  shareOf(day, 'absentDays') + shareOf(day, 'missingCount') > 0;

/** The days with an exception: those that cost hours first, and the latest first. */
function daysToMend(days: readonly Day[]): Day[] {
  const faulty = days.filter(day => day.exceptions.length > 0).reverse();
  return [...faulty.filter(costsHours), ...faulty.filter(day => !costsHours(day))];
}

function isWaitingFor({workDate}: Day, {type, state, fields}: Approval): boolean {
  const at = Date.parse(fields.at ?? '');
  return type === 'correction' && state === 'pending' && workDate.start <= at && at < workDate.end;
}

/** Opens the day's correction, filled in, or the one that is already waiting for a decision. */
function MendButton({day}: {day: Day}): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const waiting = useApprovals('mine').items?.find(request => isWaitingFor(day, request));
  // A missing punch is the last of a day's reasons, and the one that costs most.
  const correction = day.reasons
    .flatMap(reason => correctionFor(day, reason, Date.now()) ?? [])
    .at(-1);
  return (
    <View style={styles.action}>
      {waiting ? (
        <Button
          kind="plain"
          icon="timer-sand"
          label={t('statistics.mending.requested')}
          onPress={() => screens.push('Approval', {id: waiting.id})}
        />
      ) : (
        correction && (
          <Button
            kind="outlined"
            label={t('statistics.mending.correct')}
            onPress={() =>
              screens.push('NewApproval', {
                type: 'correction',
                kind: correction.kind,
                at: toIso(correction.at),
              })
            }
          />
        )
      )}
    </View>
  );
}

interface Props {
  days: readonly Day[];
  isOwn: boolean;
  onOpen(date: string): void;
}

export function MendingCard({days, isOwn, onOpen}: Props): ReactNode {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const faulty = daysToMend(days);
  return (
    faulty.length > 0 && (
      <Card flush title={t(`statistics.mending.${isOwn ? 'own' : 'other'}`)}>
        {faulty.slice(0, limit).map(day => (
          <Row
            key={day.date}
            title={formatDay(day.date)}
            actions={isOwn && <MendButton day={day} />}
            onPress={() => onOpen(day.date)}>
            <DayChips day={day} />
          </Row>
        ))}
        {faulty.length > limit && (
          <Button
            kind="plain"
            label={t('statistics.mending.showAll', {count: faulty.length})}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  action: {paddingRight: space(4)},
});
