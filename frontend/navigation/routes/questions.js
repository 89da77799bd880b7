import { AskScreen } from '../../screens/AskScreen';
import { QuestionFormScreen } from '../../screens/QuestionFormScreen';
import { QuestionScreen } from '../../screens/QuestionScreen';

export const questionsRoutes = [
  { name: 'Ask', path: 'ask', title: 'Ask', component: AskScreen, roles: ['patient', 'doctor'] },
  {
    name: 'QuestionForm',
    path: 'questions/new',
    title: 'New question',
    component: QuestionFormScreen,
    roles: ['patient'],
  },
  {
    name: 'Question',
    path: 'questions/:id',
    title: 'Question',
    component: QuestionScreen,
    getId: ({ params }) => params.id,
  },
];
