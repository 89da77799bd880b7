import { Screen } from '../components/Screen';
import { AccountActions } from '../modules/accounts/components/AccountActions';
import { DoctorProfileForm } from '../modules/accounts/components/DoctorProfileForm';
import { PatientProfileForm } from '../modules/accounts/components/PatientProfileForm';
import { RoleChoice } from '../modules/accounts/components/RoleChoice';
import { VerificationStatus } from '../modules/accounts/components/VerificationStatus';
import { setUpStep } from '../modules/accounts/setUpStep';
import { useUser } from '../services/session';

const STEPS = {
  role: RoleChoice,
  patientProfile: PatientProfileForm,
  doctorProfile: DoctorProfileForm,
  waiting: VerificationStatus,
};

export function SetUpScreen() {
  const Step = STEPS[setUpStep(useUser())?.name];
  return (
    <Screen>
      {Step && <Step />}
      <AccountActions />
    </Screen>
  );
}
