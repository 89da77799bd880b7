import { HealthScreen } from '../../screens/HealthScreen';
import { TrendsScreen } from '../../screens/TrendsScreen';
import { VitalEntryScreen } from '../../screens/VitalEntryScreen';

// None is loaded lazily: a browser that has gone offline must still be able to log a reading.
export const vitalsRoutes = [
  { name: 'Health', path: 'health', title: 'Health', component: HealthScreen, roles: ['patient'] },
  {
    name: 'VitalEntry',
    path: 'vitals/new',
    title: 'Add a reading',
    component: VitalEntryScreen,
    roles: ['patient'],
  },
  {
    name: 'Trends',
    path: 'trends',
    title: 'Trends',
    component: TrendsScreen,
    roles: ['patient', 'doctor'],
  },
];
