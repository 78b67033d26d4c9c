import websocket, {type WebSocket} from '@fastify/websocket';
import type {FastifyInstance} from 'fastify';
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

interface Connection extends Grant {
  socket: WebSocket;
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
    const {accessToken} = JSON.parse(hello) as SocketHello;
    const {userId} = await authenticate(context, accessToken, 'en');
    const connection = {...(await readAccessToken(context.signingKey, accessToken)), socket};
    const own = connections.get(userId) ?? new Set();
    if (socket.readyState !== socket.OPEN || own.size >= SOCKETS_PER_USER) {
      return socket.close(TOO_MANY_SOCKETS);
    }
    connections.set(userId, own.add(connection));
    const heartbeat = setInterval(() => send(connection, {type: 'heartbeat'}), HEARTBEAT_MS);
    socket.once('close', () => {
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
      admit(socket, String(hello)).catch(turnAway);
    });
  });

  context.db.listen((channel, payload) => {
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
