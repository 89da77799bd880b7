import { change, itemsOf, listQuery, oneQuery, queryClient } from './queries';

const PAGE_SIZE = 20;

export const feedQuery = (filters) => listQuery('/content', { limit: PAGE_SIZE, ...filters });
export const itemQuery = (id) => oneQuery(`/content/${id}`);
export const unreadQuery = () => oneQuery('/content/unread');

const cardsIn = (data) => (data?.pages ? itemsOf(data) : [data, ...(data?.lessons ?? [])]);

// The newest card of a ready video among the lists and courses that have been read.
export function knownVideoCard(id) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['content'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => cardsIn(state.data))
    .find((card) => card?.id === id && card.video?.state === 'ready');
}

export const setSaved = (id, saved) => change(saved ? 'put' : 'delete', `/content/${id}/saved`, {});
