import { validateRejection } from '../../../../domain/accounts.js';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useDecision } from '../../../components/taps/useDecision';
import { Text } from '../../../components/Text';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { decideVerification } from '../../../services/verifications';

const CONSEQUENCES = {
  newDetails: 'They stay verified under their earlier details, and keep their patients.',
  pending: 'They can correct their details and ask again.',
  verified:
    'This doctor will lose any patients they supervise, and stop getting their alerts. The patients will be told.',
};
const OUTCOMES = {
  doctor: { icon: 'gpp-bad', label: 'Rejected' },
  newDetails: { icon: 'block', label: 'New details rejected' },
};

export function RejectionDialog({ doctor, about, label, onClose }) {
  const decide = useDecision();
  const form = useSaveForm({
    defaultValues: { reason: '' },
    validate: validateRejection,
    save: ({ reason }) =>
      decide(OUTCOMES[about], () =>
        decideVerification(doctor, { state: 'rejected', about, reason }),
      ),
    onSaved: onClose,
  });
  return (
    <Dialog title={doctor.displayName} onClose={onClose}>
      <Text>{CONSEQUENCES[about] ?? CONSEQUENCES[doctor.verifyState]}</Text>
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
