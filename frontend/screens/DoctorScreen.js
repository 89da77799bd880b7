import { useQuery } from '@tanstack/react-query';
import { Card } from '../components/Card';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { DoctorLibrary } from '../modules/content/components/DoctorLibrary';
import { DoctorActions } from '../modules/doctors/components/DoctorActions';
import { DoctorRow } from '../modules/doctors/components/DoctorRow';
import { DoctorSchedule } from '../modules/schedule/components/DoctorSchedule';
import { doctorQuery } from '../services/doctors';
import { useUser } from '../services/session';

export function DoctorScreen({ route: { params } }) {
  const query = useQuery(doctorQuery(params.id));
  const isPatient = useUser().role === 'patient';
  return (
    <Screen>
      <QueryState query={query}>
        {(doctor) => (
          <>
            <Card>
              <DoctorRow doctor={doctor} />
              {Boolean(doctor.bio) && <Text>{doctor.bio}</Text>}
              {isPatient && <DoctorActions key={doctor.id} doctor={doctor} />}
            </Card>
            <DoctorSchedule doctorId={doctor.id} />
            <DoctorLibrary doctorId={doctor.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
