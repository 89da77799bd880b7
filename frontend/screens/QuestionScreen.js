import { useQuery } from '@tanstack/react-query';
import { RecordScreen } from '../components/RecordScreen';
import { Discussion } from '../modules/questions/components/Discussion';
import { questionQuery } from '../services/questions';

export function QuestionScreen({ route }) {
  return (
    <RecordScreen query={useQuery(questionQuery(route.params.id))}>
      {(question) => <Discussion question={question} />}
    </RecordScreen>
  );
}
