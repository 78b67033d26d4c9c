#!/usr/bin/env node
import path from 'node:path';
import {STAND_IN_CODE} from '@workplace/core/accounts';
import {backUp, restore} from './operations/backup';
import {moveToPostgres} from './operations/move';
import type {Copied} from './operations/records';
import {startServer} from './server';
import {readSettings, SetupError, type Settings} from './settings';

const HELP = `Usage: workplace <command>

Commands:
  local              Try the product on this machine. Any email signs in with the code ${STAND_IN_CODE}.
  serve              Run the real server. Sign-in codes are random and sent by mail.
  backup <folder>    Copy all records and media into a new folder. The server may be running.
  restore <folder>   Fill an empty installation from a backup.
  move-to-postgres   Copy the embedded database in DATA_DIR into the empty one at DATABASE_URL.

Settings (environment variables):
  HOST, PORT         Where to listen (127.0.0.1 and 8080). "local" always uses loopback.
  DATA_DIR           The folder for the database, media and outbox (./data)
  DATABASE_URL       A PostgreSQL address, in place of the embedded database
  S3_URL             The address of an S3-compatible bucket for media, in place of DATA_DIR/media,
                     with S3_ACCESS_KEY, S3_SECRET_KEY and S3_REGION (us-east-1)
  SMTP_URL           The mail server; without one, mail is written to DATA_DIR/outbox
  MAIL_FROM          The sender of mail
  TRUSTED_PROXIES    Addresses of proxies whose X-Forwarded-For is believed, comma-separated
  LEARNING_EDITORS   Emails of those who may publish in Learning, comma-separated
  LOG_LEVEL          silent, error, warn or info (warn)
`;

function print(...lines: (string | false)[]): void {
  process.stdout.write(`${lines.filter(Boolean).join('\n')}\n`);
}

async function serve(standIn: boolean): Promise<void> {
  const settings = readSettings(standIn, process.env);
  const server = await startServer(settings, path.join(import.meta.dirname, '../web'));
  process.once('SIGINT', server.stop).once('SIGTERM', server.stop);
  print(
    `Workplace is running. Open ${server.url}`,
    standIn && `Sign in with any email and the code ${STAND_IN_CODE}.`,
    !settings.smtpUrl && `Mail is written to ${path.join(settings.dataDir, 'outbox')}.`,
  );
}

async function copy(verb: string, work: (settings: Settings) => Promise<Copied>): Promise<void> {
  const {records, files, lost} = await work(readSettings(false, process.env));
  print(`${verb} ${records} records and ${files} files.`);
  if (lost.length > 0) {
    process.stderr.write(`Records name files that are missing or damaged:\n${lost.join('\n')}\n`);
    process.exitCode = 2;
  }
}

async function run(words: string[]): Promise<void> {
  const [command, folder = ''] = words;
  if (command === 'help' || words.includes('--help') || words.includes('-h')) {
    process.stdout.write(HELP);
  } else if (words.length === 1 && (command === 'local' || command === 'serve')) {
    await serve(command === 'local');
  } else if (words.length === 2 && command === 'backup') {
    await copy('Backed up', settings => backUp(settings, folder));
  } else if (words.length === 2 && command === 'restore') {
    await copy('Restored', settings => restore(settings, folder));
  } else if (words.length === 1 && command === 'move-to-postgres') {
    await copy('Moved', moveToPostgres);
  } else {
    throw new SetupError(HELP);
  }
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof SetupError)) {
    throw error;
  }
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
