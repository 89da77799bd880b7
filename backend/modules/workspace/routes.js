import { notFound } from '../../http/errors.js';
import { idParams } from '../../http/schemas.js';
import { openApplicationsOf } from '../doctors/queries.js';
import { resolvePatientId } from '../doctors/recordAccess.js';
import { findPatientOf, listPatients } from './queries.js';
import { patientDetail, patientPage, patientsQuery } from './schemas.js';

const config = { roles: ['doctor'] };

export default async function workspace(app) {
  app.get(
    '/patients',
    { config, schema: { querystring: patientsQuery, response: { 200: patientPage } } },
    ({ user, query }) => listPatients(app.db, user, query),
  );

  app.get(
    '/patients/:id',
    { config, schema: { params: idParams, response: { 200: patientDetail } } },
    async ({ user, params }) => {
      const patientId = await resolvePatientId(app.db, user, params.id);
      const patient = await findPatientOf(app.db, user, patientId);
      const [binding] = await openApplicationsOf(app.db, patientId);
      if (!patient || binding?.doctorId !== user.id) throw notFound();
      return { ...patient, applicationId: binding.id, boundAt: binding.decidedAt };
    },
  );
}
