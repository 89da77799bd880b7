import { NotificationsScreen } from '../../screens/NotificationsScreen';

export const notificationsRoutes = [
  {
    name: 'Notifications',
    path: 'notifications',
    title: 'Notifications',
    component: NotificationsScreen,
  },
];
