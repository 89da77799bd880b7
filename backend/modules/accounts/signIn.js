import { randomInt, randomUUID } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { HOUR_MS } from '../../../domain/calendar.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { isLoopback } from '../../http/addressLimits.js';
import { HttpError, invalid, tooMany } from '../../http/errors.js';
import { isSameHash } from '../../services/keyedHash.js';
import { PRIORITY } from '../../services/messenger.js';
import { isEmail } from './identity.js';
import { startSession } from './sessions.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const UNUSED_CODES_PER_HOUR = 5;
const CODES_PER_NETWORK_PER_HOUR = 1000;
const DELETED_IDENTITY_MS = 30 * 24 * HOUR_MS;

const identityHashOf = (app, identity) => app.keyedHash('identity', identity);

async function countRequest(trx, key, limit) {
  await trx
    .deleteFrom('signInCounts')
    .where('key', '=', key)
    .where('expiresAt', '<=', nowIso())
    .execute();
  const { count, expiresAt } = await trx
    .insertInto('signInCounts')
    .values({ key, count: 1, expiresAt: nowIso(HOUR_MS) })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet((eb) => ({ count: eb('signInCounts.count', '+', 1) })),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > limit)
    throw tooMany('Too many codes were asked for.', Date.parse(expiresAt) - Date.now());
}

export async function requestCode(app, identity, address) {
  if (!app.messenger.canReach(identity)) {
    const other = isEmail(identity) ? 'phone number' : 'e-mail address';
    throw invalid({ identity: `We cannot send a code there. Use your ${other} instead.` });
  }
  const identityHash = identityHashOf(app, identity);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = app.keyedHash('code', identity, code);
  const fresh = { codeHash, tries: 0, expiresAt: nowIso(CODE_MINUTES * 60_000) };

  await app.write(async (trx) => {
    await lock(trx, identityHash);
    await countRequest(trx, identityHash, UNUSED_CODES_PER_HOUR);
    if (!isLoopback(address)) {
      await countRequest(
        trx,
        app.keyedHash('address', normalizeIP(address ?? '')),
        CODES_PER_NETWORK_PER_HOUR,
      );
    }
    await trx
      .insertInto('signInCodes')
      .values({ identityHash, ...fresh })
      .onConflict((clash) => clash.column('identityHash').doUpdateSet(fresh))
      .execute();
  });

  const message = {
    subject: 'Your sign-in code',
    text: `Your sign-in code is ${code}. It works for ${CODE_MINUTES} minutes. Do not share it.`,
    printed: `sign-in code for ${identity}: ${code}`,
  };
  try {
    await app.messenger.send(identity, message, PRIORITY.someoneWaits);
  } catch (err) {
    app.log.error({ err }, 'A sign-in code could not be sent.');
    // Our own failure must not use up the person's allowance.
    await app.write((trx) =>
      trx
        .updateTable('signInCounts')
        .set((eb) => ({ count: eb('count', '-', 1) }))
        .where('key', '=', identityHash)
        .execute(),
    );
    throw new HttpError(503, 'relay_down', 'We could not send your code. Please try again.');
  }
}

/** Returns what is wrong with the code. It does not throw, since a wrong try must commit. */
async function spendCode(trx, identityHash, codeHash) {
  const stored = await trx
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('identityHash', '=', identityHash)
    .where('expiresAt', '>', nowIso())
    .returningAll()
    .executeTakeFirst();
  if (!stored) return 'This code has expired or was already used. Ask for a new one.';
  const matches = stored.tries <= TRIES_PER_CODE && isSameHash(stored.codeHash, codeHash);
  if (!matches) {
    return stored.tries < TRIES_PER_CODE
      ? 'That code is not right. Check it and try again.'
      : 'That was too many wrong tries. Ask for a new code.';
  }
  await trx.deleteFrom('signInCodes').where('identityHash', '=', identityHash).execute();
  await trx.deleteFrom('signInCounts').where('key', '=', identityHash).execute();
  return null;
}

async function findOrCreateUser(trx, identity) {
  const column = isEmail(identity) ? 'email' : 'phone';
  const { id } = await trx
    .insertInto('users')
    .values({ id: randomUUID(), [column]: identity, createdAt: nowIso() })
    .onConflict((clash) => clash.column(column).doUpdateSet({ [column]: identity }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function verifyCode(app, identity, code) {
  const identityHash = identityHashOf(app, identity);
  const { refusal, ...session } = await app.write(async (trx) => {
    await lock(trx, identityHash);
    const problem = await spendCode(trx, identityHash, app.keyedHash('code', identity, code));
    if (problem) return { refusal: invalid({ code: problem }) };

    // Said only after the code, so that nobody else can learn who had an account.
    const deleted = await trx
      .selectFrom('deletedIdentities')
      .select('expiresAt')
      .where('identityHash', '=', identityHash)
      .where('expiresAt', '>', nowIso())
      .executeTakeFirst();
    if (deleted) {
      const message = 'This account was deleted. You can make a new one 30 days after deleting it.';
      return { refusal: new HttpError(403, 'account_deleted', message) };
    }
    const userId = await findOrCreateUser(trx, identity);
    return { userId, token: await startSession(trx, userId) };
  });
  if (refusal) throw refusal;
  return session;
}

/** Refuses this identity at sign-in for 30 days, keeping only a keyed hash of it. */
export async function refuseIdentity(app, trx, identity) {
  const expiresAt = nowIso(DELETED_IDENTITY_MS);
  await trx
    .insertInto('deletedIdentities')
    .values({ identityHash: identityHashOf(app, identity), expiresAt })
    .onConflict((clash) => clash.column('identityHash').doUpdateSet({ expiresAt }))
    .execute();
}

export async function forgetExpired(app) {
  for (const table of ['sessions', 'signInCodes', 'signInCounts', 'deletedIdentities']) {
    await app.write((trx) => trx.deleteFrom(table).where('expiresAt', '<', nowIso()).execute());
  }
}
