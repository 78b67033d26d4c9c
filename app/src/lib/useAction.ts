import {useRef, useState} from 'react';
import {showFailure} from './toast';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects: a failure is shown, with Retry where that could help. */
  run(...args: Args): Promise<void>;
  busy: boolean;
}

/** Something that a tap starts. A second tap while it runs does nothing. */
export function useAction<Args extends unknown[] = []>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run = async (...args: Args): Promise<void> => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      showFailure(error, () => run(...args));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return {run, busy};
}
