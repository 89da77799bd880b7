import { change, listQuery, oneQuery } from './queries';

const PAGE_SIZE = 20;

export const feedQuery = (filters) => listQuery('/content', { limit: PAGE_SIZE, ...filters });
export const itemQuery = (id) => oneQuery(`/content/${id}`);
export const unreadQuery = () => oneQuery('/content/unread');

export const setSaved = (id, saved) => change(saved ? 'put' : 'delete', `/content/${id}/saved`, {});
