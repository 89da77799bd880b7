import { MISSED_SENTENCE } from '../../../../domain/doses.js';
import { describeAmount } from '../../../../domain/medications.js';
import { ActionButton } from '../../../components/ActionButton';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Grid, Row, Stack } from '../../../components/Layout';
import { OutboxStatus } from '../../../components/OutboxStatus';
import { Text } from '../../../components/Text';
import { formatTime, today } from '../../../services/dates';
import { logDose, unlogDose } from '../../../services/medications';
import { space } from '../../../theme';

const UNLOGGED = {
  due: { tone: 'advisory', icon: 'alarm', label: 'Due now' },
  missed: { tone: 'advisory', label: MISSED_SENTENCE },
};
const LOGGED = {
  taken: { tone: 'good', word: 'Taken' },
  skipped: { icon: 'block', word: 'Skipped' },
};

function timeOf({ date, slot }) {
  if (date === today()) return slot;
  return `${date < today() ? 'Yesterday' : 'Tomorrow'}, ${slot}`;
}

function Logged({ dose, about }) {
  const { word, ...look } = LOGGED[dose.state];
  return (
    <Row wrap spread>
      <Row style={{ maxWidth: '100%' }}>
        <Badge {...look} label={`${word}, logged at ${formatTime(dose.log.loggedAt)}`} />
      </Row>
      <ActionButton
        variant="text"
        icon="undo"
        label="Undo"
        aria-label={`Undo: ${about}`}
        ask={{ title: 'Undo this entry?', message: `${about} will show as not logged.` }}
        action={() => unlogDose(dose.log)}
      />
    </Row>
  );
}

function Choices({ dose, about }) {
  const choice = (state, label, icon) => (
    <ActionButton
      variant="outlined"
      icon={icon}
      label={label}
      aria-label={`${label}: ${about}`}
      style={{ paddingHorizontal: space.xs }}
      action={() => logDose(dose, state)}
    />
  );
  return (
    <Grid minWidth={110}>
      {choice('taken', 'Taken', 'check')}
      {choice('skipped', 'Skipped')}
    </Grid>
  );
}

export function DoseRow({ dose }) {
  const { medication, state, log, entry } = dose;
  const about = `${medication.name}, ${timeOf(dose)}`;
  return (
    <Card inset>
      <Stack gap="xs">
        <Text variant="strong">{`${timeOf(dose)} · ${medication.name}`}</Text>
        <Text>{describeAmount(medication)}</Text>
        {UNLOGGED[state] && <Badge {...UNLOGGED[state]} />}
      </Stack>
      {log ? <Logged dose={dose} about={about} /> : <Choices dose={dose} about={about} />}
      <OutboxStatus entry={entry} />
    </Card>
  );
}
