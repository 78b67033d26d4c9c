import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {judge, rangeAround, shiftReminders} from '@workplace/core/attendance';
import {addDays, HOUR} from '@workplace/core/time';
import {formatTime} from 'lib/format';
import {useNow} from 'lib/useNow';
import {useOwnBook} from 'services/attendance/ledger';
import {usePlannedNotices, type LocalNotice} from 'services/push';

/** Enough to outlast a holiday week in which the app stays closed. */
const DAYS_AHEAD = 10;

export function ShiftReminders(): null {
  const {t} = useTranslation();
  const {data: book} = useOwnBook();
  const now = useNow(HOUR);
  const notices = useMemo((): LocalNotice[] => {
    if (!book) {
      return [];
    }
    const {rulebook, facts} = book;
    const {from, to} = rangeAround(rulebook, facts, now);
    return judge(rulebook, facts, {from, to: addDays(to, DAYS_AHEAD)}, now).flatMap(day =>
      shiftReminders(day).map(({kind, at, due}) => ({
        id: `shift-${kind}-${day.date}`,
        kind: 'shift',
        at,
        title: t(`punching.reminders.${kind}Title`),
        body: t(`punching.reminders.${kind}`, {at: formatTime(due, day.workDate.timeZone)}),
        link: 'check-in',
      })),
    );
  }, [book, now, t]);
  usePlannedNotices('shift', notices);
  return null;
}
