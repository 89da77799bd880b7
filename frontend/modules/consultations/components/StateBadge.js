import { Badge } from '../../../components/Badge';
import { useUser } from '../../../services/session';

const BADGES = {
  open: { icon: 'schedule', label: 'Waiting for the doctor' },
  answered: { tone: 'good', label: 'Answered' },
  closed: { icon: 'lock-outline', label: 'Closed' },
};
const DOCTORS_TURN = { tone: 'advisory', icon: 'schedule', label: 'Needs your reply' };

export function StateBadge({ state }) {
  const { role } = useUser();
  return <Badge {...(role === 'doctor' && state === 'open' ? DOCTORS_TURN : BADGES[state])} />;
}
