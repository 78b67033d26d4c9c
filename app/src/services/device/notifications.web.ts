import {DAY} from '@workplace/core/time';
import type {LocalNotice} from 'services/push/schedule';
import type * as Phone from './notifications';

let onOpen: ((link: string) => void) | undefined;
const timers = new Map<string, number>();

/** A browser shows reminders only while its tab is open, so it has no background. */
export const handleBackgroundNotices: typeof Phone.handleBackgroundNotices = () => {};

export const onNoticeOpened: typeof Phone.onNoticeOpened = listener => {
  onOpen = listener;
  return () => {
    onOpen = undefined;
  };
};

function show({id, title, body, link}: LocalNotice): void {
  if (Notification.permission === 'granted') {
    new Notification(title, {body, tag: id}).onclick = () => {
      window.focus();
      onOpen?.(link);
    };
  }
}

/** Timers overflow after 24 days. */
const HORIZON_MS = 20 * DAY;

export const scheduleExactly: typeof Phone.scheduleExactly = async notices => {
  if (!('Notification' in window)) {
    return;
  }
  const now = Date.now();
  for (const [id, timer] of timers) {
    // As on a phone, one whose time has come is left to be shown, and is not scheduled again.
    if (!notices.some(notice => notice.id === id && notice.at <= now)) {
      window.clearTimeout(timer);
      timers.delete(id);
    }
  }
  for (const notice of notices.filter(({at}) => now < at && at < now + HORIZON_MS)) {
    timers.set(
      notice.id,
      window.setTimeout(() => show(notice), notice.at - now),
    );
  }
  if (timers.size > 0 && Notification.permission === 'default') {
    // Not awaited: the question may stay open for as long as the tab does.
    Notification.requestPermission();
  }
};
