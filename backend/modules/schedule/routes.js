import { randomUUID } from 'node:crypto';
import { earliestToday } from '../../../domain/calendar.js';
import { describeSession, periodOrder, validateClinicSession } from '../../../domain/schedule.js';
import { isUniqueViolation } from '../../database/failures.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid, conflict, invalid, notFound } from '../../http/errors.js';
import { idParams, page } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { followedIds, followerIds, verifiedDoctors } from '../doctors/queries.js';
import { notify } from '../notifications/notify.js';
import { newSession, scheduleQuery, session, sessionEdit } from './schemas.js';

const config = { roles: ['doctor'] };
const refresh = ['schedule'];
const TITLES = {
  scheduled: 'A clinic session was added',
  changed: 'A clinic session has changed',
  cancelled: 'A clinic session was cancelled',
};

function checked(values) {
  assertValid(validateClinicSession(values, earliestToday(Date.now())));
  return { ...values, periodOrder: periodOrder(values.period) };
}

async function tellFollowers(trx, doctor, row) {
  const was = row.state === 'changed' ? ` It was ${row.previous}.` : '';
  publish(trx, [doctor.id], { type: 'changed', refresh });
  await notify(trx, await followerIds(trx, doctor.id), {
    kind: 'schedule',
    title: TITLES[row.state],
    body: `${doctor.displayName}: ${describeSession(row)}.${was}`,
    link: '/schedule',
    about: doctor.id,
    refresh,
    frame: { type: 'schedule', session: session.parse(named(row, doctor)) },
  });
}

const named = (row, doctor) => ({ ...row, doctorName: doctor.displayName });

export default async function schedule(app) {
  const write = (doctor, work) =>
    app
      .write(async (trx) => {
        await lock(trx, doctor.id);
        return work(trx);
      })
      .catch((error) => {
        if (!isUniqueViolation(error)) throw error;
        throw invalid({ period: 'You already have a session at that time.' });
      });

  // `alter` gives the new row, or nothing when there is nothing to change or to announce.
  const altering =
    (alter) =>
    ({ user, params, body }) =>
      write(user, async (trx) => {
        const own = trx.selectFrom('clinicSessions').selectAll().where('doctorId', '=', user.id);
        const stored = await own.where('id', '=', params.id).executeTakeFirst();
        if (!stored) throw notFound();
        const altered = alter(stored, body);
        if (!altered) return named(stored, user);
        const row = { ...altered, changedAt: nowIso() };
        await trx.updateTable('clinicSessions').set(row).where('id', '=', row.id).execute();
        await tellFollowers(trx, user, row);
        return named(row, user);
      });

  app.get(
    '/schedule',
    {
      config: { roles: ['patient', 'doctor', 'moderator'] },
      schema: { querystring: scheduleQuery, response: { 200: page(session) } },
    },
    async ({ user, query }) => {
      const doctorIds =
        query.doctorId || user.role !== 'patient'
          ? [query.doctorId ?? user.id]
          : await followedIds(app.db, user.id);
      if (doctorIds.length === 0) return { items: [], nextCursor: null };
      const upcoming = verifiedDoctors(app.db)
        .clearSelect()
        .innerJoin('clinicSessions', 'clinicSessions.doctorId', 'users.id')
        .selectAll('clinicSessions')
        .select('displayName as doctorName')
        .where('clinicSessions.doctorId', 'in', doctorIds)
        .where('date', '>=', earliestToday(Date.now()));
      return paginate(upcoming, query, ['date', 'periodOrder', 'clinicSessions.id'], 'asc');
    },
  );

  app.post(
    '/schedule',
    { config, schema: { body: newSession, response: { 200: session, 201: session } } },
    async ({ user, body }, reply) => {
      const values = checked({
        ...body,
        id: body.id ?? randomUUID(),
        doctorId: user.id,
        state: 'scheduled',
        changedAt: null,
        previous: null,
      });
      const { created, row } = await write(user, async (trx) => {
        const outcome = await insertOnce(trx, 'clinicSessions', values, 'doctorId');
        if (outcome.created) await tellFollowers(trx, user, values);
        return outcome;
      });
      return reply.code(created ? 201 : 200).send(named(row, user));
    },
  );

  app.patch(
    '/schedule/:id',
    { config, schema: { params: idParams, body: sessionEdit, response: { 200: session } } },
    altering((stored, changes) => {
      if (stored.state === 'cancelled') throw conflict('This session is cancelled. Add a new one.');
      const [wanted, previous] = [checked({ ...stored, ...changes }), describeSession(stored)];
      return describeSession(wanted) !== previous && { ...wanted, state: 'changed', previous };
    }),
  );

  app.post(
    '/schedule/:id/cancel',
    { config, schema: { params: idParams, response: { 200: session } } },
    altering((stored) => stored.state !== 'cancelled' && { ...stored, state: 'cancelled' }),
  );
}
