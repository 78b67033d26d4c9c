import {AppState, Linking} from 'react-native';
import {cleanupAsync, configure, render, screen, waitFor} from '@testing-library/react-native';
import WebSocket from 'ws';
import {t} from 'locales';
import {queryClient} from 'services/api/cache';
import {App} from '../../src/App';

/** For a file of tests that draw: each ends with nothing on screen, and fails on a console error. */
export function withPhone() {
  // Node throws an error event that nobody hears; a phone does not.
  global.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      this.on('error', () => {});
    }
  };
  AppState.currentState = 'active';
  // The app answers a real server in its own time, not inside `act`.
  beforeAll(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
  });
  configure({asyncUtilTimeout: 30_000});
  const errors = jest.spyOn(console, 'error');
  afterEach(async () => {
    await cleanupAsync();
    const logged = errors.mock.calls.map(([message]) => String(message));
    // The stand-ins' records would otherwise keep every screen that was drawn in memory.
    jest.clearAllMocks();
    expect(logged).toEqual([]);
  });
}

/** Starts the app, from a `workplace://` link if one is given. */
export function launch(link) {
  Linking.getInitialURL.mockResolvedValue(link === undefined ? null : `workplace://app/${link}`);
  render(<App />);
}

/** Waits until the screen has all that it asked the server for. */
export async function shown(component) {
  await waitFor(() => {
    const drawn = screen.UNSAFE_queryAllByType(component).length > 0;
    expect(drawn || Boolean(screen.queryByText(t('common.crashed')))).toBe(true);
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0);
  });
  expect(screen.queryByText(t('common.crashed'))).toBeNull();
  expect(screen.queryByText(t('common.cannotLoad'))).toBeNull();
}
