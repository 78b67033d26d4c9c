const TYPED = /^([01]?\d|2[0-3])?[:.]?([0-5]\d?)?$/;

/** `HH:mm` from what has been typed so far, such as `9`, `930` or `18:05`. Null if it is no time. */
export function readTypedTime(text: string): string | null {
  const match = TYPED.exec(text.normalize('NFKC').trim());
  if (!match) {
    return null;
  }
  const [, hour = '', minute = ''] = match;
  return `${hour.padStart(2, '0')}:${minute.padEnd(2, '0')}`;
}
