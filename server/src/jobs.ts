import {HOUR} from '@workplace/core/time';
import type {Context} from './area';

export interface Worker {
  /** Runs the work now, or again once the current run ends. */
  wake(): void;
  stop(): Promise<void>;
}

/** Runs `work` at once and then every `everyMs`, one run at a time, logging what it throws. */
export function repeat(context: Context, everyMs: number, work: () => Promise<void>): Worker {
  let running = Promise.resolve();
  let waiting = false;
  let stopped = false;
  const wake = (): void => {
    if (waiting || stopped) {
      return;
    }
    waiting = true;
    running = running
      .then(() => {
        waiting = false;
        return work();
      })
      .catch((error: unknown) => context.log.error(error, 'Background work failed'));
  };
  const timer = setInterval(wake, everyMs);
  wake();
  return {
    wake,
    stop: () => {
      stopped = true;
      clearInterval(timer);
      return running;
    },
  };
}

export function startJobs(context: Context): Worker {
  return repeat(context, HOUR, async () => {
    for (const area of context.areas) {
      await area.cleanUp?.(context);
    }
  });
}
