import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { formatDate } from '../../../services/dates';
import { editMedication, stopMedication } from '../../../services/medications';
import { askNotificationPermission } from '../../../services/notificationPermission';
import { useUser } from '../../../services/session';
import { PermissionNotice } from '../../notifications/components/PermissionNotice';
import { useMayEdit } from '../hooks/useMedication';
import { LabelLookUp } from './LabelLookUp';
import { MedicationSummary } from './MedicationSummary';

function ReminderSwitch({ medication }) {
  const { reminderOn } = medication;
  async function flip() {
    await editMedication(medication, { reminderOn: !reminderOn });
    if (!reminderOn) askNotificationPermission();
  }
  return (
    <>
      {reminderOn && <PermissionNotice />}
      <ActionButton
        variant="outlined"
        icon={reminderOn ? 'alarm-off' : 'alarm-on'}
        label={reminderOn ? 'Turn reminder off' : 'Turn reminder on'}
        action={flip}
      />
    </>
  );
}

function Actions({ medication, isDoctor }) {
  const go = useGo();
  const { id, name, patientId } = medication;
  if (!useMayEdit(medication)) {
    return isDoctor ? (
      <Button
        label="Replace with an order"
        onPress={() => go.to('MedicationForm', { replacesId: id, patientId })}
      />
    ) : (
      <Text variant="muted">Only your doctor can change this order.</Text>
    );
  }
  const message = isDoctor
    ? 'The patient will be told, and its reminders will end.'
    : 'Its reminders will end. Ask your doctor before you stop taking a medicine.';
  return (
    <>
      <Button icon="edit" label="Edit" onPress={() => go.to('MedicationForm', { id })} />
      <ActionButton
        variant="danger"
        label="Stop this medicine"
        ask={{ title: `Stop ${name}?`, message, danger: true }}
        action={() => stopMedication(medication)}
      />
    </>
  );
}

export function MedicationDetails({ medication }) {
  const { name, genericName, startDate, active, times } = medication;
  const isDoctor = useUser().role === 'doctor';
  return (
    <Card>
      <MedicationSummary medication={medication} />
      {Boolean(genericName) && <Text>{`Generic name: ${genericName}`}</Text>}
      <Text>{`First day: ${formatDate(startDate)}`}</Text>
      <LabelLookUp name={genericName ?? name} />
      {active && !isDoctor && times.length > 0 && <ReminderSwitch medication={medication} />}
      {active && <Actions medication={medication} isDoctor={isDoctor} />}
    </Card>
  );
}
