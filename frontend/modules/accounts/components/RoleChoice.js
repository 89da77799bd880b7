import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { chooseRole } from '../../../services/accounts';

const ROLES = [
  { value: 'patient', label: 'I am a patient', icon: 'favorite' },
  { value: 'doctor', label: 'I am a doctor', icon: 'medical-services' },
];

export function RoleChoice() {
  const form = useSaveForm({
    defaultValues: { role: '' },
    validate: ({ role }) => (role ? {} : { role: 'Choose one.' }),
    save: ({ role }) => chooseRole(role),
  });
  return (
    <Card>
      <ChoiceField
        form={form}
        name="role"
        label="Who is this account for?"
        hint="This cannot be changed later. Doctors are asked for their licence."
        options={ROLES}
        evenFrom={200}
      />
      <SubmitButton form={form} label="Continue" quiet />
    </Card>
  );
}
