import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';
import { Stack } from '../Layout';
import { Text } from '../Text';

// The label above a control and the message below it.
export function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);
  return (
    <Stack gap="xs" style={style}>
      {Boolean(label) && <Text variant="strong">{label}</Text>}
      {Boolean(hint) && <Text variant="muted">{hint}</Text>}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="strong" color={colors.danger}>
          {error}
        </Text>
      )}
    </Stack>
  );
}
