import {mkdir} from 'node:fs/promises';
import Fastify, {LogController, type FastifyInstance} from 'fastify';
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
import {openStore} from './media/store';
import {SetupError, type Settings} from './settings';

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests under way, then closes everything. */
  stop(): Promise<void>;
}

const MAX_JSON_BYTES = 1024 * 1024;
/** How long requests under way get to finish at shutdown. */
const GRACE_MS = 8 * SECOND;

async function assemble(app: FastifyInstance, context: Context, webDir?: string): Promise<void> {
  answerErrors(app);
  await guard(app, context.settings);
  await describeApi(app);
  await serveEvents(app, context);
  await serveWebApp(app, webDir);
  const serve = await makeServe(
    app,
    (token, language) => authenticate(context, token, language),
    context.settings.dataDir,
  );
  for (const area of areas) {
    await area.prepare?.(context);
    area.routes(serve, context);
  }
}

async function stopListening(app: FastifyInstance): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive for a minute.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  // A phone that lost its signal neither finishes its request nor answers a socket's goodbye.
  const deadline = setTimeout(() => {
    app.server.closeAllConnections();
    app.websocketServer.clients.forEach(socket => socket.terminate());
  }, GRACE_MS);
  await app.close().finally(() => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}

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
  const files = await openStore(settings);
  const db = await openDatabase(settings, app.log);
  try {
    const signingKey = await loadSigningKey(db, settings.standIn);
    const context: Context = {settings, db, areas, log: app.log, files, signingKey};
    await assemble(app, context, webDir);
    const {host, port} = settings;
    const url = await app.listen({host, port}).catch((error: unknown) => {
      throw new SetupError(`Cannot listen on ${host}:${port}: ${String(error)}`);
    });
    const workers = [startMailer(context), startJobs(context)];
    const stop = async (): Promise<void> => {
      await Promise.all([stopListening(app), ...workers.map(worker => worker.stop())]);
      await db.close();
    };
    let stopping: Promise<void> | undefined;
    return {url, context, stop: () => (stopping ??= stop())};
  } catch (error) {
    await app.close();
    await db.close();
    throw error;
  }
}
