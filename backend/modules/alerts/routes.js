import { acknowledgement, priorityOf } from '../../../domain/alerts.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { conflict, notFound } from '../../http/errors.js';
import { idParams } from '../../http/schemas.js';
import { adviserOf } from '../doctors/queries.js';
import { advisedBy, maySeeRecord, resolvePatientId } from '../doctors/recordAccess.js';
import { publishAlertChange } from './announce.js';
import { startEscalation } from './escalation.js';
import { findPlaceInList } from './listPlace.js';
import { acknowledgeBody, alert, alertPage, alertsQuery, presentAlert } from './schemas.js';

const config = { roles: ['patient', 'doctor'] };
const SORT_KEYS = {
  urgency: ['priority', 'raisedAt', 'id'],
  latest: ['raisedAt', 'priority', 'id'],
};

async function matchingAlerts(db, user, { patientId, state, unseen }) {
  const isDoctor = user.role === 'doctor';
  const all = db.selectFrom('alerts');
  const visible =
    isDoctor && !patientId
      ? all.where('adviserDoctorId', '=', user.id).where(advisedBy(user, 'alerts.patientId'))
      : all.where('patientId', '=', await resolvePatientId(db, user, patientId));
  // Only an open alert has a priority, and that is the indexed column.
  return visible
    .$if(Boolean(state), (some) => some.where('priority', state === 'open' ? '>' : '=', 0))
    .$if(unseen === true, (some) =>
      some.where(isDoctor ? 'doctorAckAt' : 'patientAckAt', 'is', null),
    );
}

const withPatientName = (query) =>
  query
    .selectAll('alerts')
    .select((eb) =>
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'patientId')
        .as('patientName'),
    );

async function acknowledge(trx, user, id, shownRaisedAt) {
  const find = () =>
    withPatientName(trx.selectFrom('alerts')).where('id', '=', id).executeTakeFirst();
  const found = await find();
  if (found) await lock(trx, found.patientId);
  const current = await find();
  if (!current || !(await maySeeRecord(trx, user, current.patientId))) throw notFound();
  if (shownRaisedAt && shownRaisedAt !== current.raisedAt) {
    throw conflict('This alert has just changed. Read it again first.');
  }
  const adviserId = await adviserOf(trx, current.patientId);
  const who = { role: user.role, hasAdviser: Boolean(adviserId) };
  const changes = acknowledgement(current, who, nowIso());
  const saved = { ...current, ...changes };
  const columns = { ...changes, priority: priorityOf(saved) };
  await trx.updateTable('alerts').set(columns).where('id', '=', id).execute();
  await findPlaceInList(trx, current.patientId);
  publishAlertChange(trx, current.patientId, adviserId);
  return presentAlert(saved);
}

export default async function alerts(app) {
  startEscalation(app);

  app.get(
    '/alerts',
    { config, schema: { querystring: alertsQuery, response: { 200: alertPage } } },
    async ({ user, query }) => {
      const matching = await matchingAlerts(app.db, user, query);
      const found = await paginate(withPatientName(matching), query, SORT_KEYS[query.order]);
      const items = found.items.map(presentAlert);
      // Only what waits is counted: the rest grows without end.
      if (query.state !== 'open' && !query.unseen) return { ...found, items };
      const count = matching.select((eb) => eb.fn.countAll().as('total'));
      return { ...found, items, ...(await count.executeTakeFirst()) };
    },
  );

  app.post(
    '/alerts/:id/acknowledge',
    { config, schema: { params: idParams, body: acknowledgeBody, response: { 200: alert } } },
    ({ user, params, body }) =>
      app.write((trx) => acknowledge(trx, user, params.id, body?.raisedAt)),
  );
}
