import { z } from 'zod';
import { validateRejection } from '../../../domain/accounts.js';
import { containsWords, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid, conflict, notFound } from '../../http/errors.js';
import { attachment, idParams, listQuery, page, text } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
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
  state: z.enum(['pending', 'verified', 'rejected']).default('pending'),
  q: text(100).optional(),
});
const decisionBody = z.object({
  state: z.enum(['verified', 'rejected']),
  reason: text(10_000).nullish(),
  submittedAt: text(40).optional(),
});

const OUTCOMES = {
  verified: { title: 'You are verified', body: 'Patients can now find you and apply to you.' },
  rejected: { title: 'We could not verify you', body: 'Check your details and send them again.' },
};

const candidates = (db) =>
  doctorsWithProfiles(db).select(['licenseFileKey', 'verifyState', 'verifyReason', 'submittedAt']);

async function withLicences(db, rows) {
  const licences = await attachmentsOf(
    db,
    'licence',
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, attachments: licences.get(row.id) }));
}

async function decide(app, trx, doctorId, { state, reason, submittedAt }) {
  await lock(trx, doctorId);
  const doctor = await candidates(trx).where('users.id', '=', doctorId).executeTakeFirst();
  if (!doctor) throw notFound('We could not find this doctor.');
  if (submittedAt && submittedAt !== doctor.submittedAt) {
    throw conflict('This doctor has just changed their details. Please look at them again.');
  }
  if (doctor.verifyState === state) return doctor;

  const decision = { verifyState: state, verifyReason: (state === 'rejected' && reason) || null };
  await trx.updateTable('doctorProfiles').set(decision).where('userId', '=', doctorId).execute();
  if (state === 'verified') await app.bindings.resumeAll(trx, doctorId);
  else await app.bindings.endAll(trx, doctorId);
  await notify(trx, [doctorId], {
    kind: 'verification',
    title: OUTCOMES[state].title,
    body: decision.verifyReason ?? OUTCOMES[state].body,
    link: '/me',
    refresh: BINDING_READS,
  });
  publish(trx, await moderatorIds(trx, app.settings), { type: 'changed', refresh: ['moderation'] });
  return { ...doctor, ...decision };
}

export default async function verifications(app) {
  app.get(
    '/moderation/doctors',
    { config, schema: { querystring: queueQuery, response: { 200: page(candidate) } } },
    async ({ query }) => {
      const queue = candidates(app.db)
        .select('userId')
        .where('verifyState', '=', query.state)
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
