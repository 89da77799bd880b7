import { NotForEmergencies } from '../components/NotForEmergencies';
import { Screen } from '../components/Screen';
import { QuestionForm } from '../modules/questions/components/QuestionForm';
import { useGo } from '../navigation/useGo';

export function QuestionFormScreen({ route }) {
  const go = useGo();
  return (
    <Screen>
      <NotForEmergencies />
      <QuestionForm
        channel={route.params?.channel ?? 'specialist'}
        onPosted={({ id }) => go.replace('Question', { id })}
      />
    </Screen>
  );
}
