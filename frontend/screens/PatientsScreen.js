import { Screen } from '../components/Screen';
import { useIsWide } from '../hooks/useIsWide';
import { PermissionNotice } from '../modules/notifications/components/PermissionNotice';
import { Applications } from '../modules/workspace/components/Applications';
import { OpenAlerts } from '../modules/workspace/components/OpenAlerts';
import { Panes } from '../modules/workspace/components/Panes';
import { PatientList } from '../modules/workspace/components/PatientList';

export function PatientsScreen() {
  if (useIsWide()) {
    return (
      <Panes
        left={
          <Screen>
            <PermissionNotice />
            <OpenAlerts limit={20} />
          </Screen>
        }
        right={
          <PatientList>
            <Applications />
          </PatientList>
        }
      />
    );
  }
  return (
    <PatientList>
      <PermissionNotice />
      <OpenAlerts limit={3} />
      <Applications />
    </PatientList>
  );
}
