import { DoctorScreen } from '../../screens/DoctorScreen';
import { DoctorsScreen } from '../../screens/DoctorsScreen';

export const doctorsRoutes = [
  {
    name: 'Doctors',
    path: 'doctors',
    title: 'Doctors',
    component: DoctorsScreen,
    roles: ['patient'],
  },
  { name: 'Doctor', path: 'doctors/:id', title: 'Doctor', component: DoctorScreen },
];
