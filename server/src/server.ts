import {mkdir} from 'node:fs/promises';
import Fastify, {LogController} from 'fastify';
import {SECOND} from '@workplace/core/time';
import {authenticate} from './accounts/authenticate';
import {loadSigningKey} from './accounts/tokens';
import type {Context} from './area';
import {areas} from './areas';
import {openDatabase} from './db/open';
import {serveEvents} from './events/socket';
import {answerErrors, earlyErrors} from './http/errors';
import {guard} from './http/guards';
import {describeApi} from './http/openapi';
import {makeServe} from './http/serve';
import {serveWebApp} from './http/web';
import {startJobs} from './jobs';
import {startMailer} from './mail/mailer';
import {folderStore} from './media/store';
import {SetupError, type Settings} from './settings';

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests under way, then closes everything. */
  stop(): Promise<void>;
}

const MAX_JSON_BYTES = 1024 * 1024;

export async function startServer(settings: Settings, webDir?: string): Promise<RunningServer> {
  await mkdir(settings.dataDir, {recursive: true, mode: 0o700});
  const app = Fastify({
    logger: {level: settings.logLevel},
    // A request's URL can hold a search for a customer, so requests are not logged.
    logController: new LogController({disableRequestLogging: true}),
    ...earlyErrors,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120 * SECOND,
    trustProxy: settings.trustedProxies ?? false,
  });
  const db = await openDatabase(settings, app.log);
  const context: Context = {
    settings,
    db,
    areas,
    log: app.log,
    files: await folderStore(settings.dataDir),
    signingKey: await loadSigningKey(db, settings.standIn),
  };

  answerErrors(app);
  await guard(app, settings);
  await describeApi(app);
  await serveEvents(app, context);
  await serveWebApp(app, webDir);
  const serve = await makeServe(app, (token, language) => authenticate(context, token, language));
  for (const area of areas) {
    await area.prepare?.(context);
    area.routes(serve, context);
  }

  const workers = [startMailer(context), startJobs(context)];
  const stop = async (): Promise<void> => {
    // A connection that was busy when closing began would otherwise be kept alive for a minute.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    await app.close().finally(() => clearInterval(sweep));
    await Promise.all(workers.map(worker => worker.stop()));
    await db.close();
  };
  try {
    return {url: await app.listen({host: settings.host, port: settings.port}), context, stop};
  } catch (error) {
    await stop();
    throw new SetupError(`Cannot listen on ${settings.host}:${settings.port}: ${String(error)}`);
  }
}
