// Keeps the device's scheduler equal to what the areas have planned.
import {showFailure} from 'lib/toast';
import {turns} from 'lib/turns';
import {clearShownNotices, scheduleExactly} from 'services/device/notifications';
import {store} from 'store';
import {noticesToSchedule, type LocalNotice} from './schedule';

const plans = new Map<string, readonly LocalNotice[]>();
const inTurn = turns();
let scheduled: readonly LocalNotice[] | undefined;

/** `always` is for a return to the app: the system's permissions may have changed meanwhile. */
export function reconcile(always = false): void {
  const apply = async (): Promise<void> => {
    const notices = noticesToSchedule(
      [...plans.values()].flat(),
      store.getState().settings.muted,
      Date.now(),
    );
    if (always || JSON.stringify(notices) !== JSON.stringify(scheduled)) {
      await scheduleExactly(notices);
      scheduled = notices;
    }
  };
  inTurn(apply).catch(showFailure);
}

export function plan(source: string, notices: readonly LocalNotice[]): void {
  plans.set(source, notices);
  reconcile();
}

/** Removes those already shown too. */
export function dropReminders(): void {
  plans.clear();
  reconcile();
  clearShownNotices().catch(showFailure);
}

export function watchMuting(): () => void {
  let {muted} = store.getState().settings;
  return store.subscribe(() => {
    if (muted !== store.getState().settings.muted) {
      muted = store.getState().settings.muted;
      reconcile();
    }
  });
}
