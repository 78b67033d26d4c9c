import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';
import {queueMail} from '../../src/mail/queue';

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'workplace-operations-'));
  onTestFinished(() => rm(folder, {recursive: true, force: true}));
  return folder;
}

export const times = (count, make) => Array.from({length: count}, (_, index) => make(index));

/** A mail server on loopback. While `down` it turns callers away; `gate` delays its acceptance. */
export async function mailServer() {
  const state = {mails: [], down: false, turnedAway: 0, gate: undefined};
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_, done) {
      state.turnedAway += Number(state.down);
      done(state.down ? Object.assign(new Error('Closed'), {responseCode: 421}) : undefined);
    },
    async onData(stream, _, done) {
      state.mails.push(await simpleParser(stream));
      await state.gate;
      done();
    },
  });
  // A caller that is killed resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    subjects: () => state.mails.map(mail => mail.subject).sort(),
  });
}

/** Queues mails in one commit, and returns their subjects, sorted. */
export async function queueMails(db, count, giveUpAt) {
  const subjects = times(count, index => `Mail ${index}`).sort();
  await db.write(async tx => {
    for (const subject of subjects) {
      await queueMail(tx, {to: 'ann@example.com', subject, text: 'Hello'}, giveUpAt);
    }
  });
  return subjects;
}

export const mailsIn = db => db.sql.selectFrom('mails').selectAll().execute();
