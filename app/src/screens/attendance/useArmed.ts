import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 700;

/** False at first, so that a button which appears under the thumb misses the rest of a double tap. */
export function useArmed(): boolean {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
}
