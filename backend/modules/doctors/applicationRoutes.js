import { randomUUID } from 'node:crypto';
import { isUniqueViolation } from '../../database/failures.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { conflict, forbidden, notFound } from '../../http/errors.js';
import { idParams, page } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { lockPatient } from '../accounts/queries.js';
import { BINDING_READS, tellDoctor } from './bindings.js';
import {
  applicationsWithNames,
  findApplication,
  findVerifiedDoctor,
  OPEN_STATES,
} from './queries.js';
import { application, applicationBody, applicationsQuery } from './schemas.js';

const ACTIONS = {
  accept: { roles: ['doctor'], from: 'pending', to: 'accepted' },
  decline: { roles: ['doctor'], from: 'pending', to: 'declined' },
  withdraw: { roles: ['patient'], from: 'pending', to: 'withdrawn' },
  end: { roles: ['patient', 'doctor'], from: 'accepted', to: 'ended' },
};

async function apply(trx, user, { id = randomUUID(), doctorId, message }) {
  await lock(trx, doctorId);
  await lockPatient(trx, user.id);
  if (!(await findVerifiedDoctor(trx, doctorId))) throw notFound('We could not find this doctor.');
  const row = { id, patientId: user.id, doctorId, message: message ?? '', state: 'pending' };
  const values = { ...row, createdAt: nowIso() };
  const { created } = await insertOnce(trx, 'adviserApplications', values, 'patientId');
  if (created) {
    await tellDoctor(
      trx,
      row,
      'New application',
      `${user.displayName} asks you to supervise them.`,
    );
    publish(trx, [user.id], { type: 'changed', refresh: BINDING_READS });
  }
  return { created, saved: await findApplication(trx, id) };
}

async function act(app, trx, user, id, action) {
  const found = await findApplication(trx, id);
  if (![found?.patientId, found?.doctorId].includes(user.id)) throw notFound();
  await lock(trx, found.doctorId);
  await lock(trx, found.patientId);
  const current = await findApplication(trx, id);
  if (!current) throw notFound();
  // A repeat after a lost reply is not an error.
  if (current.state === ACTIONS[action].to) return current;
  if (current.state !== ACTIONS[action].from) {
    throw conflict(`That cannot be done, because this application is ${current.state}.`);
  }
  if (action === 'accept' && !(await findVerifiedDoctor(trx, user.id))) throw forbidden();
  await app.bindings[action](trx, current, user.id);
  return findApplication(trx, id);
}

export async function applicationRoutes(app) {
  app.get(
    '/adviser-applications',
    {
      config: { roles: ['patient', 'doctor'] },
      schema: { querystring: applicationsQuery, response: { 200: page(application) } },
    },
    ({ user, query }) => {
      const states = query.state === 'open' ? OPEN_STATES : [query.state];
      const mine = applicationsWithNames(app.db)
        .where(user.role === 'doctor' ? 'doctorId' : 'patientId', '=', user.id)
        .$if(Boolean(query.state), (all) => all.where('state', 'in', states))
        .$if(Boolean(query.patientId), (all) => all.where('patientId', '=', query.patientId));
      return paginate(mine, query, ['adviserApplications.createdAt', 'adviserApplications.id']);
    },
  );

  app.post(
    '/adviser-applications',
    {
      config: { roles: ['patient'] },
      schema: { body: applicationBody, response: { 200: application, 201: application } },
    },
    async ({ user, body }, reply) => {
      const { created, saved } = await app
        .write((trx) => apply(trx, user, body))
        .catch((error) => {
          if (!isUniqueViolation(error)) throw error;
          throw conflict(
            'You already have a supervising doctor, or an application that is waiting.',
          );
        });
      return reply.code(created ? 201 : 200).send(saved);
    },
  );

  for (const [action, { roles }] of Object.entries(ACTIONS)) {
    app.post(
      `/adviser-applications/:id/${action}`,
      { config: { roles }, schema: { params: idParams, response: { 200: application } } },
      ({ user, params }) => app.write((trx) => act(app, trx, user, params.id, action)),
    );
  }
}
