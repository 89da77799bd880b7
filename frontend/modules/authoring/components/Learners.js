import { LEARNER_STATES } from '../../../../domain/progress.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { formatDate } from '../../../services/dates';

const LOOKS = {
  notOpened: { icon: 'radio-button-unchecked' },
  started: { icon: 'timelapse' },
  finished: { tone: 'good', icon: 'done' },
  understood: { tone: 'good', icon: 'done-all' },
  asked: { tone: 'advisory', icon: 'help-outline' },
};

function Totals({ label, counts }) {
  const states = Object.keys(LEARNER_STATES).filter((state) => counts[state] > 0);
  return (
    <>
      <Text variant="strong">{label}</Text>
      {states.length === 0 && <Text variant="muted">Nobody yet</Text>}
      <Row wrap>
        {states.map((state) => (
          <Badge
            key={state}
            {...LOOKS[state]}
            label={`${LEARNER_STATES[state]}: ${counts[state]}`}
          />
        ))}
      </Row>
    </>
  );
}

export function LearnerTotals({ title, totals, others }) {
  return (
    <Card title={title}>
      <Totals label="Your patients" counts={totals} />
      <Totals label="Other people, never named" counts={others} />
    </Card>
  );
}

export function LearnerCard({
  learner: { patientId, displayName, state, fraction, recommendedAt },
}) {
  const go = useGo();
  const share = state === 'started' ? `, ${Math.round(fraction * 100)}%` : '';
  return (
    <Card>
      <ListRow
        title={displayName}
        detail={recommendedAt && `Recommended ${formatDate(recommendedAt)}`}
        onPress={() => go.to('Patient', { patientId })}
      >
        <Badge {...LOOKS[state]} label={LEARNER_STATES[state] + share} />
      </ListRow>
    </Card>
  );
}
