import { Screen } from '../components/Screen';
import { MedicationsCard } from '../modules/medications/components/MedicationsCard';
import { PastMedications } from '../modules/medications/components/PastMedications';
import { ReminderLimits } from '../modules/medications/components/ReminderNotices';
import { PermissionNotice } from '../modules/notifications/components/PermissionNotice';

export function MedicationsScreen({ route }) {
  const { patientId } = route.params ?? {};
  return (
    <Screen>
      {!patientId && <PermissionNotice />}
      <MedicationsCard main patientId={patientId} />
      {!patientId && <ReminderLimits />}
      <PastMedications patientId={patientId} />
    </Screen>
  );
}
