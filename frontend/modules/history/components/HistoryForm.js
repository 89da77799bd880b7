import { useState } from 'react';
import { HISTORY_KINDS, validateHistoryEvent } from '../../../../domain/history.js';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useGo } from '../../../navigation/useGo';
import { today } from '../../../services/dates';
import { addHistoryEvent, deleteHistoryEvent, editHistoryEvent } from '../../../services/history';
import { newId } from '../../../services/ids';

const ASK = { title: 'Delete this event?', message: 'It cannot be brought back.', danger: true };

export function HistoryForm({ event }) {
  const go = useGo();
  const [id] = useState(() => event?.id ?? newId());
  const { kind = '', date = today(), title = '', notes, entry } = event ?? {};
  const refused = entry?.state === 'failed' ? entry : undefined;
  const isNew = !event || refused?.method === 'post';

  const form = useSaveForm({
    defaultValues: { kind, date, title, notes: notes ?? '' },
    validate: (values) => validateHistoryEvent(values, today()),
    save: (values) => (isNew ? addHistoryEvent : editHistoryEvent)({ ...values, id }, refused?.id),
    onSaved: () => go.backTo('History'),
  });
  useLeaveGuard(form.hasUnsaved);

  async function remove() {
    await deleteHistoryEvent(id);
    form.reset();
    go.backTo('History');
  }

  return (
    <>
      <Card>
        <ChoiceField form={form} name="kind" label="What happened" options={HISTORY_KINDS} />
        <DateField form={form} name="date" label="Date" />
        <TextField form={form} name="title" label="Title" />
        <TextField form={form} name="notes" label="Notes (optional)" multiline />
      </Card>
      <SubmitButton form={form} label="Save" />
      {event && !refused && (
        <ActionButton variant="danger" icon="delete" label="Delete" ask={ASK} action={remove} />
      )}
    </>
  );
}
