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
  const today = book && rangeAround(book.rulebook, book.facts, now).to;
  const notices = useMemo((): LocalNotice[] => {
    if (!book || !today) {
      return [];
    }
    const range = {from: addDays(today, -1), to: addDays(today, DAYS_AHEAD)};
    return judge(book.rulebook, book.facts, range, Date.now()).flatMap(day =>
      shiftReminders(day).map(({kind, at, due}) => ({
        id: `shift-${kind}-${day.date}`,
        kind: 'shift',
        at,
        title: t(`punching.reminders.${kind}Title`),
        body: t(`punching.reminders.${kind}`, {at: formatTime(due, day.workDate.timeZone)}),
        link: 'check-in',
      })),
    );
  }, [book, today, t]);
  usePlannedNotices('shift', notices);
  return null;
}
