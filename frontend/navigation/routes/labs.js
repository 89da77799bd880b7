import { LabReportFormScreen } from '../../screens/LabReportFormScreen';
import { LabReportScreen } from '../../screens/LabReportScreen';
import { LabsScreen } from '../../screens/LabsScreen';
import { LabTrendScreen } from '../../screens/LabTrendScreen';

const roles = ['patient', 'doctor'];

export const labsRoutes = [
  { name: 'Labs', path: 'labs', title: 'Lab results', component: LabsScreen, roles },
  {
    name: 'LabReportForm',
    path: 'labs/new',
    title: 'Enter a report',
    component: LabReportFormScreen,
    roles: ['patient'],
  },
  { name: 'LabReport', path: 'labs/:id', title: 'Lab report', component: LabReportScreen, roles },
  {
    name: 'LabTrend',
    path: 'lab-tests/:code',
    title: 'Lab trend',
    component: LabTrendScreen,
    roles,
  },
];
