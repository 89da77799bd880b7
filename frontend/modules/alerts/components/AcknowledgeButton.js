import { ActionButton } from '../../../components/ActionButton';
import { acknowledgeAlert } from '../../../services/alerts';
import { useUser } from '../../../services/session';

export function AcknowledgeButton({ alert }) {
  const isDoctor = useUser().role === 'doctor';
  if (alert.onPhone || (isDoctor ? alert.doctorAckAt : alert.patientAckAt)) return null;
  return (
    <ActionButton
      key={alert.id}
      subject={`${alert.raisedAt} ${alert.valueText}`}
      variant="outlined"
      icon="check"
      label={isDoctor ? 'Acknowledge' : 'I have read this'}
      outcome={{ icon: 'done-all', label: isDoctor ? 'Acknowledged' : 'Marked as read' }}
      action={() => acknowledgeAlert(alert)}
    />
  );
}
