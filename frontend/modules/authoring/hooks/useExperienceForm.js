import { useRef, useState } from 'react';
import { validateForPublishing } from '../../../../domain/content.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import {
  createDraft,
  deleteContent,
  editContent,
  publishContent,
} from '../../../services/authoring';
import { requireConnection } from '../../../services/connection';
import { newId } from '../../../services/ids';

export function useExperienceForm(story) {
  const go = useGo();
  // Made once, so that trying again after a lost reply posts one story.
  const [id] = useState(() => story?.id ?? newId());
  const form = useSaveForm({
    defaultValues: {
      title: story?.title ?? '',
      body: story?.body ?? '',
      topic: story?.topic ?? 'living',
    },
    validate: (values) => validateForPublishing({ ...values, kind: 'experience' }),
    async save(values) {
      requireConnection('Posting');
      const { version } = await createDraft(id, 'experience');
      await editContent(id, { ...values, version });
      await publishContent(id);
    },
    onSaved: () => (story ? go.back() : go.replace('Content', { id })),
  });
  const deleted = useRef(false);
  useLeaveGuard(() => !deleted.current && form.hasUnsaved());

  async function remove() {
    await deleteContent(id);
    deleted.current = true;
    go.backTo('Learn');
  }
  return { form, remove };
}
