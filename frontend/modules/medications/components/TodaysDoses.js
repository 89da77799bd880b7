import { useState } from 'react';
import { MINUTE_MS } from '../../../../domain/calendar.js';
import { doseKey } from '../../../../domain/doses.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useTodaysDoses } from '../hooks/useTodaysDoses';
import { DoseRow } from './DoseRow';
import { ReminderFailure } from './ReminderNotices';

// A row that vanished when tapped would put the next medicine under the same finger.
const LINGER_MS = 30 * MINUTE_MS;

const needsALook = ({ state, log, entry }, now) =>
  log ? Boolean(entry) || now - Date.parse(log.loggedAt) < LINGER_MS : state !== 'later';

function summaryOf(doses) {
  const due = doses.filter(({ state }) => state === 'due').length;
  if (due > 0) return `${due} ${due === 1 ? 'dose is' : 'doses are'} due now.`;
  const next = doses.find(({ state }) => state === 'later');
  return next ? `Nothing is due now. Next at ${next.slot}.` : 'No more doses are due today.';
}

export function TodaysDoses({ medications }) {
  const { query, doses, now } = useTodaysDoses(medications);
  const [showAll, setShowAll] = useState(false);
  if (!medications?.some(({ times }) => times.length > 0)) return null;

  const pressing = doses.filter((dose) => needsALook(dose, now));
  return (
    <Card title="Today’s doses" icon="alarm">
      <ReminderFailure />
      <QueryState query={query}>
        {() => (
          <>
            <Text>{summaryOf(doses)}</Text>
            {(showAll ? doses : pressing).map((dose) => (
              <DoseRow key={doseKey(dose)} dose={dose} />
            ))}
            {pressing.length < doses.length && (
              <Button
                variant="text"
                icon={showAll ? 'expand-less' : 'expand-more'}
                label={showAll ? 'Show fewer' : 'Show the whole day'}
                onPress={() => setShowAll(!showAll)}
              />
            )}
          </>
        )}
      </QueryState>
    </Card>
  );
}
