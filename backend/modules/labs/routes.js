import { paginate } from '../../database/queries.js';
import { notFound } from '../../http/errors.js';
import { done, idParams, page } from '../../http/schemas.js';
import { findPatient } from '../accounts/queries.js';
import { maySeeRecord, resolvePatientId } from '../doctors/recordAccess.js';
import { describeReports, FILE_USE, findReport, loadLabReports } from './reports.js';
import { createReport, deleteReport, editReport } from './saving.js';
import * as schemas from './schemas.js';
import { listResults, listTests, loadSeries } from './trends.js';

const writers = { roles: ['patient'] };
const readers = { roles: ['patient', 'doctor'] };

export default async function labs(app) {
  const { db } = app;
  const { labReport } = schemas;

  async function maySeeReport(user, id) {
    const report = await findReport(db, id);
    return Boolean(report) && maySeeRecord(db, user, report.patientId);
  }
  app.media.allow(FILE_USE, maySeeReport);

  function readRecord(path, querystring, reply, load) {
    const schema = { querystring, response: { 200: reply } };
    app.get(path, { config: readers, schema }, async ({ user, query }) => {
      const patient = await findPatient(db, await resolvePatientId(db, user, query.patientId));
      return load(patient, query);
    });
  }

  readRecord('/labs', schemas.patientListQuery, page(labReport), async (patient, query) => {
    const reports = db.selectFrom('labReports').selectAll().where('patientId', '=', patient.id);
    const { items, nextCursor } = await paginate(reports, query, ['date', 'createdAt', 'id']);
    return { items: await describeReports(db, items), nextCursor };
  });
  readRecord('/labs/tests', schemas.patientListQuery, page(schemas.testSummary), (patient, query) =>
    listTests(db, patient, query),
  );
  readRecord('/labs/results', schemas.resultsQuery, page(schemas.result), (patient, query) =>
    listResults(db, patient, query),
  );
  readRecord('/labs/series', schemas.seriesQuery, schemas.series, (patient, query) =>
    loadSeries(db, patient, query.test),
  );

  app.get(
    '/labs/:id',
    { config: readers, schema: { params: idParams, response: { 200: labReport } } },
    async ({ user, params }) => {
      const [report] = await loadLabReports(db, [params.id]);
      if (!report || !(await maySeeRecord(db, user, report.patientId))) throw notFound();
      return report;
    },
  );

  app.post(
    '/labs',
    {
      config: writers,
      schema: { body: schemas.reportBody, response: { 200: labReport, 201: labReport } },
    },
    async ({ user, body }, reply) => {
      const { created, report } = await createReport(app, user, body);
      return reply.code(created ? 201 : 200).send(report);
    },
  );

  app.patch(
    '/labs/:id',
    {
      config: writers,
      schema: { params: idParams, body: schemas.reportChanges, response: { 200: labReport } },
    },
    ({ user, params, body }) => editReport(app, user, params.id, body),
  );

  app.delete(
    '/labs/:id',
    { config: writers, schema: { params: idParams, response: { 200: done } } },
    async ({ user, params }) => {
      await deleteReport(app, user, params.id);
      return {};
    },
  );
}
