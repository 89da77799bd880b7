import { useInfiniteQuery } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Check } from '../../../components/form/CheckField';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { QueryState } from '../../../components/QueryState';
import { SearchBox } from '../../../components/SearchBox';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { useSearch } from '../../../hooks/useSearch';
import { patientsQuery } from '../../../services/patients';
import { itemsOf } from '../../../services/queries';

export function PatientsField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'patientIds' });
  const { q, box } = useSearch();
  const query = useInfiniteQuery(patientsQuery(q));
  const patients = itemsOf(query.data);
  const chosen = field.value;
  const choose = (ids) => field.onChange([...new Set([...chosen, ...ids])]);
  const unchoose = (id) => field.onChange(chosen.filter((other) => other !== id));
  const nobody = q ? 'No patient of yours has that name.' : 'You supervise no patients yet.';
  // The year tells two people of one name apart.
  const line = ({ id, displayName, birthYear }) => (
    <Check
      key={id}
      label={`${displayName}, born ${birthYear}`}
      checked={chosen.includes(id)}
      onChange={(on) => (on ? choose([id]) : unchoose(id))}
    />
  );

  // The names are outside the field, so that its error is not below all of them.
  return (
    <>
      <Field label={`Patients (${chosen.length} chosen)`} error={fieldState.error?.message}>
        <SearchBox label="Search your patients" {...box} />
      </Field>
      <View>
        <Row wrap>
          {patients.length > 1 && (
            <Button
              variant="text"
              label={`Choose these ${patients.length}`}
              onPress={() => choose(patients.map(({ id }) => id))}
            />
          )}
          {chosen.length > 0 && (
            <Button variant="text" label="Choose none" onPress={() => field.onChange([])} />
          )}
        </Row>
        <QueryState query={query}>
          {() => (patients.length > 0 ? patients.map(line) : <Text>{nobody}</Text>)}
        </QueryState>
      </View>
      <ShowMore query={query} />
    </>
  );
}
