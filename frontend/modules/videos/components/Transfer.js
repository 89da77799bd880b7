import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { sizeInWords } from '../../../../domain/videos.js';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';

// An upload or a download under way.
export function Transfer({ label, fraction, size, cancelLabel, onCancel }) {
  const percent = Math.min(Math.floor(fraction * 100), 100);
  return (
    <Stack gap="sm">
      <Text variant="strong">{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
      >
        <View aria-hidden style={styles.bar}>
          <ProgressBar animatedValue={percent / 100} style={styles.bar} />
        </View>
      </View>
      <Text variant="muted">{size ? `${percent}% of ${sizeInWords(size)}` : `${percent}%`}</Text>
      <Button variant="outlined" label={cancelLabel} onPress={onCancel} />
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: 5 } });
