import {
  HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_SIGNED_OUT,
  type ServerEvent,
  type SocketHello,
  type SocketMessage,
} from '@workplace/core/events';
import {backoffMs} from 'lib/backoff';
import {credentialsOf, renewCredentials} from './tokens';

export interface SocketHandlers {
  /** Events may have been missed before this. */
  onReady(): void;
  onEvent(event: ServerEvent): void;
}

interface EventSocket {
  /** Stops waiting out the backoff, as when the user returns to the app. */
  hurry(): void;
  /** Starts afresh. A socket that the network has cut looks open until its heartbeats are missed. */
  reconnect(): void;
  close(): void;
}

/** Keeps an event socket open for one account, with backoff. Silence for two heartbeats is a loss. */
export function openSocket(accountKey: string, handlers: SocketHandlers): EventSocket {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let greeted = false;
  let state: 'waiting' | 'trying' | 'closed' = 'waiting';

  function after(delay: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function drop(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function retry(): void {
    drop();
    if (state !== 'closed') {
      state = 'waiting';
      after(backoffMs(failures++), start);
    }
  }

  function reconnect(): void {
    if (state !== 'closed') {
      drop();
      state = 'waiting';
      start();
    }
  }

  function hear(message: SocketMessage): void {
    after(2 * HEARTBEAT_MS, retry);
    if (message.type === 'ready') {
      failures = 0;
      greeted = true;
      handlers.onReady();
    } else if (message.type !== 'heartbeat') {
      handlers.onEvent(message as ServerEvent);
    }
  }

  async function connect(): Promise<void> {
    const credentials = await credentialsOf(accountKey);
    if (state === 'closed') {
      return;
    }
    drop();
    greeted = false;
    const hello: SocketHello = {accessToken: credentials.accessToken};
    socket = new WebSocket(credentials.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    after(HEARTBEAT_MS, retry);
    socket.onopen = () => socket?.send(JSON.stringify(hello));
    socket.onmessage = ({data}) => hear(JSON.parse(data as string) as SocketMessage);
    socket.onclose = ({code}) => {
      drop();
      if (code === SOCKET_SIGNED_OUT) {
        // Tokens expire in the middle of a good connection, and a clip could arrive in any pause.
        renewCredentials(credentials).then(greeted ? reconnect : retry, retry);
      } else {
        retry();
      }
    };
  }

  function start(): void {
    if (state === 'waiting') {
      state = 'trying';
      clearTimeout(timer);
      connect().catch(retry);
    }
  }

  start();
  return {
    hurry: start,
    reconnect,
    close: () => {
      state = 'closed';
      drop();
    },
  };
}
