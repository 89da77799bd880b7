import { ActionButton } from '../../../components/ActionButton';
import { decideOnPost } from '../../../services/moderation';

export function HideButton({ target, label = 'Hide now' }) {
  return (
    <ActionButton
      variant="danger"
      icon="visibility-off"
      label={label}
      outcome={{ icon: 'visibility-off', label: 'Post hidden' }}
      action={() => decideOnPost(target, true)}
    />
  );
}
