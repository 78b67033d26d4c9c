import {useEffect} from 'react';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {topicOf, type ServerEvent} from '@workplace/core/events';
import {showToast} from 'lib/toast';
import {currentLanguage, t} from 'locales';
import {queryClient} from 'services/api/cache';
import {openSocket} from 'services/api/socket';
import {onNoticeOpened} from 'services/device/notifications';
import {sendQueue} from 'services/queue/courier';
import {workspaceOf} from 'services/startup';
import {store} from 'store';
import {accountKeyFor} from 'store/account';
import {refreshSoon} from './refresh';
import {dropReminders, plan, reconcile, watchMuting} from './reminders';
import type {LocalNotice} from './schedule';

export type {LocalNotice};

/** How the app is reached. Nothing arrives while it is closed, except reminders planned before. */
export interface PushGateway {
  /** Starts delivery for the signed-in user. The returned function ends it and, if they have left, their reminders. */
  register(userId: string): () => void;
  onMessage(handler: (event: ServerEvent) => void): () => void;
  /** Hears the link of a banner or a notification that the user taps. */
  onOpen(handler: (link: string) => void): () => void;
  /** Replaces all the reminders of one source, such as `shift`. */
  plan(source: string, notices: readonly LocalNotice[]): void;
}

const handlers = new Set<(event: ServerEvent) => void>();
let open: ((link: string) => void) | undefined;

function receive(event: ServerEvent): void {
  const {notice} = event;
  refreshSoon(topicOf(event));
  if (notice && !store.getState().settings.muted.includes(notice.kind)) {
    showToast(notice.text[currentLanguage()], {
      label: t('common.open'),
      onPress: () => open?.(notice.link),
    });
  }
  handlers.forEach(handler => handler(event));
}

function catchUp(): void {
  sendQueue();
  queryClient.invalidateQueries();
}

/** The gateway with no vendor: our own socket for events, and the device's scheduler for reminders. */
export const pushGateway: PushGateway = {
  register(userId) {
    const accountKey = accountKeyFor(store.getState().account.serverUrl, userId);
    const workspace = workspaceOf(store.getState());
    const socket = openSocket(accountKey, {onReady: catchUp, onEvent: receive});
    const resume = (active: boolean): void => {
      if (active) {
        socket.hurry();
        sendQueue();
        reconcile(true);
      }
    };
    const stops = [
      socket.close,
      focusManager.subscribe(resume),
      onlineManager.subscribe(online => online && socket.reconnect()),
      onlineManager.subscribe(resume),
      watchMuting(),
    ];
    resume(true);
    return () => {
      stops.forEach(stop => stop());
      // Android also takes the screens down when the app is closed, and reminders must outlive that.
      if (workspace !== workspaceOf(store.getState())) {
        dropReminders();
      }
    };
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  onOpen(handler) {
    open = handler;
    return onNoticeOpened(handler);
  },
  plan,
};

/** Keeps one source's reminders equal to `notices`, which should be memoised. For an area's `Background`. */
export function usePlannedNotices(source: string, notices: readonly LocalNotice[]): void {
  useEffect(() => pushGateway.plan(source, notices), [source, notices]);
}
