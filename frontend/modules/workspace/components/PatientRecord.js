import { ActionButton } from '../../../components/ActionButton';
import { ActionTile } from '../../../components/ActionTile';
import { Grid } from '../../../components/Layout';
import { useGo } from '../../../navigation/useGo';
import { actOnApplication } from '../../../services/doctors';
import { MedicationsCard } from '../../medications/components/MedicationsCard';

const LINKS = [
  { screen: 'Trends', label: 'Trends', icon: 'show-chart' },
  { screen: 'Labs', label: 'Labs', icon: 'science' },
  { screen: 'History', label: 'History', icon: 'history' },
  { screen: 'Recommend', label: 'Recommend a lesson', icon: 'menu-book' },
];

export function PatientRecord({ patient: { id, displayName, applicationId } }) {
  const go = useGo();
  async function endBinding() {
    await actOnApplication(applicationId, 'end');
    go.to('Patients');
  }
  return (
    <>
      <Grid>
        {LINKS.map(({ screen, ...tile }) => (
          <ActionTile key={screen} {...tile} onPress={() => go.to(screen, { patientId: id })} />
        ))}
      </Grid>
      <MedicationsCard patientId={id} />
      <ActionButton
        variant="danger"
        icon="link-off"
        label="End supervision"
        ask={{
          title: `Stop supervising ${displayName}?`,
          message: 'You will no longer see their record or get their alerts. They will be told.',
          danger: true,
        }}
        action={endBinding}
      />
    </>
  );
}
