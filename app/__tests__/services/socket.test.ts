import {HEARTBEAT_MS, SOCKET_SIGNED_OUT} from '@workplace/core/events';
import {openSocket} from 'services/api/socket';

jest.mock('services/api/tokens', () => ({
  credentialsOf: async () => ({serverUrl: 'http://localhost', accessToken: 'token'}),
  renewCredentials: async () => {},
}));

let sockets;
let events;

const pass = ms => jest.advanceTimersByTimeAsync(ms);
const greet = () => sockets.at(-1).onmessage({data: '{"type": "ready"}'});
const open = () => sockets.map(socket => !socket.closed);

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  global.WebSocket = class {
    constructor() {
      sockets.push(this);
    }
    close() {
      this.closed = true;
    }
  };
  events = openSocket('account', {onReady() {}, onEvent() {}});
  await pass(0);
});

afterEach(() => {
  events.close();
  jest.useRealTimers();
});

test('an expired token is replaced with no wait, but a refused one backs off', async () => {
  greet();
  sockets[0].onclose({code: SOCKET_SIGNED_OUT});
  await pass(0);
  expect(open()).toEqual([false, true]);
  sockets[1].onclose({code: SOCKET_SIGNED_OUT});
  await pass(400);
  expect(sockets).toHaveLength(2);
  await pass(2000);
  expect(open()).toEqual([false, false, true]);
});

test('a network that comes back replaces the socket that it cut, once', async () => {
  greet();
  events.hurry();
  await pass(0);
  expect(open()).toEqual([true]);
  events.reconnect();
  events.reconnect();
  await pass(0);
  expect(open().filter(Boolean)).toHaveLength(1);
  expect(sockets[0].closed).toBe(true);
});

test('silence is a loss, and a closed socket stays closed', async () => {
  greet();
  await pass(2 * HEARTBEAT_MS + 1000);
  expect(open()).toEqual([false, true]);
  events.close();
  events.reconnect();
  await pass(10 * HEARTBEAT_MS);
  expect(open()).toEqual([false, false]);
});
