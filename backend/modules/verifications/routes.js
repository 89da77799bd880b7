import { sql } from 'kysely';
import { z } from 'zod';
import { validateRejection, withNewDetails } from '../../../domain/accounts.js';
import { containsWords, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid, conflict, notFound } from '../../http/errors.js';
import { attachment, idParams, listQuery, page, text } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { NO_NEW_DETAILS, storeDoctorDetails } from '../accounts/doctorDetails.js';
import { moderatorIds } from '../accounts/queries.js';
import { doctorProfile, doctorSummary } from '../accounts/schemas.js';
import { BINDING_READS } from '../doctors/bindings.js';
import { doctorsWithProfiles } from '../doctors/queries.js';
import { attachmentsOf } from '../files/attachments.js';
import { notify } from '../notifications/notify.js';

const config = { roles: ['moderator'] };
const candidate = doctorSummary.extend({
  ...doctorProfile.shape,
  submittedAt: z.string(),
  attachments: z.array(attachment),
});
const queueQuery = listQuery.extend({
  state: z.enum(['pending', 'verified', 'rejected', 'unreachable']).default('pending'),
  q: text(100).optional(),
});
const decisionBody = z.object({
  state: z.enum(['verified', 'rejected']),
  reason: text(10_000).nullish(),
  submittedAt: text(40).optional(),
  // By default, the new details where a verified doctor has sent some.
  about: z.enum(['doctor', 'newDetails']).optional(),
});

const QUEUES = {
  // Written out, so that it matches its index.
  pending: sql`("verifyState" = 'pending' or "newDisplayName" is not null)`,
  verified: (eb) => eb('verifyState', '=', 'verified'),
  rejected: (eb) => eb('verifyState', '=', 'rejected'),
  unreachable: (eb) => eb('verifyState', '=', 'verified').and('unreachableSince', 'is not', null),
};

const OUTCOMES = {
  doctor: {
    verified: { title: 'You are verified', body: 'Patients can now find you and apply to you.' },
    rejected: { title: 'We could not verify you', body: 'Check your details and send them again.' },
  },
  newDetails: {
    verified: { title: 'Your new details are approved', body: 'Patients now see them.' },
    rejected: {
      title: 'Your new details were not approved',
      body: 'You stay verified under your earlier ones.',
    },
  },
};

const candidates = (db) =>
  doctorsWithProfiles(db)
    .select(['licenseFileKey', 'verifyState', 'verifyReason', 'submittedAt', 'unreachableSince'])
    .select(Object.keys(NO_NEW_DETAILS));

async function withLicences(db, rows) {
  const licences = await attachmentsOf(
    db,
    'licence',
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, attachments: licences.get(row.id) }));
}

async function decide(app, trx, doctorId, { state, reason, submittedAt, about: asked }) {
  await lock(trx, doctorId);
  const doctor = await candidates(trx).where('users.id', '=', doctorId).executeTakeFirst();
  if (!doctor) throw notFound('We could not find this doctor.');
  if (submittedAt && submittedAt !== doctor.submittedAt) {
    throw conflict('This doctor has just changed their details. Please look at them again.');
  }
  const about = asked ?? (doctor.newDisplayName ? 'newDetails' : 'doctor');
  const isRepeat = about === 'doctor' ? doctor.verifyState === state : !doctor.newDisplayName;
  if (isRepeat) return doctor;

  const decided = {
    ...(state === 'verified' ? withNewDetails(doctor) : doctor),
    ...NO_NEW_DETAILS,
    verifyState: about === 'doctor' ? state : doctor.verifyState,
    verifyReason: (state === 'rejected' && reason) || null,
  };
  await storeDoctorDetails(trx, decided);
  if (decided.verifyState === 'rejected') await app.bindings.endAll(trx, doctorId);
  await notify(trx, [doctorId], {
    kind: 'verification',
    title: OUTCOMES[about][state].title,
    body: decided.verifyReason ?? OUTCOMES[about][state].body,
    link: '/me',
    refresh: BINDING_READS,
  });
  publish(trx, await moderatorIds(trx, app.settings), { type: 'changed', refresh: ['moderation'] });
  return decided;
}

export default async function verifications(app) {
  app.get(
    '/moderation/doctors',
    { config, schema: { querystring: queueQuery, response: { 200: page(candidate) } } },
    async ({ query }) => {
      const queue = candidates(app.db)
        .select('userId')
        .where(QUEUES[query.state])
        .$if(Boolean(query.q), (all) => all.where(containsWords('searchText', query.q)));
      // Whoever has waited longest comes first.
      const direction = query.state === 'pending' ? 'asc' : 'desc';
      const found = await paginate(queue, query, ['submittedAt', 'userId'], direction);
      return { ...found, items: await withLicences(app.db, found.items) };
    },
  );

  app.post(
    '/moderation/doctors/:id/verification',
    { config, schema: { params: idParams, body: decisionBody, response: { 200: candidate } } },
    async ({ params, body }) => {
      assertValid(validateRejection(body));
      const doctor = await app.write((trx) => decide(app, trx, params.id, body));
      return (await withLicences(app.db, [doctor]))[0];
    },
  );
}
