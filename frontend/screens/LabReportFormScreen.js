import { useQuery } from '@tanstack/react-query';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ReportForm } from '../modules/labs/components/ReportForm';
import { useTitle } from '../navigation/useTitle';
import { labReportQuery } from '../services/labs';

function ReportEditor({ id }) {
  const query = useQuery(labReportQuery(id));
  return <QueryState query={query}>{(report) => <ReportForm stored={report} />}</QueryState>;
}

export function LabReportFormScreen({ route: { params: { id } = {} } }) {
  useTitle(id && 'Edit report');
  return <Screen>{id ? <ReportEditor id={id} /> : <ReportForm />}</Screen>;
}
