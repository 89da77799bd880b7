import { HistoryScreen } from '../../screens/HistoryScreen';
import { HistoryFormScreen } from '../../screens/HistoryFormScreen';

export const historyRoutes = [
  {
    name: 'History',
    path: 'history',
    title: 'History',
    component: HistoryScreen,
    roles: ['patient', 'doctor'],
  },
  {
    name: 'HistoryForm',
    path: 'history/edit',
    title: 'Add an event',
    component: HistoryFormScreen,
    roles: ['patient'],
  },
];
