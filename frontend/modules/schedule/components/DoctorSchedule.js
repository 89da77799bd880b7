import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Ruled } from '../../../components/Layout';
import { QueryState } from '../../../components/QueryState';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { useSchedule } from '../hooks/useSchedule';
import { SessionRow } from './SessionRow';

const SHOWN_AT_FIRST = 4;

export function DoctorSchedule({ doctorId }) {
  const { query, sessions } = useSchedule(doctorId);
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? sessions : sessions.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title="Clinic schedule" icon="event">
      <QueryState query={query}>
        {() =>
          shown.length === 0 ? (
            <Text>No clinic sessions are listed yet.</Text>
          ) : (
            <Ruled>
              {shown.map((session) => (
                <SessionRow key={session.id} session={session} />
              ))}
            </Ruled>
          )
        }
      </QueryState>
      {shown.length < sessions.length ? (
        <Button variant="text" label="Show later sessions" onPress={() => setShowAll(true)} />
      ) : (
        <ShowMore query={query} />
      )}
    </Card>
  );
}
