import { listQuery, oneQuery } from './queries';

// Each alert refetches the loaded pages one after another, so a long list must have few of them.
export const patientsQuery = (q) => listQuery('/patients', { q }, { limit: 500 });
export const patientQuery = (id) => oneQuery(`/patients/${id}`);
