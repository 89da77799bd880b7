import { ReportsScreen } from '../../screens/ReportsScreen';

export const moderationRoutes = [
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reported posts',
    component: ReportsScreen,
    roles: ['moderator'],
  },
];
