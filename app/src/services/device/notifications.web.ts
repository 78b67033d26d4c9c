import {DAY} from '@workplace/core/time';
import type {LocalNotice} from 'services/push/schedule';
import type * as Phone from './notifications';

let onOpen: ((link: string) => void) | undefined;
const timers = new Map<string, number>();
const shown: Notification[] = [];

/** A browser shows reminders only while its tab is open, so no tap starts the app. */
export const hearNoticeTaps: typeof Phone.hearNoticeTaps = () => {};

/** A browser marks blocked notifications beside the address, and a page cannot open its settings. */
export const findObstacle: typeof Phone.findObstacle = async () => null;
export const openSettingsFor: typeof Phone.openSettingsFor = async () => {};

export const onNoticeOpened: typeof Phone.onNoticeOpened = listener => {
  onOpen = listener;
  return () => {
    onOpen = undefined;
  };
};

function show({id, title, body, link}: LocalNotice): void {
  if (Notification.permission === 'granted') {
    const notification = new Notification(title, {body, tag: id});
    shown.push(notification);
    notification.onclick = () => {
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

export const clearShownNotices: typeof Phone.clearShownNotices = async () =>
  shown.splice(0).forEach(notification => notification.close());
