import { normalizeIP } from '@fastify/rate-limit';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** Loopback is the operator, or a proxy that would otherwise put everyone under one limit. */
export const isLoopback = (address) => LOOPBACK.test(address);

/** Options for @fastify/rate-limit. An IPv6 network counts as one address. */
export const perAddress = (perMinute) => ({
  max: perMinute,
  keyGenerator: ({ ip }) => normalizeIP(ip ?? ''),
  allowList: ({ ip }) => isLoopback(ip),
});
