import { rankOf } from '../../../domain/alerts.js';
import { paginate } from '../../database/queries.js';
import { advisedBy, resolvePatientId } from '../doctors/recordAccess.js';
import { presentAlert } from './schemas.js';

const HIGHEST_CALM_RANK = rankOf({ valueCorrected: true });

const nameOf = (eb, column) =>
  eb
    .selectFrom('users')
    .select('displayName')
    .whereRef('users.id', '=', column)
    .where('deletedAt', 'is', null);

/** Selects what the reply needs beside the row. */
export const described = (query) =>
  query
    .selectAll('alerts')
    .select((eb) => [
      nameOf(eb, 'patientId').as('patientName'),
      nameOf(eb, 'doctorAckBy').as('doctorName'),
      eb
        .selectFrom('doctorProfiles')
        .select('unreachableSince')
        .whereRef('userId', '=', 'adviserDoctorId')
        .as('unreachableSince'),
    ]);

// History that turned out not to be critical leaves nothing to tell.
const unseenByPatient = (eb) =>
  eb('patientAckAt', 'is', null).and(
    eb('history', '=', 0).or(eb.and({ valueCorrected: 0, sourceDeleted: 0 })),
  );

const unseenByDoctor = (eb) => eb('doctorAckAt', 'is', null).and('history', '=', 0);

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
    .$if(unseen === true, (some) => some.where(isDoctor ? unseenByDoctor : unseenByPatient));
}

const countsOf = (matching) =>
  matching
    .select(({ fn }) => [
      fn.countAll().as('total'),
      fn.countAll().filterWhere('rank', '<=', HIGHEST_CALM_RANK).as('calm'),
    ])
    .executeTakeFirst();

export async function listAlerts(db, user, query) {
  const matching = await matchingAlerts(db, user, query);
  // An emergency that the doctor has closed is still the first thing that the patient must read.
  const urgency = query.unseen ? 'rank' : 'priority';
  const keys = query.order === 'latest' ? ['raisedAt', urgency] : [urgency, 'raisedAt'];
  const found = await paginate(described(matching), query, [...keys, 'id']);
  // Only what waits is counted: the rest grows without end.
  const counts = (query.state === 'open' || query.unseen) && (await countsOf(matching));
  return { ...found, items: found.items.map(presentAlert), ...counts };
}
