import type {Text} from '../api/text';

/** A family of records. An event tells the app to read its topic again. */
export type Topic =
  | 'member'
  | 'attendance'
  | 'approval'
  | 'customer'
  | 'task'
  | 'report'
  | 'announcement'
  | 'objective'
  | 'talk'
  | 'note'
  | 'learning'
  | 'home';

/** What a person can silence in Settings. */
export const NOTICE_KINDS = [
  'shift',
  'approval',
  'followUp',
  'task',
  'report',
  'announcement',
  'talk',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Words for a banner, and the screen that a tap on it opens, such as `approvals/<id>`. */
export interface EventNotice {
  kind: NoticeKind;
  text: Text;
  link: string;
}

export type ServerEvent = {id?: string; notice?: EventNotice} & (
  | {type: `${Topic}.changed` | 'announcement.new'}
  | {type: 'talk.clip'; id: string; fromId: string; audioUrl: string; durationSec: number}
);

export const topicOf = (event: ServerEvent): Topic => event.type.split('.')[0] as Topic;

export const SOCKET_PATH = '/events';
/** The close code for a socket whose token is missing, wrong, expired or signed out. */
export const SOCKET_SIGNED_OUT = 4401;
export const HEARTBEAT_MS = 25_000;

/** The first message on a socket. A token in the URL would end up in proxies' logs. */
export interface SocketHello {
  accessToken: string;
}

export type SocketMessage = ServerEvent | {type: 'ready' | 'heartbeat'};

/** The reply header that carries the server's clock, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';
