import {z} from 'zod';
import {problem} from '../api/validation';

export const MAX_AMOUNT = 999_999_999.99;

/** Hundredths, which is how amounts are stored. Exact for every amount that the schema accepts. */
export const toMinorUnits = (amount: number): number => Math.round(amount * 100);

export const fromMinorUnits = (minor: number): number => minor / 100;

const NOT_AN_AMOUNT = problem({
  en: 'Enter an amount such as 1234.50, with at most two decimals.',
  zh: '请输入金额，最多两位小数，例如 1234.50。',
});

export const amountSchema = z
  .number()
  .positive()
  .max(MAX_AMOUNT)
  .refine(amount => fromMinorUnits(toMinorUnits(amount)) === amount, NOT_AN_AMOUNT);

const PLAIN = /^-?(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;
const GROUPED = /^\d{1,3}((,\d{3})+\.|(\.\d{3})+,)\d{1,2}$/;

/**
 * An amount as it is typed, with a decimal point or comma. `1,234` and `1.234` mean different sums
 * to different people, so they are NaN like any other text that is not clearly an amount.
 */
export function parseAmount(typed: string): number {
  const bare = typed
    .replace(/\s/g, '')
    .replace(/，/g, ',')
    .replace(/[。．]/g, '.');
  return PLAIN.test(bare) || GROUPED.test(bare)
    ? Number(bare.replace(/[.,](?=\d{3})/g, '').replace(',', '.'))
    : NaN;
}

/** A form's text for `amountSchema`. Left empty, it is no amount. */
export const typedAmount = z
  .string()
  .trim()
  .refine(typed => !typed || !Number.isNaN(parseAmount(typed)), NOT_AN_AMOUNT)
  .transform(typed => (typed ? parseAmount(typed) : undefined));

/** `1,234.50` */
export const formatAmount = (amount: number): string =>
  amount.toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
