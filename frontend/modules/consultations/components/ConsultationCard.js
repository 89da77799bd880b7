import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Byline } from '../../../components/Post';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { useUser } from '../../../services/session';
import { colors } from '../../../theme';
import { StateBadge } from './StateBadge';

export function ConsultationCard({ consultation }) {
  const { id, patientName, doctorName, question, state, updatedAt } = consultation;
  const go = useGo();
  return (
    <Card onPress={() => go.to('Consultation', { id })}>
      <Byline
        name={useUser().role === 'doctor' ? patientName : doctorName}
        at={updatedAt}
        trailing={<Icon name="chevron-right" color={colors.muted} />}
      />
      <Text numberOfLines={3}>{question}</Text>
      <StateBadge state={state} />
    </Card>
  );
}
