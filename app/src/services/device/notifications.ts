import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {t} from 'locales';
import type {LocalNotice} from 'services/push/schedule';

let onOpen: ((link: string) => void) | undefined;

function opened(notification: Notification | undefined): void {
  if (typeof notification?.data?.link === 'string') {
    onOpen?.(notification.data.link);
  }
}

/** Must run before the app is registered. It hears taps while the app is in the background. */
export function handleBackgroundNotices(): void {
  notifee.onBackgroundEvent(async ({type, detail}) => {
    if (type === EventType.PRESS) {
      opened(detail.notification);
    }
  });
}

export function onNoticeOpened(listener: (link: string) => void): () => void {
  onOpen = listener;
  notifee.getInitialNotification().then(initial => opened(initial?.notification));
  const stop = notifee.onForegroundEvent(({type, detail}) => {
    if (type === EventType.PRESS) {
      opened(detail.notification);
    }
  });
  return () => {
    onOpen = undefined;
    stop();
  };
}

/** Makes these, and only these, the notifications that the system will show. */
export async function scheduleExactly(notices: readonly LocalNotice[]): Promise<void> {
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!notices.some(notice => notice.id === id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  if (notices.length === 0) {
    return;
  }
  const {android} = await notifee.requestPermission();
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: t('common.notices.channel'),
    importance: AndroidImportance.HIGH,
  });
  // Without the permission for exact alarms, Android would silently drop an exact one.
  const exact = android.alarm === AndroidNotificationSetting.ENABLED;
  const alarmManager = {
    type: exact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  };
  for (const {id, at, title, body, link} of notices) {
    // The library throws on a time that has passed, as one may have while the user was being asked.
    if (at > Date.now() + 1000) {
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: {link},
          android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
        },
        {type: TriggerType.TIMESTAMP, timestamp: at, alarmManager},
      );
    }
  }
}
