import { useQuery } from '@tanstack/react-query';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { Ruled } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useGo } from '../../../navigation/useGo';
import { signOut } from '../../../services/accounts';
import { keptDraftsQuery } from '../../../services/keptDrafts';
import { useOutboxStore } from '../../../services/outbox';
import { useUser } from '../../../services/session';

function signOutQuestion({ role, patientProfile }, unsent, drafts) {
  const title = 'Sign out?';
  if (drafts.length > 0) {
    return {
      title,
      message: 'Changes to your work under Publish are only on this device, and will be lost.',
      danger: true,
    };
  }
  if (unsent > 0) {
    const entries = unsent === 1 ? '1 entry has' : `${unsent} entries have`;
    const message = `${entries} not been sent, so your doctor cannot see this. It stays on this device until you sign in here again. Reminders will stop.`;
    return { title, message, danger: true };
  }
  if (patientProfile)
    return { title, message: 'Alerts and dose reminders will stop on this device.' };
  return role === 'doctor' ? { title, message: 'Alerts will stop on this device.' } : { title };
}

export function AccountActions() {
  const go = useGo();
  const user = useUser();
  const { data: drafts = [] } = useQuery(keptDraftsQuery());
  const unsent = useOutboxStore(
    ({ entries }) => entries.filter(({ state }) => state !== 'sent').length,
  );
  return (
    <>
      <Card>
        <Ruled>
          <ListRow icon="policy" title="Disclaimer and privacy" onPress={() => go.to('Terms')} />
          <ListRow
            icon="delete-outline"
            title="Delete my account"
            onPress={() => go.to('DeleteAccount')}
          />
        </Ruled>
      </Card>
      <ActionButton
        variant="outlined"
        icon="logout"
        label="Sign out"
        ask={signOutQuestion(user, unsent, drafts)}
        action={signOut}
      />
    </>
  );
}
