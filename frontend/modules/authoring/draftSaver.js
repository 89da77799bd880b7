import { createStore } from 'zustand';
import { createDraft, editContent, fetchContent } from '../../services/authoring';
import { backoffDelay } from '../../services/backoff';
import { newId } from '../../services/ids';
import { keptDraft } from '../../services/keptDrafts';
import { refresh } from '../../services/queries';
import { useSession } from '../../services/session';
import { fieldsOf, sameValues, valuesOf } from './draftValues';

const PAUSE_MS = 1000;

// Writes every edit to the device at once, and a draft to the server when typing pauses.
// A published item goes only on save(), because patients would see each half-typed word.
export function createDraftSaver({ id, kind, item, kept }) {
  const store = createStore(() => ({
    id,
    item,
    unsaved: Boolean(kept),
    error: null,
    forkedFrom: null,
  }));
  const { token } = useSession.getState();
  let values = kept?.values ?? valuesOf(item);
  let version = kept ? kept.version : item?.version;
  // What was sent with no answer. It is sent again as it was, so that we can recognise it.
  let unanswered = kept?.unanswered;
  let turn = Promise.resolve();
  let failures = 0;
  let timer;

  const current = store.getState;
  const signedIn = () => useSession.getState().token === token;
  const keep = () =>
    keptDraft(current().id).write({
      kind,
      values,
      version,
      unanswered,
      publishedAt: current().item?.publishedAt,
    });

  // Someone else changed or deleted the item, so this text becomes a draft of its own.
  async function fork() {
    const forkedFrom = current().id;
    store.setState({ id: newId(), item: null, forkedFrom });
    version = undefined;
    await keep();
    await keptDraft(forkedFrom).remove();
  }

  async function sendUnanswered() {
    version ??= (await createDraft(current().id, kind)).version;
    // On a full device the server is the only place for the text.
    const notKept = await keep().then(
      () => null,
      (error) => error,
    );
    try {
      return await editContent(current().id, { ...fieldsOf(unanswered), version });
    } catch (error) {
      if (error.retryable) throw notKept ?? error;
      if (![404, 409].includes(error.status)) throw error;
      const theirs = error.status === 409 && (await fetchContent(current().id));
      if (theirs && sameValues(valuesOf(theirs), unanswered)) return theirs;
      await fork();
      return sendUnanswered();
    }
  }

  async function sendAll() {
    while (current().unsaved && signedIn()) {
      unanswered ??= values;
      const saved = await sendUnanswered();
      const unsaved = unanswered !== values;
      version = saved.version;
      unanswered = undefined;
      failures = 0;
      store.setState({ item: saved, unsaved, error: null });
      await (unsaved ? keep() : keptDraft(saved.id).remove());
    }
  }

  function save() {
    clearTimeout(timer);
    const sending = turn.then(sendAll);
    turn = sending
      .catch((error) => {
        store.setState({ error });
        if (error.retryable) saveLater(backoffDelay(++failures));
        else unanswered = undefined;
      })
      .then(() => refresh(['keptDrafts']));
    return sending;
  }

  function saveLater(delay = PAUSE_MS) {
    clearTimeout(timer);
    // save() has put the failure in the store, for the editor to show.
    if (!current().item?.publishedAt) timer = setTimeout(() => save().catch(() => {}), delay);
  }

  function edit(next) {
    if (sameValues(next, values)) return;
    values = next;
    store.setState({ unsaved: true });
    keep().catch((error) => store.setState({ error }));
    saveLater();
  }

  async function discard() {
    clearTimeout(timer);
    await turn;
    store.setState({ unsaved: false });
    await keptDraft(current().id).remove();
  }

  // Once the editor has closed, nothing may retry behind the back of the next one.
  function close() {
    const last = current().item?.publishedAt ? turn : save().catch(() => {});
    return last
      .then(() => turn)
      .then(() => {
        clearTimeout(timer);
        refresh(['keptDrafts']);
      });
  }

  return { store, kind, initialValues: values, edit, save, saveLater, discard, close };
}
