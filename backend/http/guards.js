import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { forbidden, signedOut, tooMany } from './errors.js';

function securityHeaders({ publicUrl }) {
  // On plain http, as on a clinic's own network, these headers break the app or log errors.
  const https = publicUrl?.startsWith('https:') ?? false;
  return {
    strictTransportSecurity: https,
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}

const tooManyRequests = (waitMs) => tooMany('That was too many requests.', waitMs);

function requireRole(user, roles) {
  if (!roles || roles.includes(user.role)) return;
  if (user.role !== 'newcomer') throw forbidden();
  throw forbidden('Your account must be set up, and a doctor’s verified, before you can do this.');
}

/** Every route needs a session unless its `config` says `public`. */
export async function setUpGuards(app) {
  await app.register(helmet, securityHeaders(app.settings));

  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request, reply) => {
    const { config } = request.routeOptions;
    if (config.public || request.is404) return;
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.user = await (token ? app.sessions.byToken(token) : config.authenticate?.(request));
    if (!request.user) throw signedOut();
    requireRole(request.user, config.roles);
  });

  await app.register(rateLimit, {
    max: app.settings.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });

  // A socket's frames draw on the same allowance, so that opening more sockets gains nothing.
  const count = app.createRateLimit();
  app.decorate('countRequest', async (user) => {
    const { isExceeded, ttl } = await count({ user, routeOptions: {} });
    if (isExceeded) throw tooManyRequests(ttl);
  });
}
