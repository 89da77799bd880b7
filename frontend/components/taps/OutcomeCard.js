import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, space } from '../../theme';
import { Card } from '../Card';
import { Loading } from '../EmptyState';
import { Icon } from '../Icon';
import { Text } from '../Text';

// A long card's buttons are at its foot, so the outcome is centred in the part that is in view.
const IN_VIEW = 540;

// Stands in for a decided card. It repeats nothing of the card, which may no longer be ours to see.
export function OutcomeCard({ outcome, height }) {
  useAnnouncement(outcome?.label);
  const size = { minHeight: height, paddingTop: Math.max(space.lg, height - IN_VIEW) };
  return (
    <Card role="status" style={[styles.card, size]}>
      {outcome ? (
        <>
          <Icon name={outcome.icon} size={56} color={colors.text} />
          <Text variant="heading" color={colors.text} center>
            {outcome.label}
          </Text>
        </>
      ) : (
        <Loading />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
