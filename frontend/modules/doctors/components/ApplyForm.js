import { useState } from 'react';
import { APPLICATION_MESSAGE_LIMIT } from '../../../../domain/accounts';
import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { applyToDoctor } from '../../../services/doctors';
import { newId } from '../../../services/ids';

export function ApplyForm({ doctor }) {
  const [id] = useState(newId);
  const [writing, setWriting] = useState(false);
  const form = useSaveForm({
    defaultValues: { message: '' },
    save: ({ message }) => applyToDoctor({ id, doctorId: doctor.id, message }),
  });
  useLeaveGuard(form.hasUnsaved);

  if (!writing) {
    return (
      <Button icon="person-add" label="Apply for supervision" onPress={() => setWriting(true)} />
    );
  }
  return (
    <>
      <Text>
        {`If ${doctor.displayName} accepts, they will see your health record and be told of your critical results. You can end this at any time.`}
      </Text>
      <TextField
        form={form}
        name="message"
        label="Message (optional)"
        hint="For example, when you last saw this doctor."
        multiline
        maxLength={APPLICATION_MESSAGE_LIMIT}
      />
      <SubmitButton form={form} icon="send" label="Send application" />
      <Button variant="text" label="Not now" onPress={() => setWriting(false)} />
    </>
  );
}
