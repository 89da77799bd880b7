import { ConsultationRequestScreen } from '../../screens/ConsultationRequestScreen';
import { ConsultationScreen } from '../../screens/ConsultationScreen';
import { ConsultationsScreen } from '../../screens/ConsultationsScreen';

const roles = ['patient', 'doctor'];

export const consultationsRoutes = [
  {
    name: 'Consultations',
    path: 'consultations',
    title: 'Consultations',
    component: ConsultationsScreen,
    roles,
  },
  {
    name: 'ConsultationRequest',
    path: 'consultations/new',
    title: 'Ask your doctor',
    component: ConsultationRequestScreen,
    roles: ['patient'],
  },
  {
    name: 'Consultation',
    path: 'consultations/:id',
    title: 'Consultation',
    component: ConsultationScreen,
    // A link to another one opens on top, so that a half-written reply is not replaced.
    getId: ({ params }) => params.id,
    roles,
  },
];
