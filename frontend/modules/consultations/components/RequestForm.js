import { validateConsultation } from '../../../../domain/consultations.js';
import { Card } from '../../../components/Card';
import { AttachmentsField } from '../../../components/files/AttachmentsField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useDraftId } from '../../../hooks/useDraftId';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import { requestConsultation } from '../../../services/consultations';
import { LabReportsField } from './LabReportsField';

// `about` is { contentId, contentPosition } for a question about a Learn item. Children go first.
export function RequestForm({ doctors, doctorId = '', doctorHint, labReportId, about, children }) {
  const go = useGo();
  const form = useSaveForm({
    defaultValues: {
      doctorId,
      question: '',
      labReportIds: labReportId ? [labReportId] : [],
      attachments: [],
    },
    validate: validateConsultation,
    save: useDraftId((request) => requestConsultation({ ...request, ...about })),
    onSaved: ({ id }) => go.replace('Consultation', { id }),
  });
  useLeaveGuard(form.hasUnsaved);
  const options = doctors.map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <Card>
      {children}
      <ChoiceField form={form} name="doctorId" label="Doctor" hint={doctorHint} options={options} />
      <TextField
        form={form}
        name="question"
        label="Your question"
        hint="Only this doctor can read it."
        multiline
      />
      <LabReportsField form={form} name="labReportIds" cameFromId={labReportId} />
      <AttachmentsField form={form} name="attachments" label="Photos or PDFs (optional)" />
      <SubmitButton form={form} icon="send" label="Send to the doctor" />
    </Card>
  );
}
