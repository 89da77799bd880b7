import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Check } from '../../../components/form/CheckField';
import { Field } from '../../../components/form/Field';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../services/dates';
import { labReportQuery, labReportsQuery } from '../../../services/labs';
import { itemsOf } from '../../../services/queries';

const AT_A_TIME = 4;

const labelOf = ({ date, hospital, items }) =>
  [formatDate(date), hospital || items[0]?.name].filter(Boolean).join(', ');

// The report that the patient came from is always listed, however old it is.
export function LabReportsField({ form, name, cameFromId }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const query = useInfiniteQuery(labReportsQuery());
  const cameFrom = useQuery({ ...labReportQuery(cameFromId), enabled: Boolean(cameFromId) }).data;
  const [count, setCount] = useState(AT_A_TIME);
  const others = itemsOf(query.data).filter(({ id }) => id !== cameFromId);
  const reports = [cameFrom, ...others.slice(0, count)].filter(Boolean);

  const choose = (id, chosen) =>
    field.onChange(chosen ? [...field.value, id] : field.value.filter((each) => each !== id));
  function showMore() {
    setCount(count + AT_A_TIME);
    if (others.length < count + AT_A_TIME && query.hasNextPage) query.fetchNextPage();
  }

  return (
    <Field label="Lab reports to share (optional)" error={fieldState.error?.message}>
      {reports.map((report) => (
        <Check
          key={report.id}
          label={labelOf(report)}
          checked={field.value.includes(report.id)}
          onChange={(chosen) => choose(report.id, chosen)}
        />
      ))}
      <QueryState query={query}>
        {() => reports.length === 0 && <Text variant="muted">You have no lab reports yet.</Text>}
      </QueryState>
      {(others.length > count || query.hasNextPage) && (
        <Button variant="text" label="Show older reports" onPress={showMore} />
      )}
    </Field>
  );
}
