import websocket, {type WebSocket} from '@fastify/websocket';
import type {FastifyInstance} from 'fastify';
import {Refusal} from '@workplace/core';
import {
  HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_SIGNED_OUT,
  type SocketHello,
  type SocketMessage,
} from '@workplace/core/events';
import {SECOND} from '@workplace/core/time';
import {authenticate} from '../accounts/authenticate';
import {readAccessToken, type Grant} from '../accounts/tokens';
import type {Context} from '../area';
import type {Delivery} from './publish';

const HELLO_TIMEOUT_MS = 10 * SECOND;
const SOCKETS_PER_USER = 20;
const TOO_MANY_SOCKETS = 4429;
/** The standard "try again later". The app then reconnects and reads everything afresh. */
const TRY_AGAIN = 1013;

interface Connection extends Grant {
  socket: WebSocket;
}

/** A hello that holds no token counts as one with a wrong token. */
function tokenIn(hello: string): string {
  try {
    return String((JSON.parse(hello) as SocketHello).accessToken);
  } catch {
    return '';
  }
}

function send({socket, expiresAt}: Connection, message: SocketMessage): void {
  if (expiresAt <= Date.now()) {
    socket.close(SOCKET_SIGNED_OUT);
  } else {
    socket.send(JSON.stringify(message));
  }
}

/** The event socket. It lives as long as the access token that opened it. */
export async function serveEvents(app: FastifyInstance, context: Context): Promise<void> {
  const connections = new Map<string, Set<Connection>>();

  async function admit(socket: WebSocket, hello: string): Promise<void> {
    const accessToken = tokenIn(hello);
    const {userId} = await authenticate(context, accessToken, 'en');
    const connection = {...(await readAccessToken(context.signingKey, accessToken)), socket};
    const own = connections.get(userId) ?? new Set();
    if (socket.readyState !== socket.OPEN || own.size >= SOCKETS_PER_USER) {
      return socket.close(TOO_MANY_SOCKETS);
    }
    connections.set(userId, own.add(connection));
    const heartbeat = setInterval(() => send(connection, {type: 'heartbeat'}), HEARTBEAT_MS);
    // Closing only when the next event comes would lose that event.
    const expiry = setTimeout(
      () => socket.close(SOCKET_SIGNED_OUT),
      connection.expiresAt - Date.now(),
    );
    socket.once('close', () => {
      clearTimeout(expiry);
      clearInterval(heartbeat);
      own.delete(connection);
      if (own.size === 0) {
        connections.delete(userId);
      }
    });
    send(connection, {type: 'ready'});
  }

  await app.register(websocket, {options: {maxPayload: 4096}});
  app.get(SOCKET_PATH, {websocket: true, schema: {hide: true}}, socket => {
    const turnAway = (): void => socket.close(SOCKET_SIGNED_OUT);
    const silence = setTimeout(turnAway, HELLO_TIMEOUT_MS).unref();
    socket.once('message', hello => {
      clearTimeout(silence);
      admit(socket, String(hello)).catch((error: unknown) =>
        socket.close(error instanceof Refusal ? SOCKET_SIGNED_OUT : TRY_AGAIN),
      );
    });
  });

  context.db.listen((channel, payload) => {
    if (channel === 'missed') {
      app.websocketServer.clients.forEach(socket => socket.close(TRY_AGAIN));
    }
    if (channel !== 'events') {
      return;
    }
    const delivery = JSON.parse(payload) as Delivery;
    for (const connection of delivery.userIds.flatMap(id => [...(connections.get(id) ?? [])])) {
      if ('event' in delivery) {
        send(connection, delivery.event);
      } else if (delivery.endedSessionId === connection.sessionId) {
        connection.socket.close(SOCKET_SIGNED_OUT);
      }
    }
  });
}
