import { ScheduleScreen } from '../../screens/ScheduleScreen';
import { SessionFormScreen } from '../../screens/SessionFormScreen';

export const scheduleRoutes = [
  {
    name: 'Schedule',
    path: 'schedule',
    title: 'Clinic schedule',
    component: ScheduleScreen,
    roles: ['patient', 'doctor'],
  },
  {
    name: 'SessionForm',
    path: 'schedule/edit',
    title: 'Clinic session',
    component: SessionFormScreen,
    roles: ['doctor'],
  },
];
