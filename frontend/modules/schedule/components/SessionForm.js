import { useState } from 'react';
import { PERIODS, validateClinicSession } from '../../../../domain/schedule.js';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Text } from '../../../components/Text';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import { today } from '../../../services/dates';
import { newId } from '../../../services/ids';
import { addSession, cancelSession, editSession } from '../../../services/schedule';

const ASK = {
  title: 'Cancel this session?',
  message: 'Patients who follow you will be told.',
  cancelLabel: 'Keep it',
  danger: true,
};

export function SessionForm({ session }) {
  const go = useGo();
  const [id] = useState(() => session?.id ?? newId());
  const { date = '', period = '', location = '' } = session ?? {};
  const form = useSaveForm({
    defaultValues: { date, period, location },
    validate: (values) => validateClinicSession(values, today()),
    save: (values) => (session ? editSession(id, values) : addSession({ ...values, id })),
    onSaved: () => go.backTo('Schedule'),
  });
  useLeaveGuard(form.hasUnsaved);

  async function cancel() {
    await cancelSession(id);
    go.backTo('Schedule');
  }

  return (
    <>
      <Card>
        <DateField form={form} name="date" label="Date" />
        <ChoiceField form={form} name="period" label="Part of the day" options={PERIODS} />
        <TextField form={form} name="location" label="Place" icon="place" />
        <Text variant="muted">Patients who follow you are told when you save.</Text>
      </Card>
      <SubmitButton form={form} label="Save" />
      {session && (
        <ActionButton variant="danger" label="Cancel this session" ask={ASK} action={cancel} />
      )}
    </>
  );
}
