import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { AccountActions } from '../modules/accounts/components/AccountActions';
import { ProfileCard } from '../modules/accounts/components/ProfileCard';
import { AdviserCard } from '../modules/doctors/components/AdviserCard';
import { useGo } from '../navigation/useGo';
import { useUser } from '../services/session';

export function MeScreen() {
  const user = useUser();
  const go = useGo();
  return (
    <Screen>
      <ProfileCard user={user} />
      {user.role === 'patient' && <AdviserCard />}
      {user.role === 'doctor' && (
        <Card>
          <ListRow icon="event" title="My clinic schedule" onPress={() => go.to('Schedule')} />
        </Card>
      )}
      <AccountActions />
    </Screen>
  );
}
