import { PatientScreen } from '../../screens/PatientScreen';
import { PatientsScreen } from '../../screens/PatientsScreen';

const roles = ['doctor'];

export const workspaceRoutes = [
  { name: 'Patients', path: 'patients', title: 'Patients', component: PatientsScreen, roles },
  {
    name: 'Patient',
    path: 'patients/:patientId',
    title: 'Patient',
    component: PatientScreen,
    roles,
  },
];
