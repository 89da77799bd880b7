import { AlertsScreen } from '../../screens/AlertsScreen';

export const alertsRoutes = [
  {
    name: 'Alerts',
    path: 'alerts',
    title: 'Alerts',
    component: AlertsScreen,
    roles: ['patient', 'doctor'],
  },
];
