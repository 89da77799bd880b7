import { doseKey } from '../../domain/doses.js';
import { enqueue } from './outbox';
import { change, listQuery, oneQuery } from './queries';

// The server's limit on a page is above its limits on both lists, so one page holds each whole.
const WHOLE = { limit: 1000 };

export const currentMedicationsQuery = (patientId) =>
  listQuery('/medications', { ...WHOLE, active: true, patientId });
export const pastMedicationsQuery = (patientId) =>
  listQuery('/medications', { active: false, patientId });
export const medicationQuery = (id) => oneQuery(`/medications/${id}`);
export const medicationChangesQuery = (id) => listQuery(`/medications/${id}/changes`);
export const drugLabelQuery = (name) => oneQuery('/drug-labels', { name });
export const doseLogsQuery = () => oneQuery('/doses', WHOLE);

export const addMedication = (medication) => change('post', '/medications', medication);
export const editMedication = ({ id, version }, changes) =>
  change('patch', `/medications/${id}`, { ...changes, version });
export const stopMedication = ({ id, version }) =>
  change('post', `/medications/${id}/stop`, { version });

function queueDose({ medicationId, date, slot }, method, data, replaces) {
  const meta = { medicationId, date, slot };
  return enqueue({ lane: 'doses', method, url: `/doses/${doseKey(meta)}`, data, meta, replaces });
}

export const logDose = (dose, state, replaces) =>
  queueDose(dose, 'put', { state, loggedAt: new Date().toISOString() }, replaces);
export const unlogDose = (log) => queueDose(log, 'delete');
