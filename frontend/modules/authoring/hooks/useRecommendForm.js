import { useState } from 'react';
import { validateRecommendation } from '../../../../domain/content.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { recommendContent } from '../../../services/authoring';

export function useRecommendForm({ contentId = '', patientId } = {}) {
  const [sentTo, setSentTo] = useState(0);
  const form = useSaveForm({
    defaultValues: { contentId, patientIds: patientId ? [patientId] : [], note: '' },
    validate: (values) => ({
      ...validateRecommendation(values),
      ...(!values.contentId && { contentId: 'Choose what to recommend.' }),
    }),
    save: ({ contentId: id, ...recommendation }) => recommendContent(id, recommendation),
    onSaved: (_reply, { patientIds }) => setSentTo(patientIds.length),
  });
  useLeaveGuard(form.hasUnsaved);
  return { form, sentTo };
}
