import { useState } from 'react';
import { validateMessage } from '../../../../domain/consultations.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { AttachmentsField } from '../../../components/files/AttachmentsField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { useDraftId } from '../../../hooks/useDraftId';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { sendMessage } from '../../../services/consultations';

function whyEnded({ state, doctorAvailable }) {
  if (!doctorAvailable) return 'This doctor cannot get messages just now. Please consult another.';
  return state === 'closed' ? 'This consultation is closed. It takes no more messages.' : null;
}

export function Composer({ consultation }) {
  const [addingFiles, setAddingFiles] = useState(false);
  const form = useSaveForm({
    defaultValues: { body: '', attachments: [] },
    validate: ({ body, attachments }) => validateMessage({ body, attachmentKeys: attachments }),
    save: useDraftId((message) => sendMessage({ ...message, consultationId: consultation.id })),
    onSaved() {
      form.reset();
      setAddingFiles(false);
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(() => isDirty);

  // Words typed before the other side closed the thread stay, so that they can be copied.
  const ended = whyEnded(consultation);
  const notice = ended && <Notice icon="lock-outline" message={ended} />;
  if (ended && !isDirty) return notice;
  return (
    <Card>
      <TextField form={form} name="body" label="Your message" multiline readOnly={isSubmitting} />
      {addingFiles ? (
        <AttachmentsField form={form} name="attachments" label="Photos or PDFs" />
      ) : (
        <Button
          variant="text"
          icon="attach-file"
          label="Add a photo or PDF"
          onPress={() => setAddingFiles(true)}
        />
      )}
      {notice || <SubmitButton form={form} icon="send" label="Send" quiet />}
    </Card>
  );
}
