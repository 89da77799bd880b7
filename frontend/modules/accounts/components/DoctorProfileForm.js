import { Card } from '../../../components/Card';
import { AttachmentsField } from '../../../components/files/AttachmentsField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { useDoctorProfileForm } from '../hooks/useProfileForms';

export function DoctorProfileForm({ onSaved }) {
  const { form, verified } = useDoctorProfileForm(onSaved);
  return (
    <>
      {verified && (
        <Notice message="A moderator checks a new name, hospital or licence. Until then, patients see your approved ones, and you keep getting their alerts." />
      )}
      <Card>
        <TextField form={form} name="displayName" label="Name" icon="person" autoComplete="name" />
        <TextField form={form} name="hospital" label="Hospital" icon="local-hospital" />
        <TextField form={form} name="department" label="Department" icon="meeting-room" />
        <TextField form={form} name="title" label="Title (optional)" icon="badge" />
        <TextField form={form} name="bio" label="About you (optional)" multiline />
      </Card>
      <Card>
        <AttachmentsField
          form={form}
          name="licence"
          label="Photo of your licence"
          hint="Only moderators can see it."
          max={1}
          photosOnly
        />
      </Card>
      <SubmitButton form={form} label={verified ? 'Save' : 'Send for verification'} />
    </>
  );
}
