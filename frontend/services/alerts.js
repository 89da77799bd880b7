import { change, listQuery, oneQuery } from './queries';

export const alertsQuery = (patientId) => listQuery('/alerts', { patientId });
export const openAlertsQuery = (limit, patientId) =>
  oneQuery('/alerts', { state: 'open', limit, patientId });
export const unseenAlertsQuery = () => oneQuery('/alerts', { unseen: true, order: 'latest' });

// `raisedAt` lets the server refuse if the value changed after it was shown.
export const acknowledgeAlert = ({ id, raisedAt }) =>
  change('post', `/alerts/${id}/acknowledge`, { raisedAt }, ['patients']);
