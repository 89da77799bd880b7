import { isCalm } from '../../../../domain/alerts';
import { statusLine } from '../../../../domain/alertWords';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../services/session';
import { colors } from '../../../theme';

// What has become of the patient's alert. It turns with the clock, so it is true offline too.
export function StatusLine({ alert }) {
  const { status, text } = statusLine(alert, useUser().adviser, useNow());
  if (!text) return null;
  const settled = status === 'seen' || isCalm(alert);
  return (
    <Text variant="strong" color={settled ? colors.text : colors.danger} aria-live="polite">
      {text}
    </Text>
  );
}
