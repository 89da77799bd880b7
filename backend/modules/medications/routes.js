import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../domain/calendar.js';
import { paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { conflict } from '../../http/errors.js';
import { idParams, listQuery, page } from '../../http/schemas.js';
import { resolvePatientId } from '../doctors/recordAccess.js';
import { addMedication, editMedication, stopMedication } from './changes.js';
import { checkDoses } from './doseChecks.js';
import { doseRoutes } from './doseRoutes.js';
import { lookUpLabels } from './labels/lookUp.js';
import {
  findMedicationRow,
  fromRow,
  medicationsOf,
  openMedication,
  patientWithClock,
} from './queries.js';
import * as schemas from './schemas.js';

const { medication } = schemas;
const route = (schema, reply = medication) => ({
  config: { roles: ['patient', 'doctor'] },
  schema: { response: { 200: reply }, ...schema },
});

export default async function medications(app) {
  await app.register(doseRoutes);
  app.jobs.every('dose checks', MINUTE_MS, ({ signal }) => checkDoses(app, Date.now(), signal));

  app.get(
    '/medications',
    route({ querystring: schemas.medicationsQuery }, page(medication)),
    async ({ user, query }) => {
      const patientId = await resolvePatientId(app.db, user, query.patientId);
      const patient = await patientWithClock(app.db, patientId);
      const rows = medicationsOf(app.db, patient, query.active);
      const found = await paginate(rows, query, ['listedUntil', 'id']);
      return { ...found, items: found.items.map((row) => fromRow(row, patient.today)) };
    },
  );

  app.get(
    '/medications/:id',
    route({ params: idParams }),
    async ({ user, params }) => (await openMedication(app.db, user, params.id)).medication,
  );

  app.post(
    '/medications',
    route({ body: schemas.newMedication, response: { 200: medication, 201: medication } }),
    async ({ user, body }, reply) => {
      const id = body.id ?? randomUUID();
      const [status, saved] = await app.write(async (trx) => {
        await lock(trx, body.patientId ?? user.id);
        const patientId = await resolvePatientId(trx, user, body.patientId);
        const patient = await patientWithClock(trx, patientId);
        const stored = await findMedicationRow(trx, id);
        if (!stored) return [201, await addMedication({ trx, user, patient }, { ...body, id })];
        if (stored.patientId !== patientId) throw conflict('This id is already in use.');
        return [200, fromRow(stored, patient.today)];
      });
      return reply.code(status).send(saved);
    },
  );

  const altering =
    (alter) =>
    ({ user, params, body }) =>
      app.write(async (trx) => {
        await lock(trx, (await openMedication(trx, user, params.id)).patient.id);
        // Read again: another edit, or the end of the binding, may have held the lock.
        const { patient, medication: before } = await openMedication(trx, user, params.id);
        return alter({ trx, user, patient }, before, body);
      });

  app.patch(
    '/medications/:id',
    route({ params: idParams, body: schemas.medicationEdit }),
    altering(editMedication),
  );
  app.post(
    '/medications/:id/stop',
    route({ params: idParams, body: schemas.versionBody }),
    altering(stopMedication),
  );

  app.get(
    '/medications/:id/changes',
    route({ params: idParams, querystring: listQuery }, page(schemas.medicationChange)),
    async ({ user, params, query }) => {
      const { patient } = await openMedication(app.db, user, params.id);
      const changes = app.db
        .selectFrom('medicationChanges')
        .innerJoin('users', 'users.id', 'changedBy')
        .selectAll('medicationChanges')
        .select('displayName as changedByName')
        .where('medicationId', '=', params.id);
      const found = await paginate(changes, query, ['version']);
      const items = found.items.map((row) => ({
        ...row,
        before: JSON.parse(row.before),
        after: JSON.parse(row.after),
        byDoctor: row.changedBy !== patient.id,
      }));
      return { ...found, items };
    },
  );

  app.get(
    '/drug-labels',
    route({ querystring: schemas.labelQuery }, schemas.labelReply),
    async ({ query }) => lookUpLabels(query.name),
  );
}
