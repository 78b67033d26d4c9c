#!/usr/bin/env node
import path from 'node:path';
import {STAND_IN_CODE} from '@workplace/core/accounts';
import {startServer} from './server';
import {readSettings, SetupError} from './settings';

const HELP = `Usage: workplace <command>

Commands:
  local    Try the product on this machine. Any email signs in with the code ${STAND_IN_CODE}.
  serve    Run the real server. Sign-in codes are random and sent by mail.

Settings (environment variables):
  HOST, PORT         Where to listen (127.0.0.1 and 8080). "local" always uses loopback.
  DATA_DIR           The folder for the database, media and outbox (./data)
  DATABASE_URL       A PostgreSQL address, in place of the embedded database
  SMTP_URL           The mail server; without one, mail is written to DATA_DIR/outbox
  MAIL_FROM          The sender of mail
  TRUSTED_PROXIES    Addresses of proxies whose X-Forwarded-For is believed, comma-separated
  LEARNING_EDITORS   Emails of those who may publish in Learning, comma-separated
  LOG_LEVEL          silent, error, warn or info (warn)
`;

async function run(standIn: boolean): Promise<void> {
  const settings = readSettings(standIn, process.env);
  const server = await startServer(settings, path.join(import.meta.dirname, '../web'));
  const lines = [
    `Workplace is running. Open ${server.url}`,
    standIn && `Sign in with any email and the code ${STAND_IN_CODE}.`,
    !settings.smtpUrl && `Mail is written to ${path.join(settings.dataDir, 'outbox')}.`,
  ];
  process.stdout.write(`${lines.filter(Boolean).join('\n')}\n`);
  process.once('SIGINT', server.stop).once('SIGTERM', server.stop);
}

const command = process.argv[2];
try {
  if (command === 'local' || command === 'serve') {
    await run(command === 'local');
  } else if (command === '--help' || command === '-h' || command === 'help') {
    process.stdout.write(HELP);
  } else {
    throw new SetupError(HELP);
  }
} catch (error) {
  if (!(error instanceof SetupError)) {
    throw error;
  }
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
