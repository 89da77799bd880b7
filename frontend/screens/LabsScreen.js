import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../components/Button';
import { Chips } from '../components/Chips';
import { PagedList } from '../components/PagedList';
import { readableData } from '../components/QueryState';
import { AlertBanner } from '../modules/alerts/components/AlertBanner';
import { ReportCard } from '../modules/labs/components/ReportCard';
import { TestCard } from '../modules/labs/components/TestCard';
import { inCatalogOrder } from '../modules/labs/testSearch';
import { useGo } from '../navigation/useGo';
import { labReportsQuery, labTestsQuery } from '../services/labs';
import { itemsOf } from '../services/queries';

const VIEWS = [
  { value: 'reports', label: 'Reports' },
  { value: 'tests', label: 'Tests and trends' },
];

export function LabsScreen({ route: { params: { patientId } = {} } }) {
  const go = useGo();
  const [view, setView] = useState('reports');
  const reports = useInfiniteQuery(labReportsQuery(patientId));
  const tests = useInfiniteQuery(labTestsQuery(patientId));
  const lists = {
    reports: { query: reports, renderItem: (report) => <ReportCard report={report} /> },
    tests: {
      query: tests,
      items: inCatalogOrder(itemsOf(readableData(tests))),
      keyExtractor: (test) => test.testKey,
      renderItem: (test) => <TestCard test={test} patientId={patientId} />,
    },
  };

  return (
    <PagedList
      {...lists[view]}
      empty={{
        icon: 'science',
        message: patientId
          ? 'This patient has not entered any lab results.'
          : 'No lab results yet. Add a report to see how they change over time.',
      }}
      header={
        <>
          {!patientId && <AlertBanner />}
          {!patientId && (
            <Button icon="add" label="Add report" onPress={() => go.to('LabReportForm')} />
          )}
          <Chips label="Show" options={VIEWS} value={view} onChange={setView} evenFrom={138} />
        </>
      }
    />
  );
}
