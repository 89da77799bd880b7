import { MedicationScreen } from '../../screens/MedicationScreen';
import { MedicationFormScreen } from '../../screens/MedicationFormScreen';
import { MedicationsScreen } from '../../screens/MedicationsScreen';

export const medicationsRoutes = [
  {
    name: 'Medications',
    path: 'medications',
    title: 'Medications',
    component: MedicationsScreen,
    roles: ['patient', 'doctor'],
  },
  {
    name: 'MedicationForm',
    path: 'medications/edit',
    title: 'Add a medicine',
    component: MedicationFormScreen,
    roles: ['patient', 'doctor'],
  },
  {
    name: 'Medication',
    path: 'medications/:id',
    title: 'Medicine',
    component: MedicationScreen,
    roles: ['patient', 'doctor'],
  },
];
