import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Chips } from '../components/Chips';
import { PagedList } from '../components/PagedList';
import { ReportedPostCard } from '../modules/moderation/components/ReportedPostCard';
import { reportsQuery } from '../services/moderation';

const STATES = [
  { value: 'open', label: 'To check' },
  { value: 'resolved', label: 'Decided' },
];
const NONE = {
  open: 'No reports are waiting.',
  resolved: 'Posts that you have checked move here.',
};

export function ReportsScreen() {
  const [state, setState] = useState('open');
  return (
    <PagedList
      query={useInfiniteQuery(reportsQuery(state))}
      header={<Chips label="Show" options={STATES} value={state} onChange={setState} />}
      empty={{ icon: 'outlined-flag', message: NONE[state] }}
      renderItem={(report) => <ReportedPostCard report={report} />}
    />
  );
}
