import {DAY} from '@workplace/core/time';
import type {LocalNotice} from 'services/push/schedule';
import type * as Phone from './notifications';

let onOpen: ((link: string) => void) | undefined;
let timers: number[] = [];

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
  timers.forEach(window.clearTimeout);
  timers = notices
    .filter(notice => notice.at < Date.now() + HORIZON_MS)
    .map(notice => window.setTimeout(() => show(notice), notice.at - Date.now()));
  if (timers.length > 0 && Notification.permission === 'default') {
    // Not awaited: the question may stay open for as long as the tab does.
    Notification.requestPermission();
  }
};
