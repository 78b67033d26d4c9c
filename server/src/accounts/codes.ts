import {randomInt} from 'node:crypto';
import {say, type Language, type Text} from '@workplace/core';
import {accountRefusals, STAND_IN_CODE} from '@workplace/core/accounts';
import {DAY, HOUR, MINUTE} from '@workplace/core/time';
import type {Context} from '../area';
import {spend, type Allowance} from '../db/allowance';
import {queueMail} from '../mail/queue';
import {refuseSampleEmail} from '../sample/apart';
import {countGuess, type GuessLimits} from './guesses';
import {digest} from './tokens';

const CODE_LIFE_MIN = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_EMAIL: Allowance = {limit: 10, perMs: HOUR};
/** No ceiling for an address, since one person could then keep a whole office from signing in. */
const GUESSES: GuessLimits = {
  name: 'guesses',
  perGuesser: {limit: 50, perMs: DAY},
  missesPerAddress: Infinity,
};

const SUBJECT: Text = {en: 'Your Workplace sign-in code', zh: '你的 Workplace 登录验证码'};
const BODY: Text = {
  en: 'Your sign-in code is {code}. It works once, for {minutes} minutes.\n\nIf you did not ask for it, you can ignore this mail.',
  zh: '你的登录验证码是 {code}，{minutes} 分钟内有效，仅可使用一次。\n\n如非本人操作，请忽略此邮件。',
};

/** Mails a new code, which replaces any earlier one. */
export async function sendCode(context: Context, email: string, language: Language): Promise<void> {
  refuseSampleEmail(email);
  if (context.settings.standIn) {
    return;
  }
  // From 1, so that a real code is never the stand-in's.
  const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
  const stored = {
    hash: digest(context.signingKey, email, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: Date.now() + CODE_LIFE_MIN * MINUTE,
  };
  await context.db.write(async tx => {
    await spend(tx, `codes:${email}`, CODES_PER_EMAIL);
    await tx.sql
      .insertInto('signInCodes')
      .values({email, ...stored})
      .onConflict(clash => clash.column('email').doUpdateSet(stored))
      .execute();
    const text = say(BODY, language, {code, minutes: CODE_LIFE_MIN});
    await queueMail(tx, {to: email, subject: SUBJECT[language], text}, stored.expiresAt);
  });
}

interface Try {
  email: string;
  code: string;
  address: string;
}

function takeTry({db, signingKey}: Context, {email, code, address}: Try): Promise<boolean> {
  return db.write(async tx => {
    const stored = await tx.sql
      .updateTable('signInCodes')
      .set(row => ({triesLeft: row('triesLeft', '-', 1)}))
      .where('email', '=', email)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', Date.now())
      .returning('hash')
      .executeTakeFirst();
    if (!stored) {
      return false;
    }
    const right = stored.hash === digest(signingKey, email, code);
    await countGuess(tx, GUESSES, {guesser: email, address, right});
    if (right) {
      await tx.sql.deleteFrom('signInCodes').where('email', '=', email).execute();
    }
    return right;
  });
}

/** Uses up the code, or refuses. A wrong guess is counted although the request fails. */
export async function redeemCode(context: Context, attempt: Try): Promise<void> {
  refuseSampleEmail(attempt.email);
  const right = context.settings.standIn
    ? attempt.code === STAND_IN_CODE
    : await takeTry(context, attempt);
  if (!right) {
    throw accountRefusals.wrongCode();
  }
}
