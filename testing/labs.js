import { labTest } from '../domain/labCatalog.js';

export const dateDaysAgo = (days) =>
  new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

/** A catalog item for `POST /labs`, in the default unit unless `extra` names another. */
export const labItem = (code, value, extra) => ({
  code,
  value,
  unit: labTest(code).defaultUnit,
  ...extra,
});

export const addReport = (patient, daysAgo, items, extra) =>
  patient.must.post('/labs', { date: dateDaysAgo(daysAgo), items, ...extra });
