import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {simpleParser} from 'mailparser';
import {expect} from 'vitest';

async function readOutbox(dataDir) {
  const folder = path.join(dataDir, 'outbox');
  const names = (await readdir(folder).catch(() => []))
    .filter(name => name.endsWith('.eml'))
    .sort();
  return Promise.all(
    names.map(async name => simpleParser(await readFile(path.join(folder, name)))),
  );
}

/** Waits until the outbox holds `count` mails to an address, and returns them parsed. */
export async function mailsTo({dataDir}, email, count = 1) {
  const read = async () => (await readOutbox(dataDir)).filter(mail => mail.to.text === email);
  await expect.poll(async () => (await read()).length).toBe(count);
  return read();
}
