import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ReportForm } from '../modules/labs/components/ReportForm';
import { useTitle } from '../navigation/useTitle';
import { labReportQuery } from '../services/labs';

function ReportEditor({ id, screenRef }) {
  const query = useQuery(labReportQuery(id));
  return (
    <QueryState query={query}>
      {(report) => <ReportForm stored={report} screenRef={screenRef} />}
    </QueryState>
  );
}

export function LabReportFormScreen({ route: { params: { id } = {} } }) {
  useTitle(id && 'Edit report');
  const screenRef = useRef(null);
  return (
    <Screen ref={screenRef}>
      {id ? <ReportEditor id={id} screenRef={screenRef} /> : <ReportForm screenRef={screenRef} />}
    </Screen>
  );
}
