import { useInfiniteQuery } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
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

  return (
    <Field label={`Patients (${chosen.length} chosen)`} error={fieldState.error?.message}>
      <SearchBox label="Search your patients" {...box} />
      <Row wrap>
        <Button
          variant="text"
          label="Choose all shown"
          onPress={() => choose(patients.map(({ id }) => id))}
        />
        {chosen.length > 0 && (
          <Button variant="text" label="Choose none" onPress={() => field.onChange([])} />
        )}
      </Row>
      <QueryState query={query}>
        {() =>
          patients.length === 0 ? (
            <Text>
              {q ? 'No patient of yours has that name.' : 'You supervise no patients yet.'}
            </Text>
          ) : (
            patients.map(({ id, displayName }) => (
              <Check
                key={id}
                label={displayName}
                checked={chosen.includes(id)}
                onChange={(on) => (on ? choose([id]) : unchoose(id))}
              />
            ))
          )
        }
      </QueryState>
      <ShowMore query={query} />
    </Field>
  );
}
