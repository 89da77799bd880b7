import { change, listQuery } from './queries';

// With no doctor named, a patient gets the doctors they follow and a doctor their own.
export const scheduleQuery = (doctorId) => listQuery('/schedule', { doctorId });

export const addSession = (session) => change('post', '/schedule', session);
export const editSession = (id, changes) => change('patch', `/schedule/${id}`, changes);
export const cancelSession = (id) => change('post', `/schedule/${id}/cancel`);
