import { change, listQuery, oneQuery } from './queries';

export const alertsQuery = (patientId) => listQuery('/alerts', { patientId });
export const openAlertsQuery = (limit, patientId) =>
  oneQuery('/alerts', { state: 'open', limit, patientId });
export const unseenAlertsQuery = () => oneQuery('/alerts', { unseen: true });

// `raisedAt` lets the server refuse if the value changed after it was shown.
export const acknowledgeAlert = ({ id, raisedAt, withEarlierHistory }) =>
  change('post', `/alerts/${id}/acknowledge`, { raisedAt, withEarlierHistory }, ['patients']);

export async function sendTestMessage() {
  const { sent } = await change('post', '/alerts/test-message', {}, ['me']);
  if (!sent) throw new Error('The test could not be delivered either.');
}
