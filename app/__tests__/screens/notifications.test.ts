import {AppState, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {HOUR} from '@workplace/core/time';
import {findObstacle, scheduleExactly} from 'services/device/notifications';

const {AUTHORIZED, DENIED} = AuthorizationStatus;
const {ENABLED, DISABLED} = AndroidNotificationSetting;

const notice = (id, extra) => ({
  id,
  kind: 'followUp',
  at: Date.now() + HOUR,
  title: 'Dana Reed',
  body: 'Follow up',
  link: 'todo',
  ...extra,
});

function system(authorizationStatus, alarm) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus, android: {alarm}});
  notifee.requestPermission.mockResolvedValue({authorizationStatus, android: {alarm}});
}

/** What would reach the system, after the library's own checks. */
const created = () =>
  notifee.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
    ...validateNotification(notification),
    trigger: validateTrigger(trigger),
  }));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  system(AUTHORIZED, ENABLED);
});

test('it cancels what is no longer wanted and passes over a time that has gone', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['kept', 'stale']);
  const kept = notice('kept');
  await scheduleExactly([kept, notice('past', {at: Date.now() - 1})]);
  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['stale']]);
  const alarmManager = {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE};
  expect(created()).toMatchObject([
    {id: 'kept', data: {link: 'todo'}, trigger: {timestamp: kept.at, alarmManager}},
  ]);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('without exact alarms it sets inexact ones, and says so', async () => {
  system(AUTHORIZED, DISABLED);
  await scheduleExactly([notice('one')]);
  expect(created()[0].trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  expect(await findObstacle()).toBe('inexact');
});

test('a name is shown as it was typed', async () => {
  await scheduleExactly([notice('one', {title: 'R&D <b>'})]);
  expect(created()[0].title).toBe(Platform.OS === 'android' ? 'R&amp;D &lt;b>' : 'R&D <b>');
});

test('it asks for permission once, and only while the app is in front', async () => {
  system(DENIED, ENABLED);
  AppState.currentState = 'background';
  await scheduleExactly([notice('one')]);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  AppState.currentState = 'active';
  await scheduleExactly([notice('one')]);
  await scheduleExactly([notice('one')]);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(created()).toEqual([]);
  expect(await findObstacle()).toBe('blocked');
});
