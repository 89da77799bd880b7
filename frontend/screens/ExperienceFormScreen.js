import { useQuery } from '@tanstack/react-query';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ExperienceForm } from '../modules/authoring/components/ExperienceForm';
import { itemQuery } from '../services/content';

export function ExperienceFormScreen({ route }) {
  const id = route.params?.id;
  const query = useQuery({ ...itemQuery(id), enabled: Boolean(id) });
  return (
    <Screen>
      {id ? (
        <QueryState query={query}>{(story) => <ExperienceForm story={story} />}</QueryState>
      ) : (
        <ExperienceForm />
      )}
    </Screen>
  );
}
