import { VerificationsScreen } from '../../screens/VerificationsScreen';

export const verificationsRoutes = [
  {
    name: 'Verifications',
    path: 'verifications',
    title: 'Verify doctors',
    component: VerificationsScreen,
    roles: ['moderator'],
  },
];
