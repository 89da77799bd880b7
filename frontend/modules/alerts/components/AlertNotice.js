import { StyleSheet } from 'react-native';
import { needsEmergencyCare } from '../../../../domain/alerts';
import { EMERGENCY, SEEK_CARE } from '../../../../domain/alertWords';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { colors, tones, useTextScale } from '../../../theme';
import { measuredText } from '../wording';
import { AlertMarks } from './AlertMarks';
import { StatusLine } from './StatusLine';

function headingOf({ sourceDeleted, valueCorrected, history }) {
  if (sourceDeleted) return { icon: 'delete-outline', title: 'A critical value was deleted' };
  if (valueCorrected) return { icon: 'edit', title: 'This is no longer critical' };
  if (history) return { icon: 'history', title: 'An old result' };
  return { tone: 'critical', title: SEEK_CARE };
}

// The warning for a critical value, or a calm note once it asks for no care. `alert` is the
// server's, or for a value that has not been sent, `{ summary, emergency, unsent: true }`.
// Children go at the foot.
export function AlertNotice({ alert, children }) {
  const largeText = useTextScale() >= 1.5;
  return (
    <Notice {...headingOf(alert)}>
      {needsEmergencyCare(alert) && (
        <Text variant={largeText ? 'strong' : 'title'} color={tones.critical.color}>
          {EMERGENCY}
        </Text>
      )}
      <Card inset style={styles.details}>
        <Text variant="heading">{alert.summary}</Text>
        {alert.measuredAt && <Text variant="muted">{measuredText(alert)}</Text>}
        <AlertMarks alert={alert} />
        <StatusLine alert={alert} />
        {children}
      </Card>
    </Notice>
  );
}

const styles = StyleSheet.create({ details: { gap: 6, backgroundColor: colors.card } });
