import { discard } from '../services/outbox';
import { ActionButton } from './ActionButton';
import { Badge } from './Badge';
import { Button } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';

const ASK = { title: 'Discard this entry?', message: 'It has not been saved.', danger: true };

// The pending marker of an outbox entry, or its refusal with the ways out.
export function OutboxStatus({ entry, onCorrect }) {
  if (entry?.state === 'pending')
    return <Badge tone="advisory" icon="schedule" label="Waiting to send" />;
  if (entry?.state !== 'failed') return null;
  const reasons = Object.values(entry.error.fields ?? {});
  return (
    <Notice tone="error" title="Not saved" message={reasons.join(' ') || entry.error.message}>
      <Row wrap>
        {onCorrect && <Button label="Correct" onPress={onCorrect} />}
        <ActionButton variant="danger" label="Discard" ask={ASK} action={() => discard(entry.id)} />
      </Row>
    </Notice>
  );
}
