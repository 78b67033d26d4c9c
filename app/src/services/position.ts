import {useCallback, useEffect, useState} from 'react';
import {SECOND} from '@workplace/core/time';
import {Failure} from 'lib/failure';
import {useIsOpen} from 'lib/useIsOpen';
import {locationDenied, type Fix} from './device/fix';
import {freshFix} from './device/location';
import {hasPermission, requestPermission} from './device/permissions';

export type {Fix};

/** For "use my position". It asks for permission, and rejects with words fit for the screen. */
export async function locate(): Promise<Fix> {
  if ((await requestPermission('location')) !== 'granted') {
    throw locationDenied();
  }
  return freshFix();
}

const RENEW_MS = 5 * SECOND;
const FRESH_MS = 15 * SECOND;

/** Whether a fix still says where the person is. */
const isFresh = (fix: Fix): boolean => Math.abs(Date.now() - fix.takenAt) <= FRESH_MS;

interface Whereabouts {
  fix?: Fix;
  problem?: 'denied' | 'unknown';
  /** True until the first answer after opening or after `retry`. */
  searching: boolean;
}

export interface Watched extends Whereabouts {
  retry(): void;
  /** The fix on show if it is still fresh, else a new one. */
  current(): Promise<Fix>;
}

/**
 * The device's position, renewed while `wanted` and the app is in front. It asks anew rather than
 * subscribing, since a subscription is silent both for a phone at rest and for one that lost its signal.
 */
export function usePosition(wanted: boolean): Watched {
  const inFront = useIsOpen();
  const [state, setState] = useState<Whereabouts>({searching: true});
  const [attempt, setAttempt] = useState(0);
  // Android's permission dialog sends the app to the background, so asking on each return would never end.
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    if (wanted) {
      requestPermission('location').finally(() => setAsked(true));
    }
  }, [wanted]);

  useEffect(() => {
    if (!wanted || !inFront || !asked) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    const renew = async (): Promise<void> => {
      const found = await look();
      if (!stopped) {
        setState(({fix}) =>
          found.problem === 'unknown' && fix && isFresh(fix) ? {fix, searching: false} : found,
        );
        timer = setTimeout(renew, RENEW_MS);
      }
    };
    setState(({fix}) => ({fix: fix && isFresh(fix) ? fix : undefined, searching: true}));
    renew();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [wanted, inFront, asked, attempt]);

  const retry = useCallback(() => {
    requestPermission('location').finally(() => setAttempt(count => count + 1));
  }, []);
  const {fix: shown} = state;
  const current = async (): Promise<Fix> => (shown && isFresh(shown) ? shown : locate());
  return {...state, retry, current};
}

async function look(): Promise<Whereabouts> {
  try {
    if (!(await hasPermission('location'))) {
      throw locationDenied();
    }
    return {fix: await freshFix(), searching: false};
  } catch (error) {
    const denied = error instanceof Failure && error.code === 'locationDenied';
    return {problem: denied ? 'denied' : 'unknown', searching: false};
  }
}
