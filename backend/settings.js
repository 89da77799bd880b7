import { resolve } from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { normaliseIdentity } from './modules/accounts/identity.js';

/** A problem that the operator can put right. It is shown as one sentence, with no stack. */
export class StartError extends Error {}

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const hasStrayPercent = (text) => /%(?![0-9a-f]{2})/i.test(text);
const url = (protocol, example) =>
  z
    .url({ protocol, error: `must look like ${example}` })
    .refine((text) => !hasStrayPercent(text), 'must have each % written as %25');
const listOf = (text) => text.split(',').flatMap((item) => item.trim() || []);

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const isProxyList = (text) => listOf(text).every((item) => proxyAddress.safeParse(item).success);

function trustedProxies(text) {
  if (text === 'true' || text === 'false') return text === 'true';
  return /^\d+$/.test(text) ? (_address, hop) => hop < Number(text) : listOf(text);
}

const environment = z.object({
  HOST: z
    .union(
      [z.ipv4(), z.ipv6(), z.hostname()],
      'must be an address or a name alone, such as 0.0.0.0',
    )
    .default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/.+|:memory:)$/, 'must look like postgres://user:password@host/name')
    .optional(),
  MODERATORS: z.string().default(''),
  SMTP_URL: url(/^smtps?$/, 'smtp://user:password@host:587').optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  SMS_GATEWAY_URL: url(/^https?$/, 'https://relay.example.org/send').optional(),
  RELAY_TIMEOUT_SECONDS: wholeNumber(1, 300).default(60),
  DEFAULT_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code, such as GB')
    .optional(),
  PUBLIC_URL: url(/^https?$/, 'https://kidney.example.org').optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (text) => /^(true|false|\d+)$/.test(text) || isProxyList(text),
      'must be true, false, a number of proxies or a list of their addresses',
    )
    .default('false'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e12).default(1200),
  FILE_ALLOWANCE_MB: wholeNumber(1, 1e9).default(2048),
  NODE_ENV: z.string().optional(),
});

function moderatorsIn({ MODERATORS, DEFAULT_COUNTRY }) {
  return listOf(MODERATORS).map((typed) => {
    const { identity } = normaliseIdentity(typed, DEFAULT_COUNTRY);
    if (identity) return identity;
    throw new StartError(
      `MODERATORS holds "${typed}", which is no e-mail address or phone number.`,
    );
  });
}

export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new StartError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  if (env.NODE_ENV === 'production' && !env.SMTP_URL && !env.SMS_GATEWAY_URL) {
    throw new StartError('Set SMTP_URL or SMS_GATEWAY_URL: production never prints sign-in codes.');
  }
  const publicUrl = env.PUBLIC_URL?.replace(/\/+$/, '');
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    moderators: moderatorsIn(env),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`,
    smsGatewayUrl: env.SMS_GATEWAY_URL,
    relayTimeoutMs: env.RELAY_TIMEOUT_SECONDS * 1000,
    defaultCountry: env.DEFAULT_COUNTRY,
    publicUrl,
    trustProxy: trustedProxies(env.TRUST_PROXY),
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    fileAllowanceMb: env.FILE_ALLOWANCE_MB,
  };
}
