import {existsSync} from 'node:fs';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the app's browser build under /app/, so that its links never clash with the API's paths. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (!root || !existsSync(root)) {
    return;
  }
  app.get('/', {schema: {hide: true}}, (_, reply) => reply.redirect('/app/'));
  await app.register(
    async web => {
      await web.register(helmet, {
        // Whether to insist on HTTPS is for the proxy that provides it.
        strictTransportSecurity: false,
        contentSecurityPolicy: {
          directives: {
            'script-src': ["'self'", "'wasm-unsafe-eval'"],
            'worker-src': ["'self'", 'blob:'],
            'connect-src': ["'self'", 'blob:', 'data:'],
            'img-src': ["'self'", 'blob:', 'data:'],
            'media-src': ["'self'", 'blob:'],
            'upgrade-insecure-requests': null,
          },
        },
      });
      web.addHook('onRequest', async (request, reply) => {
        const hashed = request.url.startsWith('/app/assets/');
        reply.header('cache-control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
      });
      await web.register(staticFiles, {root, cacheControl: false});
      // Any other path is a link to a screen, which the app resolves.
      web.setNotFoundHandler((request, reply) =>
        request.url.startsWith('/app/assets/')
          ? reply.code(404).header('cache-control', 'no-store').send()
          : reply.sendFile('index.html'),
      );
    },
    {prefix: '/app'},
  );
}
