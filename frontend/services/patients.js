import { listQuery, oneQuery } from './queries';

export const patientsQuery = (q) => listQuery('/patients', { q });
export const patientQuery = (id) => oneQuery(`/patients/${id}`);
