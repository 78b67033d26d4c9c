// Each mail holds two codes. The short one is easy to type, so tries at it must be few, and anyone
// can use those up. The spare one is too long to guess, so nothing that a stranger does ends it.
import {randomInt} from 'node:crypto';
import {Refusal, say, type Language, type Text} from '@workplace/core';
import {accountRefusals, SPARE_CODE_LENGTH, STAND_IN_CODE} from '@workplace/core/accounts';
import {DAY, HOUR, MINUTE} from '@workplace/core/time';
import type {Context} from '../area';
import {spend, type Allowance} from '../db/allowance';
import type {Transaction} from '../db/database';
import {queueMail} from '../mail/queue';
import {refuseSampleEmail} from '../sample/apart';
import {countGuess, type GuessLimits} from './guesses';
import {digest} from './tokens';

const CODE_LIFE_MIN = 10;
const TRIES_PER_CODE = 5;
const MAILS_PER_EMAIL: Allowance = {limit: 10, perMs: HOUR};
/** So whoever may not ask for another mail has one whose spare code still works. */
const SPARE_LIFE_MS = MAILS_PER_EMAIL.perMs;
/** No ceiling for an address, since one person could then keep a whole office from signing in. */
const GUESSES: GuessLimits = {
  name: 'guesses',
  perGuesser: {limit: 50, perMs: DAY},
  missesPerAddress: Infinity,
};

const SUBJECT: Text = {en: 'Your Workplace sign-in code', zh: '你的 Workplace 登录验证码'};
const BODY: Text = {
  en: 'Your sign-in code is {code}. It works once, for {minutes} minutes.\n\nIf it is refused, enter this spare code within an hour: {spare}\n\nIf you did not ask for this mail, you can ignore it. Give neither code to anyone.',
  zh: '你的登录验证码是 {code}，{minutes} 分钟内有效，仅可使用一次。\n\n如果该验证码无法使用，请在一小时内输入备用验证码：{spare}\n\n如非本人操作，请忽略此邮件。请勿将验证码告知他人。',
};

const mailsOf = (email: string): string => `codes:${email}`;

const wordedAs =
  (refusal: () => Refusal) =>
  (error: unknown): never => {
    throw error instanceof Refusal ? refusal() : error;
  };

/** Mails new codes. The short one replaces any earlier one; earlier spare ones stay. */
export async function sendCode(context: Context, email: string, language: Language): Promise<void> {
  refuseSampleEmail(email);
  if (context.settings.standIn) {
    return;
  }
  // From 1, so that a real code is never the stand-in's.
  const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
  const spare = Array.from({length: SPARE_CODE_LENGTH}, () => randomInt(10)).join('');
  const hashOf = (secret: string): string => digest(context.signingKey, email, secret);
  await context.db.write(async tx => {
    await tx.lock(mailsOf(email));
    await spend(tx, mailsOf(email), MAILS_PER_EMAIL).catch(wordedAs(accountRefusals.tooManyCodes));
    const now = Date.now();
    const stored = {
      hash: hashOf(code),
      triesLeft: TRIES_PER_CODE,
      expiresAt: now + CODE_LIFE_MIN * MINUTE,
    };
    await tx.sql
      .insertInto('signInCodes')
      .values({email, ...stored})
      .onConflict(clash => clash.column('email').doUpdateSet(stored))
      .execute();
    await tx.sql
      .insertInto('spareCodes')
      .values({email, hash: hashOf(spare), expiresAt: now + SPARE_LIFE_MS})
      .execute();
    const text = say(BODY, language, {
      code,
      minutes: CODE_LIFE_MIN,
      spare: spare.replace(/\d{4}(?!$)/g, '$& '),
    });
    await queueMail(tx, {to: email, subject: SUBJECT[language], text}, stored.expiresAt);
  });
}

interface Try {
  email: string;
  code: string;
  address: string;
}

async function isShortCode(tx: Transaction, {email, address}: Try, hash: string): Promise<boolean> {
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
  const right = stored.hash === hash;
  await countGuess(tx, GUESSES, {guesser: email, address, right}).catch(
    wordedAs(accountRefusals.tooManyTries),
  );
  return right;
}

async function isSpareCode({sql}: Transaction, {email}: Try, hash: string): Promise<boolean> {
  const stored = await sql
    .selectFrom('spareCodes')
    .select('hash')
    .where('email', '=', email)
    .where('hash', '=', hash)
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();
  return stored !== undefined;
}

function takeTry({db, signingKey}: Context, attempt: Try): Promise<boolean> {
  const {email, code} = attempt;
  const isRight = code.length === SPARE_CODE_LENGTH ? isSpareCode : isShortCode;
  return db.write(async tx => {
    await tx.lock(mailsOf(email));
    const right = await isRight(tx, attempt, digest(signingKey, email, code));
    if (right) {
      await tx.sql.deleteFrom('signInCodes').where('email', '=', email).execute();
      await tx.sql.deleteFrom('spareCodes').where('email', '=', email).execute();
      // No spare code is left, so a second device must be able to ask for one.
      await tx.sql.deleteFrom('allowances').where('name', '=', mailsOf(email)).execute();
    }
    return right;
  });
}

/** Uses up the email's codes, or refuses. A wrong guess is counted although the request fails. */
export async function redeemCode(context: Context, attempt: Try): Promise<void> {
  refuseSampleEmail(attempt.email);
  const right = context.settings.standIn
    ? attempt.code === STAND_IN_CODE
    : await takeTry(context, attempt);
  if (!right) {
    throw accountRefusals.wrongCode();
  }
}
