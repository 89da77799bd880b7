import { StyleSheet } from 'react-native';
import {
  DELIVERY,
  deliveryStatus,
  EMERGENCY,
  needsEmergencyCare,
  SEEK_CARE,
} from '../../../../domain/alerts';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useUser } from '../../../services/session';
import { colors, tones, useTextScale } from '../../../theme';
import { AlertMarks } from './AlertMarks';
import { measuredText } from '../wording';

// The warning for a critical value. `alert` is the server's, or for a value that has not been
// sent, `{ summary, emergency, unsent: true }`. Children go at the foot.
export function SeekCareNotice({ alert, children }) {
  const status = deliveryStatus(alert, Boolean(useUser().adviser));
  const largeText = useTextScale() >= 1.5;
  return (
    <Notice tone="critical" title={SEEK_CARE}>
      {needsEmergencyCare(alert) && (
        <Text variant={largeText ? 'strong' : 'title'} color={tones.critical.color}>
          {EMERGENCY}
        </Text>
      )}
      <Card inset style={styles.details}>
        <Text variant="heading">{alert.summary}</Text>
        {alert.measuredAt && <Text variant="muted">{measuredText(alert)}</Text>}
        <AlertMarks alert={alert} />
        <Text variant="strong" color={status === DELIVERY.seen ? colors.text : colors.danger}>
          {status}
        </Text>
        {children}
      </Card>
    </Notice>
  );
}

const styles = StyleSheet.create({ details: { gap: 6, backgroundColor: colors.card } });
