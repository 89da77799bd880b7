import { done, idParams } from '../../http/schemas.js';
import { resolvePatientId } from '../doctors/recordAccess.js';
import { latestReadings, listReadings, readTrend } from './queries.js';
import * as schemas from './schemas.js';
import { deleteReading, editReading, readingCreator } from './writes.js';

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

  const createReading = readingCreator(app);
  const byPatient = (schema) => ({ config: { roles: ['patient'] }, schema });

  app.post(
    '/vitals',
    byPatient({
      body: schemas.newReading,
      response: { 200: schemas.repeatedReading, 201: schemas.reading },
    }),
    async ({ user, body }, reply) => {
      const { created, row } = await createReading(user, body);
      return reply.code(created ? 201 : 200).send(row.deletedAt ? { ...row, deleted: true } : row);
    },
  );

  app.patch(
    '/vitals/:id',
    byPatient({
      params: idParams,
      body: schemas.readingChanges,
      response: { 200: schemas.reading },
    }),
    ({ user, params, body }) => editReading(app, user, params.id, body),
  );

  app.delete(
    '/vitals/:id',
    byPatient({ params: idParams, response: { 200: done } }),
    async ({ user, params }) => {
      await deleteReading(app, user, params.id);
      return {};
    },
  );
}
