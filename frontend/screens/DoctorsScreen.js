import { ActionTile } from '../components/ActionTile';
import { Card } from '../components/Card';
import { Chips } from '../components/Chips';
import { Grid, Stack } from '../components/Layout';
import { PagedList } from '../components/PagedList';
import { SearchBox } from '../components/SearchBox';
import { Text } from '../components/Text';
import { AdviserCard } from '../modules/doctors/components/AdviserCard';
import { DoctorRow } from '../modules/doctors/components/DoctorRow';
import { useDoctors } from '../modules/doctors/hooks/useDoctors';
import { useGo } from '../navigation/useGo';

const FILTERS = [
  { value: false, label: 'All doctors' },
  { value: true, label: 'Doctors I follow' },
];

export function DoctorsScreen() {
  const { query, box, filter, empty } = useDoctors();
  const go = useGo();
  return (
    <PagedList
      query={query}
      empty={empty}
      header={
        <>
          <AdviserCard onDoctorsTab />
          <Grid>
            <ActionTile icon="chat" label="Consultations" onPress={() => go.to('Consultations')} />
            <ActionTile icon="event" label="Clinic schedule" onPress={() => go.to('Schedule')} />
          </Grid>
          <Stack gap="xs">
            <Text variant="heading">Find a doctor</Text>
            <Text variant="muted">By name, hospital or department.</Text>
          </Stack>
          <SearchBox label="Name, hospital or department" placeholder="Search" {...box} />
          <Chips label="Which doctors" options={FILTERS} evenFrom={138} {...filter} />
        </>
      }
      renderItem={(doctor) => (
        <Card>
          <DoctorRow doctor={doctor} onPress={() => go.to('Doctor', { id: doctor.id })} />
        </Card>
      )}
    />
  );
}
