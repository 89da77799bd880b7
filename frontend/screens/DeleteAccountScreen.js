import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { DeleteAccountCard } from '../modules/deletion/components/DeleteAccountCard';
import { useUser } from '../services/session';

export function DeleteAccountScreen() {
  const user = useUser();
  return (
    <Screen>
      {user.role === 'moderator' ? (
        <Notice message="First ask whoever runs the server to take you off its list of moderators." />
      ) : (
        <DeleteAccountCard user={user} />
      )}
    </Screen>
  );
}
