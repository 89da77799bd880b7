import { DIALYSIS_TYPES, SEXES, STAGES } from '../../../../domain/accounts.js';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/form/CheckField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { asksDialysisType, usePatientProfileForm } from '../hooks/useProfileForms';
import { DISCLAIMER } from '../terms';
import { TermsCard } from './TermsCard';

export function PatientProfileForm({ onSaved }) {
  const { form, isNew } = usePatientProfileForm(onSaved);
  const stage = form.watch('stage');
  return (
    <>
      <Card>
        <TextField form={form} name="displayName" label="Name" icon="person" autoComplete="name" />
        <TextField
          form={form}
          name="birthYear"
          label="Year of birth"
          icon="cake"
          inputMode="numeric"
        />
        <ChoiceField form={form} name="sex" label="Sex" options={SEXES} evenFrom={70} />
      </Card>
      <Card>
        <ChoiceField
          form={form}
          name="stage"
          label="Stage of kidney disease"
          options={STAGES}
          evenFrom={120}
        />
        {asksDialysisType(stage) && (
          <ChoiceField form={form} name="dialysisType" label="Dialysis" options={DIALYSIS_TYPES} />
        )}
        <DateField
          form={form}
          name="transplantDate"
          label="Transplant date, if you have had one"
          optional
        />
      </Card>
      {isNew && (
        <TermsCard title="Please read this" icon="info-outline" paragraphs={DISCLAIMER}>
          <CheckField form={form} name="disclaimerAccepted" label="I understand and accept" />
        </TermsCard>
      )}
      <SubmitButton form={form} label={isNew ? 'Start' : 'Save'} />
    </>
  );
}
