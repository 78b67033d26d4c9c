import type * as Phone from './network';

export const watchNetwork: typeof Phone.watchNetwork = listener => {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report, {signal: watching.signal});
  window.addEventListener('offline', report, {signal: watching.signal});
  report();
  return () => watching.abort();
};
