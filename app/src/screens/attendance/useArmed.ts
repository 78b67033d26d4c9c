import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 700;

/**
 * False at first, and again with each new `question`, so that a button which appears under the
 * thumb misses the rest of a double tap.
 */
export function useArmed(question: object | null = null): boolean {
  const [armedFor, setArmedFor] = useState<object | null>();
  useEffect(() => {
    const timer = setTimeout(() => setArmedFor(question), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [question]);
  return armedFor === question;
}
