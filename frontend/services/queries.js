import { QueryCache, QueryClient } from '@tanstack/react-query';
import { api } from './api';

export const isGone = (error) => [403, 404].includes(error?.status);

export const queryClient = new QueryClient({
  // What the server now refuses must not come back on show when a later read fails another way.
  queryCache: new QueryCache({
    onError: (error, query) => isGone(error) && query.setState({ data: undefined }),
  }),
  // Reads stay for the session so that they can be shown offline. A failure offers retry at once.
  defaultOptions: { queries: { gcTime: Infinity, retry: false } },
});

// A read is filed under its URL's first segment, which is how the server names what changed.
const resourceOf = (url) => url.split('/')[1];

export const oneQuery = (url, params = {}) => ({
  queryKey: [resourceOf(url), url, params],
  queryFn: () => api.get(url, { params }),
});

// `laterPages` are the params that differ after the first page.
export const listQuery = (url, params = {}, laterPages = {}) => ({
  queryKey: [resourceOf(url), url, params, 'pages'],
  queryFn: ({ pageParam }) =>
    api.get(url, { params: { ...params, ...(pageParam && laterPages), cursor: pageParam } }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

// Refetches the named resources, or all of them.
export async function refresh(resources) {
  const predicate = ({ queryKey }) => !resources || resources.includes(queryKey[0]);
  // A first load already under way may predate the change, and invalidating alone would keep it.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

// Resolves once every read of these resources that is on screen has come back since `refresh`.
export function whenRefetched(resources) {
  const cache = queryClient.getQueryCache();
  const isBehind = ({ queryKey, state }) =>
    resources.includes(queryKey[0]) && state.isInvalidated && !isGone(state.error);
  return new Promise((resolve) => {
    const unsubscribe = cache.subscribe(check);
    function check() {
      if (cache.findAll({ type: 'active', predicate: isBehind }).length > 0) return;
      unsubscribe();
      resolve();
    }
    check();
  });
}

export const resourcesOf = (url, others = []) => [resourceOf(url), ...others];

// A write. Its own resource is refetched afterwards, along with any in `alsoRefresh`.
export async function change(method, url, data, alsoRefresh) {
  const reply = await api.request({ method, url, data });
  refresh(resourcesOf(url, alsoRefresh));
  return reply;
}

export function forgetPatient(patientId) {
  queryClient.resetQueries({
    predicate: ({ queryKey, state }) => JSON.stringify([queryKey, state.data]).includes(patientId),
  });
}

export const forgetClosedScreens = () =>
  queryClient.removeQueries({ type: 'inactive', fetchStatus: 'idle' });

// Reads on one screen fail together, so one tap retries them all.
export const retryFailedReads = () =>
  queryClient.refetchQueries({
    type: 'active',
    predicate: ({ state }) => state.status === 'error',
  });
