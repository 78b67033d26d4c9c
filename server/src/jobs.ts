import {Refusal} from '@workplace/core';
import {HOUR, MINUTE} from '@workplace/core/time';
import type {Context} from './area';
import {spend} from './db/allowance';

export interface Worker {
  /** Runs the work now, or again once the current run ends. */
  wake(): void;
  stop(): Promise<void>;
}

/**
 * Runs `work` at once and then every `everyMs`, one run at a time, logging what it throws.
 * Long work asks `isStopped` between its steps.
 */
export function repeat(
  context: Context,
  everyMs: number,
  work: (isStopped: () => boolean) => Promise<void>,
): Worker {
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
        return stopped ? undefined : work(() => stopped);
      })
      // Only the stack: a database error's other fields can quote the row.
      .catch((error: Error) => context.log.error(`Background work failed: ${error.stack}`));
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

/** True for the first of all server processes to ask in each hour. */
function takeTurn({db}: Context): Promise<boolean> {
  return db
    .write(tx => spend(tx, 'cleanUp', {limit: 1, perMs: HOUR}))
    .then(
      () => true,
      (error: unknown) => (error instanceof Refusal ? false : Promise.reject(error)),
    );
}

export function startJobs(context: Context): Worker {
  return repeat(context, 5 * MINUTE, async isStopped => {
    if (!(await takeTurn(context))) {
      return;
    }
    for (const area of context.areas) {
      if (!isStopped()) {
        await area
          .cleanUp?.(context, isStopped)
          .catch((error: Error) => context.log.error(`A clean-up failed: ${error.stack}`));
      }
    }
  });
}
