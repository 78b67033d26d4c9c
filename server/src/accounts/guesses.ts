import {DAY} from '@workplace/core/time';
import {spend, type Allowance} from '../db/allowance';
import type {Transaction} from '../db/database';

/** More wrong codes in a day than an office's typing explains. */
const USUAL_MISSES_PER_ADDRESS = 1000;
/** What each guesser at such an address may still get wrong in the day. */
const MISSES_UNDER_SUSPICION = 2;

export interface GuessLimits {
  name: string;
  /** Tries by one guesser, from anywhere. */
  perGuesser: Allowance;
  /** Wrong tries in a day after which the address gets no more at all. */
  missesPerAddress: number;
}

/**
 * Counts a try at a secret code, or refuses with 429 whether it is right or not. Limits for one
 * email or account alone would let someone guess without end by using many. Call it in a write
 * that commits although the guess is wrong.
 */
export async function countGuess(
  tx: Transaction,
  {name, perGuesser, missesPerAddress}: GuessLimits,
  {guesser, address, right}: {guesser: string; address: string; right: boolean},
): Promise<void> {
  const daily = (key: string, limit: number, amount: number): Promise<number> =>
    spend(tx, `${name}-misses:${key}`, {limit, perMs: DAY}, amount);
  const pair = `${address} ${guesser}`;
  await spend(tx, `${name}:${guesser}`, perGuesser);
  const suspected = (await daily(address, missesPerAddress, 1)) > USUAL_MISSES_PER_ADDRESS;
  await daily(pair, suspected ? MISSES_UNDER_SUSPICION : Infinity, 1);
  if (right) {
    await daily(address, Infinity, -1);
    await daily(pair, Infinity, -1);
  }
}
