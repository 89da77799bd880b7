import { ContentScreen } from '../../screens/ContentScreen';
import { LearnScreen } from '../../screens/LearnScreen';

export const contentRoutes = [
  { name: 'Learn', path: 'learn', title: 'Learn', component: LearnScreen, roles: ['patient'] },
  { name: 'Content', path: 'learn/:id', title: 'Learn', component: ContentScreen },
];
