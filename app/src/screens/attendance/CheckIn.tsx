import {useEffect, type ReactNode} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {forecast, MAX_PUNCH_NOTE, nextPunch} from '@workplace/core/attendance';
import {MINUTE, SECOND} from '@workplace/core/time';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {TextField} from 'components/fields/TextField';
import {Stack} from 'components/Stack';
import {Screen} from 'layouts/Screen';
import type {ScreenProps} from 'lib/navigation';
import {useToday} from 'services/attendance/today';
import {usePosition} from 'services/position';
import {DoubtSheet} from './components/DoubtSheet';
import {PlaceCard, PositionNotice} from './components/PlaceCard';
import {
  ClockNotice,
  RefusedPunches,
  UnpairedNotice,
  WaitingPunches,
} from './components/PunchNotices';
import {KIND_ICONS} from './components/PunchChips';
import {TimeCard} from './components/TimeCard';
import {useClocking} from './useClocking';

export function CheckIn({navigation}: ScreenProps<'CheckIn'>): ReactNode {
  const {t} = useTranslation();
  const focused = useIsFocused();
  const today = useToday(focused ? SECOND : MINUTE);
  const {book, day, now, query} = today;
  const position = usePosition(focused);
  const {note, setNote, clock, busy, question, dismiss} = useClocking(book, position);

  // A stack stays mounted, and meanwhile its rule may have changed or its clock been set.
  const {refetch} = query;
  useEffect(() => {
    if (focused) {
      refetch({cancelRefetch: false});
    }
  }, [focused, refetch]);

  const next = nextPunch(day, now);
  const other = next === 'in' ? 'out' : 'in';
  const verdict = forecast(book, next, now, position.fix);
  const denied = position.problem === 'denied';

  return (
    <Screen
      title={t('punching.title')}
      query={query}
      footer={
        <>
          <Stack row>
            <Button
              grow
              kind="outlined"
              icon={KIND_ICONS[other]}
              label={t(`punching.kinds.${other}`)}
              disabled={denied || busy}
              onPress={() => clock(other)}
            />
            <Button
              grow
              kind="outlined"
              icon={KIND_ICONS.field}
              label={t('punching.kinds.field')}
              disabled={denied || busy}
              onPress={() => navigation.navigate('FieldCheckIn')}
            />
          </Stack>
          <Button
            icon={KIND_ICONS[next]}
            label={t(`punching.kinds.${next}`)}
            disabled={denied}
            busy={busy}
            onPress={() => clock(next)}
          />
        </>
      }>
      <PositionNotice position={position} />
      <RefusedPunches />
      <ClockNotice />
      <TimeCard today={today} verdict={verdict} />
      <WaitingPunches />
      {!denied && <PlaceCard position={position} verdict={verdict} ruleKnown={today.known} />}
      <UnpairedNotice book={book} date={day.date} />
      <Card>
        <TextField
          label={t('punching.note')}
          maxLength={MAX_PUNCH_NOTE}
          value={note}
          onChange={setNote}
        />
      </Card>
      {question && (
        <DoubtSheet
          {...question}
          zone={day.workDate.timeZone}
          busy={busy}
          onConfirm={() => clock(question.kind, question.doubts)}
          onRelocate={position.retry}
          onClose={dismiss}
        />
      )}
    </Screen>
  );
}
