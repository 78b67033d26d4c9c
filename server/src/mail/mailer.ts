import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {HOUR, MINUTE, SECOND} from '@workplace/core/time';
import type {Context} from '../area';
import {repeat, type Worker} from '../jobs';
import {holdMedia} from '../media/hold';
import {writeDurably} from '../media/store';
import {opened} from './attachments';
import type {Mail} from './queue';
import type {MailRow} from './tables';

const POLL_MS = 5 * SECOND;
/** How long other processes leave a mail to the one that is sending it. */
const LEASE_MS = 5 * MINUTE;

/** Mail that expires soon, as a sign-in code does, must not wait while a large export is sent. */
const LANES = ['urgent', 'patient'] as const;
type Lane = (typeof LANES)[number];

async function transmit(context: Context, {id, message}: MailRow): Promise<void> {
  const {settings} = context;
  const {default: nodemailer} = await import('nodemailer');
  // A crash just after sending repeats the mail, and mailboxes drop a repeat that has the same id.
  const messageId = `<${id}${/@[\w.-]*/.exec(settings.mailFrom)?.[0]}>`;
  const queued = JSON.parse(message) as Mail;
  const attachments = await Promise.all(queued.attachments?.map(one => opened(context, one)) ?? []);
  const mail = {...queued, attachments, from: settings.mailFrom, messageId};
  if (settings.smtpUrl) {
    const patience = {connectionTimeout: 15 * SECOND, socketTimeout: MINUTE};
    await nodemailer.createTransport({url: settings.smtpUrl, ...patience}).sendMail(mail);
    return;
  }
  const outbox = path.join(settings.dataDir, 'outbox');
  const sent = await nodemailer.createTransport({streamTransport: true}).sendMail(mail);
  await mkdir(outbox, {recursive: true});
  await writeDurably(path.join(outbox, `${Date.now()}-${id}.eml`), sent.message);
}

/** Of several processes that ask at once, each gets a different mail. */
async function claimNext({db}: Context, lane: Lane): Promise<MailRow | undefined> {
  const now = Date.now();
  const due = db.sql
    .selectFrom('mails')
    .select('id')
    .where('nextTryAt', '<=', now)
    .where('giveUpAt', lane === 'urgent' ? '<=' : '>', now + HOUR)
    .orderBy('nextTryAt')
    .limit(1);
  for (let next = await due.executeTakeFirst(); next; next = await due.executeTakeFirst()) {
    const {id} = next;
    const claimed = await db.write(({sql}) =>
      sql
        .updateTable('mails')
        .set(row => ({nextTryAt: now + LEASE_MS, attempts: row('attempts', '+', 1)}))
        .where('id', '=', id)
        .where('nextTryAt', '<=', now)
        .returningAll()
        .executeTakeFirst(),
    );
    if (claimed) {
      return claimed;
    }
  }
  return undefined;
}

async function attempt(context: Context, mail: MailRow): Promise<void> {
  const {db, log} = context;
  try {
    if (mail.giveUpAt > Date.now()) {
      await transmit(context, mail);
    } else {
      log.warn(`Mail ${mail.id} expired unsent after ${mail.attempts - 1} tries`);
    }
  } catch (error) {
    log.warn(`Mail ${mail.id} will be tried again: ${String(error)}`);
    const nextTryAt = Date.now() + Math.min(HOUR, POLL_MS * 2 ** (mail.attempts - 1));
    await db.write(({sql}) =>
      sql.updateTable('mails').set({nextTryAt}).where('id', '=', mail.id).execute(),
    );
    return;
  }
  await db.write(async tx => {
    await tx.sql.deleteFrom('mails').where('id', '=', mail.id).execute();
    await holdMedia(tx, '', {kind: 'mail', id: mail.id}, {});
  });
}

/** Sends queued mail by SMTP, or to the outbox folder, backing off while that fails. */
export function startMailer(context: Context): Worker {
  const workers = LANES.map(lane =>
    repeat(context, POLL_MS, async isStopped => {
      while (!isStopped()) {
        const mail = await claimNext(context, lane);
        if (!mail) {
          return;
        }
        await attempt(context, mail);
      }
    }),
  );
  const wake = (): void => workers.forEach(worker => worker.wake());
  context.db.listen(channel => channel === 'mail' && wake());
  return {
    wake,
    stop: async () => {
      await Promise.all(workers.map(worker => worker.stop()));
    },
  };
}
