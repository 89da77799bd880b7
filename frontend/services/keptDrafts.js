import { currentUser } from './session';
import { keysStartingWith, userPrefix, userStorage } from './userStorage';

// An author's changes that the server has not taken yet, kept on this device.
export const keptDraft = (id) => userStorage(`draft:${id}`);

async function readAll() {
  const prefix = `${userPrefix(currentUser().id)}draft:`;
  const ids = (await keysStartingWith(prefix)).map((key) => key.slice(prefix.length));
  const drafts = await Promise.all(
    ids.map(async (id) => ({ id, ...(await keptDraft(id).read()) })),
  );
  return drafts.filter((draft) => draft.values);
}

export const keptDraftsQuery = () => ({
  queryKey: ['keptDrafts'],
  queryFn: readAll,
  networkMode: 'always',
  meta: { keep: false },
});
