import {BackHandler} from 'react-native';
import notifee, {EventType} from '@notifee/react-native';
import {act, cleanupAsync, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {customersApi} from '@workplace/core/customers';
import {DAY, toIso} from '@workplace/core/time';
import {CustomerDetail} from 'screens/customers/CustomerDetail';
import {Home} from 'screens/home/Home';
import {chooseLanguage, signOut} from 'services/accounts';
import {call} from 'services/api/client';
import {hearNoticeTaps} from 'services/device/notifications';
import {saveCredentials} from 'services/api/tokens';
import {t} from 'locales';
import {store} from 'store';
import {signInAsFounder, withServer} from '../support/server';
import {launch, shown, withPhone} from './phone';

const network = withServer();
withPhone();

const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const tap = async name => fireEvent.press(await screen.findByRole('button', {name}));

test('a release build refuses an address that is not encrypted', async () => {
  launch();
  await fill('Server address', network.url);
  global.__DEV__ = false;
  await tap('Continue').finally(() => (global.__DEV__ = true));
  await screen.findByText(/is not encrypted/);
  expect(network.requests).toEqual([]);
});

test('a newcomer names the server, signs in and reaches Home', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  launch();
  await fill('Server address', 'not an address');
  await tap('Continue');
  await screen.findByText(/Enter an address such as/);
  await fill('Server address', network.url);
  await tap('Continue');

  await fill('Email', 'mistyped@example.com');
  await tap('Send code');
  await screen.findByLabelText('Code');
  const [, pressBack] = listen.mock.lastCall;
  act(() => expect(pressBack()).toBe(true));

  await fill('Email', 'ann@example.com');
  await tap('Send code');
  await fill('Code', '000000');
  await tap('Sign in');
  await tap('Skip');
  await shown(Home);
});

test('a phone restored from a backup, which holds no tokens, asks to sign in', async () => {
  await signInAsFounder(network);
  await saveCredentials(null);
  launch();
  await screen.findByLabelText('Email');
  expect(store.getState().account).toMatchObject({serverUrl: network.url, me: null});
});

test('Chinese has words for a count of one', async () => {
  await chooseLanguage('zh');
  const words = t('account.signOutWaiting', {count: 1});
  await chooseLanguage('en');
  expect(words).toMatch(/1.*[\u4e00-\u9fff]/);
});

describe('a reminder', () => {
  const pending = new Map();
  const ofDana = () => [...pending.values()].find(({title}) => title === 'Dana Reed');

  beforeEach(async () => {
    notifee.createTriggerNotification.mockImplementation(async one => pending.set(one.id, one));
    notifee.getTriggerNotificationIds.mockImplementation(async () => [...pending.keys()]);
    notifee.cancelTriggerNotification.mockImplementation(async id => pending.delete(id));
    pending.clear();
    await signInAsFounder(network);
    const nextFollowUpAt = toIso(Date.now() + DAY);
    await call(customersApi.create, {body: {scope: 'personal', name: 'Dana Reed', nextFollowUpAt}});
    launch();
    await shown(Home);
    await waitFor(() => expect(ofDana()).toBeDefined());
    notifee.cancelDisplayedNotifications.mockClear();
  });

  test('outlives the closing of the app, and a tap on it opens its customer', async () => {
    hearNoticeTaps();
    const [hear] = notifee.onBackgroundEvent.mock.lastCall;
    await cleanupAsync();
    await new Promise(setImmediate);
    const notification = ofDana();
    expect(notification).toBeDefined();

    await hear({type: EventType.PRESS, detail: {notification}});
    launch();
    await shown(CustomerDetail);
  });

  test('that launched the app opens its customer once', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification: ofDana()});
    await cleanupAsync();
    launch();
    await shown(CustomerDetail);
    await cleanupAsync();
    launch();
    await shown(Home);
    expect(screen.UNSAFE_queryAllByType(CustomerDetail)).toHaveLength(0);
  });

  test('leaves the phone at sign-out, shown or not', async () => {
    await signOut();
    await screen.findByLabelText('Email');
    await waitFor(() => expect(pending.size).toBe(0));
    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled();
  });
});
