import {AppState, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {openSettings} from 'react-native-permissions';
import {SECOND} from '@workplace/core/time';
import {t} from 'locales';
import type {LocalNotice} from 'services/push/schedule';

let onOpen: ((link: string) => void) | undefined;
/** A tap may start the app, and so come before there is a screen to open. */
let waiting: string | undefined;
/** One tap can be reported both as an event and, time and again, as what launched the app. */
const tapped = new Set<string>();

function opened({id, data}: Notification = {}): void {
  const tap = `${id}@${data?.at}`;
  if (typeof data?.link === 'string' && !tapped.has(tap)) {
    tapped.add(tap);
    waiting = onOpen ? undefined : data.link;
    onOpen?.(data.link);
  }
}

async function hear({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    opened(detail.notification);
  }
}

/** Must run before the app is registered, to hear the tap that starts it. */
export function hearNoticeTaps(): void {
  notifee.onBackgroundEvent(hear);
  notifee.onForegroundEvent(hear);
}

export function onNoticeOpened(listener: (link: string) => void): () => void {
  onOpen = listener;
  if (waiting !== undefined) {
    listener(waiting);
    waiting = undefined;
  }
  notifee.getInitialNotification().then(initial => opened(initial?.notification));
  return () => {
    onOpen = undefined;
  };
}

/** What in the system's settings keeps reminders from arriving, or from arriving on time. */
export type Obstacle = 'blocked' | 'inexact';

function obstacleIn({authorizationStatus, android}: NotificationSettings): Obstacle | null {
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return 'blocked';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : null;
}

export const findObstacle = (): Promise<Obstacle | null> =>
  notifee.getNotificationSettings().then(obstacleIn);

export const openSettingsFor = (obstacle: Obstacle): Promise<void> =>
  obstacle === 'blocked' ? openSettings('notifications') : notifee.openAlarmPermissionSettings();

let asked = false;

/** Asks once a launch, and never over another question, whose answer Android would then lose. */
async function askIfNeeded(): Promise<NotificationSettings> {
  const settings = await notifee.getNotificationSettings();
  const allowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  if (allowed || asked || AppState.currentState !== 'active') {
    return settings;
  }
  asked = true;
  return notifee.requestPermission();
}

/** On Android the library reads a title and a body as HTML. */
const literal = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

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
  const obstacle = obstacleIn(await askIfNeeded());
  if (obstacle === 'blocked') {
    return;
  }
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: t('common.notices.channel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const android = {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}};
  // Without the permission for exact alarms, Android would silently drop an exact one.
  const alarmManager = {
    type: obstacle ? AlarmType.SET_AND_ALLOW_WHILE_IDLE : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  };
  for (const {id, at, title, body, link} of notices) {
    // The library throws on a time that has passed, as one may have while the user was being asked.
    if (at > Date.now() + SECOND) {
      await notifee.createTriggerNotification(
        {
          id,
          title: literal(title),
          body: literal(body),
          data: {link, at: String(at)},
          android,
          ios: {sound: 'default'},
        },
        {type: TriggerType.TIMESTAMP, timestamp: at, alarmManager},
      );
    }
  }
}

export const clearShownNotices = (): Promise<void> => notifee.cancelDisplayedNotifications();
