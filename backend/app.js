import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { openDatabase } from './database/open.js';
import { replyToBrokenRequest, replyWithError } from './http/errorReplies.js';
import { setUpGuards } from './http/guards.js';
import { setUpJson } from './http/json.js';
import { webApp } from './http/webApp.js';
import { createSessions } from './modules/accounts/sessions.js';
import { createBindings } from './modules/doctors/bindings.js';
import { createJobs } from './services/jobs.js';
import { loadKeyedHash } from './services/keyedHash.js';
import { startLiveFeed } from './services/liveFeed.js';
import { createMediaStore } from './services/mediaStore.js';
import { createMessenger } from './services/messenger.js';

const MODULES = new URL('./modules/', import.meta.url);

// URLs can hold tickets, and a database error's details can hold health values.
const logger = {
  level: 'warn',
  stream: process.stderr,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: ({ code, message, stack }) => ({ code, message, stack }),
  },
};

async function addServices(app, settings, print) {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings, app.log);
  app.addHook('onClose', () => database.close());
  app.decorate('settings', settings);
  app.decorate('database', database);
  app.decorate('db', database.db);
  app.decorate('write', database.write);
  app.decorate('keyedHash', loadKeyedHash(settings.dataDir));
  app.decorate('messenger', createMessenger(settings, print));
  app.decorate('jobs', createJobs(app));
  app.decorate('media', createMediaStore(app));
  app.decorate('sessions', createSessions(app));
  app.decorate('bindings', createBindings());
}

export async function buildApp(settings, { print = console.log } = {}) {
  const app = Fastify({
    logger,
    trustProxy: settings.trustProxy,
    bodyLimit: 1024 * 1024,
    // Of silence, not in all: a video on a slow link may take hours to arrive.
    connectionTimeout: 120_000,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToBrokenRequest,
  });
  await addServices(app, settings, print);
  await setUpJson(app);
  await setUpGuards(app);
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 4096 } });
  app.decorate('live', await startLiveFeed(app));

  app.get('/health', { config: { public: true, rateLimit: false } }, async () => {
    await app.db.selectFrom('jobs').select('name').limit(1).execute();
    return { status: 'ok' };
  });
  app.get('/openapi.json', { config: { public: true } }, () => app.swagger());
  await app.register(webApp);

  for (const name of readdirSync(MODULES).sort()) {
    const routes = new URL(`${name}/routes.js`, MODULES);
    if (existsSync(routes)) await app.register((await import(routes)).default);
  }
  return app;
}
