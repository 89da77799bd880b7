import { ActionButton } from '../../../components/ActionButton';
import { actOnApplication } from '../../../services/doctors';

// A patient's way out of a pending application or a binding.
export function LeaveButton({ application: { id, state, doctorName } }) {
  if (state === 'pending') {
    return (
      <ActionButton
        variant="outlined"
        label="Withdraw application"
        ask={{ title: `Withdraw your application to ${doctorName}?`, confirmLabel: 'Withdraw' }}
        action={() => actOnApplication(id, 'withdraw')}
      />
    );
  }
  return (
    <ActionButton
      variant="danger"
      icon="link-off"
      label="End supervision"
      ask={{
        title: `End supervision by ${doctorName}?`,
        message: 'They will no longer see your record or be told of your critical results.',
        danger: true,
      }}
      action={() => actOnApplication(id, 'end')}
    />
  );
}
