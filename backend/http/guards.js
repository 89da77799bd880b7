import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { perAddress } from './addressLimits.js';
import { forbidden, notFound, signedOut, tooMany } from './errors.js';

// Room for 100 phones on one network to find, in the same minute, that their sessions have ended.
const STRANGERS_PER_MINUTE = 2000;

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

const refusingPastLimit = (count) => async (request) => {
  const { isExceeded, ttl } = await count(request);
  if (isExceeded) throw tooManyRequests(ttl);
};

function refusalOf({ is404, user }, { roles }) {
  if (is404) return notFound();
  if (!user) return signedOut();
  if (!roles || roles.includes(user.role)) return null;
  if (user.role !== 'newcomer') return forbidden();
  return forbidden('Your account must be set up, and a doctor’s verified, before you can do this.');
}

/** Every route needs a session unless its `config` says `public`. */
export async function setUpGuards(app) {
  await app.register(helmet, securityHeaders(app.settings));

  await app.register(rateLimit, {
    max: app.settings.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });

  // A socket's frames draw on the same allowance, so that opening more sockets gains nothing.
  const countUser = refusingPastLimit(app.createRateLimit());
  const countStranger = refusingPastLimit(app.createRateLimit(perAddress(STRANGERS_PER_MINUTE)));
  app.decorate('countRequest', (user) => countUser({ user, routeOptions: {} }));

  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request, reply) => {
    const { config } = request.routeOptions;
    if (config.public) return;
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.user = await (token ? app.sessions.byToken(token) : config.authenticate?.(request));
    const refusal = refusalOf(request, config);
    if (!refusal) return;
    // A refused request never reaches its route's own count.
    await (request.user ? countUser : countStranger)(request);
    throw refusal;
  });
}
