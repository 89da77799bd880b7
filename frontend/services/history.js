import { enqueue } from './outbox';
import { listQuery } from './queries';

export const historyQuery = (patientId) => listQuery('/history', { patientId });

const queue = (id, request) => enqueue({ lane: 'history', meta: { id }, ...request });

export const addHistoryEvent = (event, replaces) =>
  queue(event.id, { method: 'post', url: '/history', data: event, replaces });
export const editHistoryEvent = ({ id, ...data }, replaces) =>
  queue(id, { method: 'patch', url: `/history/${id}`, data, replaces });
export const deleteHistoryEvent = (id) => queue(id, { method: 'delete', url: `/history/${id}` });
