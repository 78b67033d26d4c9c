import type * as Phone from './keychain';

// Read afresh each time, since another tab may have refreshed the tokens.
const KEY = 'workplace.tokens';

export const readSecret: typeof Phone.readSecret = async () => localStorage.getItem(KEY);

export const writeSecret: typeof Phone.writeSecret = async secret =>
  secret === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, secret);
