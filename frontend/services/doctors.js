import { change, listQuery, oneQuery } from './queries';

const APPLICATIONS = '/adviser-applications';
const BINDING_READS = ['me', 'doctors', 'patients', 'alerts'];

export const doctorsQuery = (params) => listQuery('/doctors', params);
export const doctorQuery = (id) => oneQuery(`/doctors/${id}`);
export const setFollowing = (id, following) =>
  change(following ? 'put' : 'delete', `/doctors/${id}/follow`, undefined, ['schedule']);

export const latestApplicationQuery = () => oneQuery(APPLICATIONS, { limit: 1 });
export const pendingApplicationsQuery = (limit) =>
  listQuery(APPLICATIONS, { state: 'pending', limit });
export const applyToDoctor = (body) => change('post', APPLICATIONS, body, BINDING_READS);

// `action` is accept, decline, withdraw or end.
export const actOnApplication = (id, action) =>
  change('post', `${APPLICATIONS}/${id}/${action}`, undefined, BINDING_READS);
