import { validateRejection } from '../../../../domain/accounts.js';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { decideVerification } from '../../../services/verifications';

const CONSEQUENCES = {
  pending:
    'They can correct their details and ask again. If they already supervise patients, that ends and the patients are told.',
  verified:
    'This doctor will lose any patients they supervise, and stop getting their alerts. The patients will be told.',
};

export function RejectionDialog({ doctor, label, onClose }) {
  const form = useSaveForm({
    defaultValues: { reason: '' },
    validate: validateRejection,
    save: ({ reason }) => decideVerification(doctor, 'rejected', reason),
    onSaved: onClose,
  });
  return (
    <Dialog title={doctor.displayName} onClose={onClose}>
      <Text>{CONSEQUENCES[doctor.verifyState]}</Text>
      <TextField
        form={form}
        name="reason"
        label="Reason (optional)"
        hint="The doctor will see this."
        multiline
      />
      <SubmitButton form={form} variant="danger" label={label} quiet />
      <Button variant="outlined" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
