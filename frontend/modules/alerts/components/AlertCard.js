import { StyleSheet } from 'react-native';
import { needsEmergencyCare, urgencyOf } from '../../../../domain/alerts';
import { EMERGENCY } from '../../../../domain/alertWords';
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
import { StatusLine } from './StatusLine';

function StateBadge({ alert }) {
  if (alert.history) return <Badge icon="history" label="History" />;
  if (alert.state !== 'open') return <Badge icon="done-all" label="Acknowledged" />;
  const urgency = urgencyOf(alert);
  // AlertMarks names these two more exactly.
  return !['past', 'withdrawn'].includes(urgency) && <Badge {...URGENCY_BADGES[urgency]} />;
}

function ForPatient({ alert }) {
  return (
    <>
      {needsEmergencyCare(alert) && !alert.patientAckAt && (
        <Text variant="strong" color={colors.danger}>
          {EMERGENCY}
        </Text>
      )}
      <StatusLine alert={alert} />
    </>
  );
}

function ForDoctor({ alert: { patientAckAt, doctorAckAt, doctorName } }) {
  return (
    <>
      {doctorAckAt && (
        <Text variant="muted">
          Seen by {doctorName ?? 'a former doctor'}: {formatMoment(doctorAckAt)}
        </Text>
      )}
      <Text variant="muted">
        {patientAckAt
          ? `Patient read it: ${formatMoment(patientAckAt)}`
          : 'Patient has not marked it read'}
      </Text>
    </>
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
        {!(isDoctor && alert.history) && <AcknowledgeButton alert={alert} />}
        <Button variant="text" icon="show-chart" label="Trend" onPress={openTrend} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
