import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '@workplace/core/time';

/** The time, renewed as each whole `step` of the clock begins and on return to the foreground. */
export function useNow(step: number = MINUTE): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      timer = setTimeout(tick, step - (Date.now() % step));
    };
    const tick = (): void => {
      clearTimeout(timer);
      setNow(Date.now());
      wait();
    };
    wait();
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [step]);
  return now;
}
