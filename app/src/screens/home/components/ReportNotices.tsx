import {useMemo} from 'react';
import {CUSTOMER_REPORT} from '@workplace/core/customers/tools';
import {useServerReminders} from 'services/home';
import {usePlannedNotices, type LocalNotice} from 'services/push';

/** Turns the reminders of the weekly customer report into notifications on this device. */
export function ReportNotices(): null {
  const {data: reminders} = useServerReminders();
  const notices = useMemo(
    () =>
      (reminders ?? [])
        .filter(({id}) => id.startsWith(CUSTOMER_REPORT))
        .map(({id, fireAt, title, detail, link}): LocalNotice => ({
          id,
          kind: 'report',
          at: Date.parse(fireAt),
          title,
          body: detail,
          link,
        })),
    [reminders],
  );
  usePlannedNotices(CUSTOMER_REPORT, notices);
  return null;
}
