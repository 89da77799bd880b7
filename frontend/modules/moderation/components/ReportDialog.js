import { useState } from 'react';
import { USUAL_REASONS, validateReport } from '../../../../domain/moderation.js';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { sendReport } from '../../../services/moderation';
import { refresh } from '../../../services/queries';

const CHOICES = USUAL_REASONS.map((label) => ({ value: label, label }));
const THANKS = {
  open: 'A moderator will check it. The author is not told who reported it.',
  resolved: 'You reported this before, and a moderator has checked it.',
};

const reasonOf = ({ usual, reason }) => [usual, reason.trim()].filter(Boolean).join(': ');

export function ReportDialog({ target, onClose }) {
  const [sent, setSent] = useState(null);
  const form = useSaveForm({
    defaultValues: { usual: '', reason: '' },
    validate: (values) => validateReport({ reason: reasonOf(values) }),
    save: (values) => sendReport({ ...target, reason: reasonOf(values) }),
    onSaved: setSent,
  });

  if (sent) {
    // Not sooner: if this report hid the post, the thanks would vanish with it.
    const finish = () => {
      onClose();
      refresh(['questions', 'content']);
    };
    return (
      <Dialog title="Thank you" onClose={finish}>
        <Text>{THANKS[sent.state]}</Text>
        <Button label="Done" onPress={finish} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Report this post" onClose={onClose}>
      <ChoiceField
        form={form}
        name="usual"
        label="What is wrong?"
        options={CHOICES}
        onChange={() => form.clearErrors()}
      />
      <TextField form={form} name="reason" label="Or say it in your own words" multiline />
      <SubmitButton form={form} label="Send report" quiet />
      <Button variant="outlined" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
