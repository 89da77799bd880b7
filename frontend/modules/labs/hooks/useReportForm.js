import { useState } from 'react';
import { readLabReport } from '../../../../domain/labReport.js';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import { requireConnection } from '../../../services/connection';
import { today } from '../../../services/dates';
import { uploadAll } from '../../../services/files';
import { newId } from '../../../services/ids';
import { addLabReport, editLabReport } from '../../../services/labs';
import { questionAbout, valuesOf } from '../formValues';
import { newCriticalItem } from '../newAlert';

function read({ attachments, ...values }) {
  const attachmentKeys = attachments.map((file) => file.key ?? file.uri);
  return readLabReport({ ...values, attachmentKeys }, today());
}

export function useReportForm(stored) {
  const go = useGo();
  const [id] = useState(() => stored?.id ?? newId());
  // A live event may bring the saved report before the save's own reply does.
  const [opened] = useState(stored);
  const [question, setQuestion] = useState(null);
  const createOnce = useCreateOnce();

  async function save(values) {
    requireConnection('Saving a lab report');
    const report = { ...read(values).report, attachmentKeys: await uploadAll(values.attachments) };
    if (stored) return editLabReport(id, report);
    return createOnce(
      () => addLabReport({ ...report, id }),
      () => editLabReport(id, report),
    );
  }

  const form = useSaveForm({
    defaultValues: valuesOf(stored),
    validate: (values) => read(values).fields,
    save,
    onSaved(report) {
      const critical = newCriticalItem(report, opened)?.id;
      go.backTo('LabReport', { id, saved: Date.now(), ...(critical && { critical }) });
    },
  });
  useLeaveGuard(form.hasUnsaved);

  function askThenSave() {
    const questions = form.getValues('items').map(questionAbout);
    const row = questions.findIndex(Boolean);
    setQuestion(row === -1 ? null : { ...questions[row], row });
    if (row === -1) form.submit();
  }

  function answer(changes) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(`items.${question.row}.${name}`, value, { shouldDirty: true });
    }
    askThenSave();
  }

  return {
    form: { ...form, submit: askThenSave },
    question: question && { ...question, onAnswer: answer, onClose: () => setQuestion(null) },
  };
}
