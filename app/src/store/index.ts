import {configureStore} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import type {Me} from '@workplace/core/accounts';
import {showFailure} from 'lib/toast';
import {account, accountKeyFor, type AccountState} from './account';
import {queue} from './queue';
import {settings, type SettingsState} from './settings';
import {readStored, writeStored} from './storage';

export const store = configureStore({
  reducer: {account: account.reducer, settings: settings.reducer, queue: queue.reducer},
});

export type State = ReturnType<typeof store.getState>;

export const useStore = useSelector.withTypes<State>();

export function currentAccountKey(): string | null {
  const {serverUrl, me} = store.getState().account;
  return me && accountKeyFor(serverUrl, me.id);
}

let lastMe: Me;

/** The signed-in user. A screen that is drawn once more during sign-out still gets them. */
export function useMe(): Me {
  return useStore(state => (lastMe = state.account.me ?? lastMe));
}

export const zoneOf = (me: Me): string => me.timeZone ?? me.company?.timeZone ?? 'UTC';

/** The zone for the user's own times. Attendance uses its rule's zone instead. */
export const useZone = (): string => zoneOf(useMe());

let stopStoring: (() => void) | undefined;

/** Loads the account and settings, and from then on stores each change to them. */
export async function restoreStore(): Promise<void> {
  const storedAccount = await readStored<AccountState>('account');
  if (storedAccount) {
    store.dispatch(account.actions.restored(storedAccount));
  }
  store.dispatch(settings.actions.changed((await readStored<SettingsState>('settings')) ?? {}));
  let saved = store.getState();
  stopStoring?.();
  stopStoring = store.subscribe(() => {
    const before = saved;
    saved = store.getState();
    for (const slice of ['account', 'settings'] as const) {
      if (saved[slice] !== before[slice]) {
        writeStored(slice, saved[slice]).catch(showFailure);
      }
    }
  });
}
