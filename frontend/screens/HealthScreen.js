import { Screen } from '../components/Screen';
import { UnreadableOutboxNotice } from '../components/UnreadableOutboxNotice';
import { MedicationsCard } from '../modules/medications/components/MedicationsCard';
import { PermissionNotice } from '../modules/notifications/components/PermissionNotice';
import { QuickAdd } from '../modules/vitals/components/QuickAdd';
import { ReadingNotices } from '../modules/vitals/components/ReadingNotices';
import { RecordLinks } from '../modules/vitals/components/RecordLinks';
import { TodayCard } from '../modules/vitals/components/TodayCard';

export function HealthScreen() {
  return (
    <Screen>
      <ReadingNotices explain={['vital', 'lab']} />
      <UnreadableOutboxNotice />
      <TodayCard />
      <QuickAdd />
      <PermissionNotice />
      <MedicationsCard>
        <RecordLinks />
      </MedicationsCard>
    </Screen>
  );
}
