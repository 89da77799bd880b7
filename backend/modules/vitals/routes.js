import { done, idParams } from '../../http/schemas.js';
import { lockPatient } from '../accounts/queries.js';
import { resolvePatientId } from '../doctors/recordAccess.js';
import { latestReadings, listReadings, readTrend } from './queries.js';
import * as schemas from './schemas.js';
import { createReading, deleteReading, editReading, putReading } from './writes.js';

export default async function vitals(app) {
  function serveRead(url, querystring, shape, read) {
    const schema = { querystring, response: { 200: shape } };
    app.get(url, { config: { roles: ['patient', 'doctor'] }, schema }, async ({ user, query }) =>
      read(app.db, await resolvePatientId(app.db, user, query.patientId), query),
    );
  }
  serveRead('/vitals', schemas.readingsQuery, schemas.readingsPage, listReadings);
  serveRead('/vitals/latest', schemas.patientQuery, schemas.readingsPage, latestReadings);
  serveRead('/vitals/trend', schemas.trendQuery, schemas.trend, readTrend);

  const byPatient = (schema) => ({ config: { roles: ['patient'] }, schema });
  const write = (user, work, ...details) =>
    app.write(async (trx) => work(trx, await lockPatient(trx, user.id), ...details));
  const response = { 200: schemas.repeatedReading, 201: schemas.reading };
  const sendSaved = (reply, { created, row }) =>
    reply.code(created ? 201 : 200).send(row.deletedAt ? { ...row, deleted: true } : row);

  app.post(
    '/vitals',
    byPatient({ body: schemas.newReading, response }),
    async ({ user, body }, reply) => sendSaved(reply, await write(user, createReading, body)),
  );

  app.put(
    '/vitals/:id',
    byPatient({ params: idParams, body: schemas.wholeReading, response }),
    async ({ user, params, body }, reply) =>
      sendSaved(reply, await write(user, putReading, params.id, body)),
  );

  app.patch(
    '/vitals/:id',
    byPatient({
      params: idParams,
      body: schemas.readingChanges,
      response: { 200: schemas.reading },
    }),
    async ({ user, params, body }) => (await write(user, editReading, params.id, body)).row,
  );

  app.delete(
    '/vitals/:id',
    byPatient({ params: idParams, response: { 200: done } }),
    async ({ user, params }) => {
      await write(user, deleteReading, params.id);
      return {};
    },
  );
}
