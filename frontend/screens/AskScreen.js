import { PagedList } from '../components/PagedList';
import { AskHeader } from '../modules/questions/components/AskHeader';
import { QuestionCard } from '../modules/questions/components/QuestionCard';
import { useQuestions } from '../modules/questions/hooks/useQuestions';
import { emptyListMessage } from '../modules/questions/wording';

export function AskScreen() {
  const { query, ...view } = useQuestions();
  return (
    <PagedList
      query={query}
      header={<AskHeader {...view} />}
      empty={{ icon: 'forum', message: emptyListMessage(view) }}
      renderItem={(question) => <QuestionCard question={question} />}
    />
  );
}
