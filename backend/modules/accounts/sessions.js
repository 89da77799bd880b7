import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../domain/calendar.js';
import { inChunks, nowIso } from '../../database/queries.js';
import { emit } from '../../database/transaction.js';

const LIFETIME_MS = 30 * DAY_MS;

const hashOf = (token) => createHash('sha256').update(token).digest('base64url');

/** Ends one session, or without `sessionId` all of the user's, and closes their sockets. */
export async function endSessions(trx, userId, sessionId) {
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(sessionId), (query) => query.where('id', '=', sessionId))
    .execute();
  emit(trx, 'signedOut', { userId, sessionId });
}

export async function startSession(trx, userId) {
  const token = randomBytes(32).toString('base64url');
  await trx
    .insertInto('sessions')
    .values({ id: randomUUID(), tokenHash: hashOf(token), userId, expiresAt: nowIso(LIFETIME_MS) })
    .execute();
  return token;
}

const sessionWhere = (db, column, value) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('patientProfiles as patient', 'patient.userId', 'users.id')
    .leftJoin('doctorProfiles as doctor', 'doctor.userId', 'users.id')
    .select(['sessions.id as sessionId', 'expiresAt', 'users.id'])
    .select(['displayName', 'email', 'phone', 'stage', 'adviserDoctorId', 'verifyState'])
    .where(column, '=', value)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

export function createSessions(app) {
  const moderators = new Set(app.settings.moderators);

  function roleOf(row) {
    if (moderators.has(row.email ?? row.phone)) return 'moderator';
    if (row.stage) return 'patient';
    return row.verifyState === 'verified' ? 'doctor' : 'newcomer';
  }

  // Failing to extend a session is no reason to refuse a read.
  const extend = (sessionId) =>
    app
      .write((trx) =>
        trx
          .updateTable('sessions')
          .set({ expiresAt: nowIso(LIFETIME_MS) })
          .where('id', '=', sessionId)
          .execute(),
      )
      .catch((err) => app.log.error({ err }));

  async function find(column, value) {
    const row = await sessionWhere(app.db, column, value);
    const leftMs = row ? Date.parse(row.expiresAt) - Date.now() : 0;
    if (leftMs <= 0) return null;
    if (leftMs < LIFETIME_MS - DAY_MS) await extend(row.sessionId);
    const { id, sessionId, displayName, adviserDoctorId } = row;
    return { id, sessionId, displayName, role: roleOf(row), adviserId: adviserDoctorId };
  }

  return {
    byToken: (token) => find('tokenHash', hashOf(token)),
    byId: (sessionId) => find('sessions.id', sessionId),
    async stillCurrent(sessionIds) {
      const current = new Set();
      const unexpired = app.db
        .selectFrom('sessions')
        .select('id')
        .where('expiresAt', '>', nowIso());
      for (const chunk of inChunks(sessionIds)) {
        for (const { id } of await unexpired.where('id', 'in', chunk).execute()) current.add(id);
      }
      return current;
    },
  };
}
