import { ContentEditorScreen } from '../../screens/ContentEditorScreen';
import { ExperienceFormScreen } from '../../screens/ExperienceFormScreen';
import { LearnersScreen } from '../../screens/LearnersScreen';
import { PublishScreen } from '../../screens/PublishScreen';
import { RecommendScreen } from '../../screens/RecommendScreen';

const roles = ['doctor'];

export const authoringRoutes = [
  { name: 'Publish', path: 'publish', title: 'Publish', component: PublishScreen, roles },
  {
    name: 'ContentEditor',
    path: 'publish/:id',
    title: 'Editor',
    component: ContentEditorScreen,
    roles,
  },
  {
    name: 'Learners',
    path: 'publish/:id/learners',
    title: 'Who has learned it',
    component: LearnersScreen,
    roles,
  },
  { name: 'Recommend', path: 'recommend', title: 'Recommend', component: RecommendScreen, roles },
  {
    name: 'ExperienceForm',
    path: 'stories/new',
    title: 'Share your story',
    component: ExperienceFormScreen,
    roles: ['patient'],
  },
];
