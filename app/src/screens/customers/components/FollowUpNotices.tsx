import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {refreshTopics} from 'services/api/cache';
import {useFollowUpReminders} from 'services/customers';
import {usePlannedNotices, type LocalNotice} from 'services/push';
import {useMe} from 'store';

/** Keeps the device's customers current, and its notifications equal to their follow-up times. */
export function FollowUpNotices(): null {
  const {t} = useTranslation();
  const reminders = useFollowUpReminders();
  const notices = useMemo(
    () =>
      reminders.map(({id, fireAt, title, detail, link}): LocalNotice => ({
        id,
        kind: 'followUp',
        at: Date.parse(fireAt),
        title,
        body: [t('customers.notice'), detail].filter(Boolean).join(' · '),
        link,
      })),
    [reminders, t],
  );
  usePlannedNotices('followUp', notices);

  // A new role changes whose customers the user sees, though no customer has changed.
  const {role} = useMe();
  const lastRole = useRef(role);
  useEffect(() => {
    if (role !== lastRole.current) {
      lastRole.current = role;
      refreshTopics(['customer']);
    }
  }, [role]);
  return null;
}
