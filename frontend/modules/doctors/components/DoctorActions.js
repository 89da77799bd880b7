import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { setFollowing } from '../../../services/doctors';
import { ApplyForm } from './ApplyForm';
import { LeaveButton } from './LeaveButton';

function Supervision({ doctor }) {
  const { application } = doctor;
  if (doctor.canApply) return <ApplyForm doctor={doctor} />;
  const pending = application.state === 'pending';
  if (application.doctorId !== doctor.id) {
    const other = pending
      ? `You are waiting for ${application.doctorName} to answer.`
      : `${application.doctorName} supervises you.`;
    return <Text variant="muted">{`${other} You can have one supervising doctor at a time.`}</Text>;
  }
  return (
    <>
      {pending && (
        <Notice
          tone="advisory"
          icon="schedule"
          message="Your application is waiting for an answer."
        />
      )}
      <LeaveButton application={application} />
    </>
  );
}

export function DoctorActions({ doctor }) {
  const go = useGo();
  const { id, following } = doctor;
  return (
    <>
      {following && (
        <Button
          variant={doctor.canApply ? 'outlined' : 'filled'}
          icon="chat"
          label="Request a consultation"
          onPress={() => go.to('ConsultationRequest', { doctorId: id })}
        />
      )}
      <ActionButton
        variant="outlined"
        icon={following ? 'star' : 'star-border'}
        label={following ? 'Stop following' : 'Follow'}
        action={() => setFollowing(id, !following)}
      />
      <Supervision doctor={doctor} />
    </>
  );
}
