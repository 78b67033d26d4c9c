import {AppState} from 'react-native';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {turns} from 'lib/turns';
import {showLanguage} from 'locales';
import {currentAccountKey, restoreStore, store, type State} from 'store';
import {account, accountKeyFor} from 'store/account';
import {openDrafts} from 'store/drafts';
import {openCache} from './api/cacheFile';
import {sweepKeptFiles} from './api/media';
import {restoreServerClock} from './api/serverClock';
import {deviceLanguage} from './device/locale';
import {watchNetwork} from './device/network';
import {ownServerUrl} from './device/origin';
import {loadItems} from './queue/items';

/** Reads what the device remembers. It needs no network, and runs again whenever the app is drawn anew. */
export async function startUp(): Promise<void> {
  await Promise.all([restoreStore(), restoreServerClock()]);
  const state = store.getState();
  if (ownServerUrl && state.account.serverUrl !== ownServerUrl) {
    store.dispatch(account.actions.serverChosen(ownServerUrl));
  }
  await showLanguage(state.settings.language ?? deviceLanguage());
  onlineManager.setEventListener(watchNetwork);
  focusManager.setEventListener(setFocused => {
    // Nobody listens while Android has the screens down, so the return itself may have been missed.
    setFocused(AppState.currentState !== 'background');
    const watch = AppState.addEventListener('change', status => setFocused(status === 'active'));
    return () => watch.remove();
  });
  // A file left behind now goes at the next start.
  sweepKeptFiles().catch(() => {});
}

/** Names one account in one company, or nobody. When it changes, the app starts afresh. */
export const workspaceOf = ({account: {serverUrl, me}}: State): string =>
  me ? `${accountKeyFor(serverUrl, me.id)}|${me.company?.id ?? ''}` : '';

const inTurn = turns();

/** Loads the current workspace's queue, drafts and stored replies, so that screens can be drawn at once. */
export function openWorkspace(): Promise<unknown> {
  const open = (): Promise<unknown> => {
    const accountKey = currentAccountKey();
    return Promise.all([
      openCache(workspaceOf(store.getState()) || null),
      openDrafts(accountKey),
      accountKey && loadItems(accountKey),
    ]);
  };
  return inTurn(open);
}
