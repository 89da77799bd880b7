import { useState } from 'react';
import { Screen } from '../components/Screen';
import { ReadingEditor } from '../modules/vitals/components/ReadingEditor';
import { knownType, TypeChips } from '../modules/vitals/components/TypeChips';
import { VitalForm } from '../modules/vitals/components/VitalForm';
import { useTitle } from '../navigation/useTitle';

export function VitalEntryScreen({ route: { params = {} } }) {
  const [chosen, setChosen] = useState();
  const type = knownType(params.type ?? chosen);
  useTitle(params.id && 'Edit reading');

  return (
    <Screen width="form">
      {!params.type && <TypeChips value={type} onChange={setChosen} />}
      {params.id ? <ReadingEditor type={type} id={params.id} /> : <VitalForm type={type} />}
    </Screen>
  );
}
