import {SECOND} from '../time/dates';
import type {JudgedPunch} from './day';
import type {Span} from './spans';

/** Screens show a punch to the second, so that is how it is judged. */
export const secondOf = ({punch}: JudgedPunch): number => Math.floor(punch.at / SECOND) * SECOND;

/**
 * Pairs a day's counted punches into stretches of work, and gives each its role.
 * `expectedEnd` is null unless the person was expected until some time.
 */
export function pairPunches(punches: readonly JudgedPunch[], expectedEnd: number | null): Span[] {
  const stretches: Span[] = [];
  let opener: JudgedPunch | undefined;
  let lastOut: JudgedPunch | undefined;
  let clockedIn = false;

  const close = (start: JudgedPunch, end: JudgedPunch): void => {
    end.role = 'closes';
    start.role = 'opens';
    stretches.push({start: secondOf(start), end: secondOf(end)});
    opener = undefined;
  };

  for (const one of punches) {
    const {kind} = one.punch;
    if (kind !== 'out') {
      clockedIn ||= kind === 'in';
      if (kind === 'in' ? !opener : one === punches[0]) {
        opener = one;
        one.role = 'unpaired';
      } else {
        one.role = kind === 'in' ? 'repeat' : 'visit';
      }
      continue;
    }
    if (opener) {
      close(opener, one);
    } else {
      // Of repeated outs the last counts, so it takes over whatever the one before did.
      one.role = lastOut?.role ?? 'unpaired';
      const stretch = stretches.at(-1);
      if (stretch && one.role === 'closes') {
        stretch.end = secondOf(one);
      }
      if (lastOut) {
        lastOut.role = 'repeat';
      }
    }
    lastOut = one;
  }

  const last = punches.at(-1);
  if (opener && last?.punch.kind === 'field') {
    const stillExpected = clockedIn && expectedEnd !== null && secondOf(last) < expectedEnd;
    if (!stillExpected) {
      close(opener, last);
    }
  }
  return stretches;
}
