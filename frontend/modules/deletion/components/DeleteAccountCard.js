import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { deleteAccount } from '../../../services/accounts';
import { consequencesFor } from '../consequences';

const LAST_QUESTION = {
  title: 'Delete your account?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  danger: true,
};

export function DeleteAccountCard({ user }) {
  return (
    <Card title="What will happen">
      {consequencesFor(user).map((line) => (
        <ListRow key={line.title} {...line} />
      ))}
      <ActionButton
        variant="danger"
        icon="delete-forever"
        label="Delete my account"
        ask={LAST_QUESTION}
        action={deleteAccount}
      />
    </Card>
  );
}
