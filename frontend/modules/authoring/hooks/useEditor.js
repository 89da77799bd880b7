import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { validateForPublishing } from '../../../../domain/content.js';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import {
  deleteContent,
  fetchContent,
  publishContent,
  unpublishContent,
} from '../../../services/authoring';
import { keptDraft } from '../../../services/keptDrafts';
import { createDraftSaver } from '../draftSaver';
import { fieldsOf } from '../draftValues';

// The server's copy and this device's. `kind` is given for a new item, which is on neither yet.
export const draftQuery = ({ id, kind }, editorKey) => ({
  // Per editor, so that one never starts from what an earlier one loaded.
  queryKey: ['draft', editorKey],
  gcTime: 0,
  networkMode: 'always',
  // 'always' turns this off, which would leave an editor opened offline on its error.
  refetchOnReconnect: true,
  async queryFn() {
    const kept = await keptDraft(id).read();
    const item = await fetchContent(id).catch((error) => {
      if (kept)
        return error.retryable && kept.publishedAt ? { publishedAt: kept.publishedAt } : null;
      if (kind) return null;
      throw error;
    });
    return { id, kind: item?.kind ?? kept?.kind ?? kind, item, kept };
  },
});

export function useEditor(draft) {
  const go = useGo();
  const navigation = useNavigation();
  const [saver] = useState(() => createDraftSaver(draft));
  // Each key sets the same status again, which must not redraw every field.
  const status = useStore(
    saver.store,
    useShallow((state) => state),
  );
  const setItem = (item) => saver.store.setState({ item });

  const form = useSaveForm({
    defaultValues: saver.initialValues,
    validate: (values) => validateForPublishing({ ...fieldsOf(values), kind: saver.kind }),
    async save() {
      const { forkedFrom } = saver.store.getState();
      await saver.save();
      const now = saver.store.getState();
      // A refused save must not turn into a second published copy.
      if (now.forkedFrom !== forkedFrom) return false;
      setItem(await publishContent(now.id));
      return true;
    },
    onSaved: (published) => published && go.backTo('Publish'),
  });

  const { subscribe } = form;
  useEffect(() => {
    saver.saveLater();
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => saver.edit({ ...values }),
    });
    return () => {
      unsubscribe();
      saver.close();
    };
  }, [saver, subscribe]);

  // So that a reload opens the draft that is now being edited.
  useEffect(() => navigation.setParams({ id: status.id }), [navigation, status.id]);

  async function leaveWithout(finish) {
    await saver.discard();
    await finish?.();
    go.backTo('Publish');
  }

  return {
    ...status,
    form,
    kind: saver.kind,
    setItem,
    saveNow: saver.save,
    unpublish: async () => {
      setItem(await unpublishContent(status.id));
      saver.saveLater();
    },
    discardChanges: () => leaveWithout(),
    remove: () => leaveWithout(() => saver.store.getState().item && deleteContent(status.id)),
  };
}
