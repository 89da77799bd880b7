import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { notFound } from './errors.js';

const root = fileURLToPath(new URL('../../web', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_NAME = /\.\w+$/;
const route = { config: { public: true, rateLimit: false }, schema: { hide: true } };

export async function webApp(app) {
  await app.register(staticFiles, { serve: false, preCompressed: true, cacheControl: false });

  app.get('/', route, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', route, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', route, (request, reply) => {
    // Any path that is not a file is a screen, which the app itself finds.
    const file = FILE_NAME.test(request.params['*']) ? request.params['*'] : 'index.html';
    if (file === 'index.html' && !existsSync(join(root, file))) {
      throw notFound('The web app has not been built. Run "npm run build".');
    }
    const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    reply.headers({ 'cache-control': caching, vary: 'accept-encoding' });
    return reply.sendFile(file, root);
  });
}
