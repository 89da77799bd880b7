import { StyleSheet } from 'react-native';
import {
  deliveryStatus,
  EMERGENCY,
  needsEmergencyCare,
  urgencyOf,
} from '../../../../domain/alerts';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { formatMoment } from '../../../services/dates';
import { useUser } from '../../../services/session';
import { colors, space } from '../../../theme';
import { measuredText, URGENCY_BADGES } from '../wording';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertMarks } from './AlertMarks';

function StateBadge({ alert }) {
  if (alert.state !== 'open') return <Badge icon="done-all" label="Acknowledged" />;
  const urgency = urgencyOf(alert);
  // AlertMarks names these two more exactly.
  return !['past', 'withdrawn'].includes(urgency) && <Badge {...URGENCY_BADGES[urgency]} />;
}

function ForPatient({ alert }) {
  const { adviser } = useUser();
  return (
    <>
      {needsEmergencyCare(alert) && !alert.patientAckAt && (
        <Text variant="strong" color={colors.danger}>
          {EMERGENCY}
        </Text>
      )}
      <Text>{deliveryStatus(alert, Boolean(adviser))}</Text>
    </>
  );
}

function ForDoctor({ alert: { patientAckAt } }) {
  return (
    <Text variant="muted">
      {patientAckAt
        ? `Patient read it: ${formatMoment(patientAckAt)}`
        : 'Patient has not marked it read'}
    </Text>
  );
}

// `named` adds the patient's name, for a doctor's lists that span patients.
export function AlertCard({ alert, named }) {
  const go = useGo();
  const isDoctor = useUser().role === 'doctor';
  const whose = isDoctor ? { patientId: alert.patientId } : {};
  const openTrend = () =>
    alert.sourceType === 'lab'
      ? go.to('LabTrend', { code: alert.tag, ...whose })
      : go.to('Trends', { type: alert.tag, ...whose });
  return (
    <Card style={styles.card}>
      <StateBadge alert={alert} />
      {named && <ListRow title={alert.patientName} onPress={() => go.to('Patient', whose)} />}
      <Stack gap="xs">
        <Text variant="heading">{alert.summary}</Text>
        <Text variant="muted">{measuredText(alert)}</Text>
        <AlertMarks alert={alert} />
        {isDoctor ? <ForDoctor alert={alert} /> : <ForPatient alert={alert} />}
      </Stack>
      <Row wrap top>
        <AcknowledgeButton alert={alert} />
        <Button variant="text" icon="show-chart" label="Trend" onPress={openTrend} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
