import { Screen } from '../components/Screen';
import { SearchBox } from '../components/SearchBox';
import { useIsWide } from '../hooks/useIsWide';
import { useSearch } from '../hooks/useSearch';
import { UnreachableNotice } from '../modules/alerts/components/UnreachableNotice';
import { PermissionNotice } from '../modules/notifications/components/PermissionNotice';
import { Applications } from '../modules/workspace/components/Applications';
import { OpenAlerts } from '../modules/workspace/components/OpenAlerts';
import { Panes } from '../modules/workspace/components/Panes';
import { PatientList } from '../modules/workspace/components/PatientList';

// The search comes first and the rest makes way for it, so that results show above a keyboard.
export function PatientsScreen() {
  const { q, box } = useSearch();
  const wide = useIsWide();
  const alerts = (
    <>
      {(wide || !q) && <UnreachableNotice />}
      {(wide || !q) && <PermissionNotice />}
      <OpenAlerts limit={wide ? 20 : 3} folded={!wide && Boolean(q)} />
    </>
  );
  const patients = (
    <PatientList q={q}>
      <SearchBox label="Search patients" {...box} />
      {!wide && alerts}
      {!q && <Applications />}
    </PatientList>
  );
  return wide ? <Panes left={<Screen>{alerts}</Screen>} right={patients} /> : patients;
}
