import { change, itemsOf, listQuery, oneQuery, queryClient } from './queries';

// A page covers well over a year of monthly panels, and is small enough to keep on the device.
export const labReportsQuery = (patientId) => listQuery('/labs', { patientId, limit: 20 });
export const labTestsQuery = (patientId) => listQuery('/labs/tests', { patientId, limit: 200 });
export const labResultsQuery = (test, patientId) => listQuery('/labs/results', { test, patientId });
export const labSeriesQuery = (test, patientId) => oneQuery('/labs/series', { test, patientId });

/** Starts from the patient's own list, so that any report in it opens offline. */
export const labReportQuery = (id) => ({
  ...oneQuery(`/labs/${id}`),
  initialData: () =>
    itemsOf(queryClient.getQueryData(labReportsQuery().queryKey)).find((each) => each.id === id),
});

async function write(method, url, report) {
  const saved = await change(method, url, report, ['alerts']);
  queryClient.setQueryData(labReportQuery(saved.id).queryKey, saved);
  return saved;
}

export const addLabReport = (report) => write('post', '/labs', report);
export const editLabReport = (id, report) => write('patch', `/labs/${id}`, report);
export const deleteLabReport = (id) => change('delete', `/labs/${id}`, undefined, ['alerts']);
