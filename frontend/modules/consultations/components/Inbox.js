import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Chips } from '../../../components/Chips';
import { PagedList } from '../../../components/PagedList';
import { useTitle } from '../../../navigation/useTitle';
import { consultationsQuery } from '../../../services/consultations';
import { ConsultationCard } from './ConsultationCard';

const STATES = [
  { value: 'open', label: 'Open', none: 'Nobody is waiting for your reply.' },
  { value: 'answered', label: 'Answered', none: 'Those that you answer move here.' },
  { value: 'closed', label: 'Closed', none: 'No closed consultations.' },
];

export function Inbox() {
  useTitle('Inbox');
  const [state, setState] = useState('open');
  return (
    <PagedList
      query={useInfiniteQuery(consultationsQuery(state))}
      header={<Chips label="Show" options={STATES} value={state} onChange={setState} />}
      empty={{ icon: 'inbox', message: STATES.find(({ value }) => value === state).none }}
      renderItem={(item) => <ConsultationCard consultation={item} />}
    />
  );
}
