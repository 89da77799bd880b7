import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/EditProfileScreen';
import { MeScreen } from '../../screens/MeScreen';
import { TermsScreen } from '../../screens/TermsScreen';

export const accountsRoutes = [
  { name: 'Me', path: 'me', title: 'Me', component: MeScreen },
  {
    name: 'EditProfile',
    path: 'me/profile',
    title: 'Edit profile',
    component: EditProfileScreen,
    roles: ['patient', 'doctor'],
    duringSetUp: true,
  },
  {
    name: 'Terms',
    path: 'terms',
    title: 'Disclaimer and privacy',
    component: TermsScreen,
    duringSetUp: true,
  },
  {
    name: 'DeleteAccount',
    path: 'me/delete',
    title: 'Delete account',
    component: DeleteAccountScreen,
    duringSetUp: true,
  },
];
