import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { Editor } from '../modules/authoring/components/Editor';
import { draftQuery } from '../modules/authoring/hooks/useEditor';

export function ContentEditorScreen({ route }) {
  // Read once: from then on the editor holds the text, and may move it to another id.
  const [opened] = useState(route.params);
  const query = useQuery({ ...draftQuery(opened, route.key), enabled: ({ state }) => !state.data });
  if (query.data) return <Editor draft={query.data} />;
  return (
    <Screen>
      <QueryState query={query} />
    </Screen>
  );
}
