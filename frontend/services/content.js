import { requireConnection } from './connection';
import { change, listQuery, oneQuery } from './queries';

const PAGE_SIZE = 20;

export const feedQuery = (filters) => listQuery('/content', { limit: PAGE_SIZE, ...filters });
export const itemQuery = (id) => oneQuery(`/content/${id}`);
export const unreadQuery = () => oneQuery('/content/unread');

export function setSaved(id, saved) {
  requireConnection(saved ? 'Saving' : 'Removing');
  return change(saved ? 'put' : 'delete', `/content/${id}/saved`, {});
}
