import { Screen } from '../components/Screen';
import { DoctorProfileForm } from '../modules/accounts/components/DoctorProfileForm';
import { PatientProfileForm } from '../modules/accounts/components/PatientProfileForm';
import { useGo } from '../navigation/useGo';
import { useUser } from '../services/session';

export function EditProfileScreen() {
  const go = useGo();
  const Form = useUser().role === 'doctor' ? DoctorProfileForm : PatientProfileForm;
  return (
    <Screen>
      <Form onSaved={go.back} />
    </Screen>
  );
}
