import { dehydrate, hydrate } from '@tanstack/react-query';
import { queryClient } from './queries';
import { useSession } from './session';
import { userStorage } from './userStorage';

// Android caps one entry near 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;
const SAVE_DELAY_MS = 500;

const worthKeeping = ({ state, queryKey, meta }) =>
  state.data !== undefined && !queryKey[2]?.q && meta?.keep !== false;

function firstPageOnly(data) {
  return data.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

function newestThatFit() {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: worthKeeping,
    serializeData: firstPageOnly,
  });
  let room = MAX_CHARACTERS;
  return queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

// Keeps a patient's reads on the device for offline use. Returns the function that stops and wipes.
export function keepQueriesOnDevice() {
  const storage = userStorage('queries');
  const { token } = useSession.getState();
  const stillSignedIn = () => useSession.getState().token === token;
  // The cache is only a convenience: a failure to read or write it must not stop the app.
  const ignore = () => {};
  let timer = null;

  const restored = storage
    .read()
    .then((queries) => stillSignedIn() && hydrate(queryClient, { queries }))
    .catch(ignore);

  async function save() {
    await restored;
    timer = null;
    if (stillSignedIn()) storage.write(newestThatFit()).catch(ignore);
  }
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action }) => {
    if (type === 'updated' && ['success', 'error'].includes(action.type))
      timer ??= setTimeout(save, SAVE_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    if (!stillSignedIn()) storage.remove().catch(ignore);
  };
}
