import { CRITICAL_THEN, SEEK_CARE } from '../../../../domain/alertWords';
import { VITALS } from '../../../../domain/vitals';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/form/DateField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Grid } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useGo } from '../../../navigation/useGo';
import { deleteReading } from '../../../services/vitals';
import { useTellIfLost } from '../../alerts/hooks/useTellIfLost';
import { useVitalForm } from '../hooks/useVitalForm';
import { ICONS } from '../looks';
import { ValueFields } from './ValueFields';

const ASK_TO_DELETE = {
  title: 'Delete this reading?',
  message: 'It will leave your chart. An alert that it raised stays, marked as deleted.',
  confirmLabel: 'Delete',
  danger: true,
};

function Warning({ assessment, unsaved }) {
  useTellIfLost(unsaved && assessment?.level === 'critical' && !assessment.history);
  if (assessment?.level === 'advisory') return <Notice tone="advisory" message={assessment.note} />;
  if (assessment?.level !== 'critical') return null;
  if (assessment.history) return <Notice icon="history" message={CRITICAL_THEN} />;
  return (
    <Notice
      tone="critical"
      title={assessment.note}
      message={unsaved ? `${SEEK_CARE} This reading is not saved yet.` : SEEK_CARE}
    />
  );
}

export function VitalForm({ type, existing }) {
  const go = useGo();
  const { form, unfolded, unfold, assessment } = useVitalForm(type, existing);
  const { label, unit } = VITALS[type];
  const refusal = existing?.entry?.error;

  async function remove() {
    await deleteReading(existing);
    form.reset();
    go.backTo('Trends', { type });
  }

  return (
    <Card title={type === 'bp' ? `${label} (${unit})` : undefined} icon={ICONS[type]}>
      {refusal && <Notice tone="error" title="Not saved" message={refusal.message} />}
      <ValueFields form={form} type={type} autoFocus={!existing} />
      {unfolded && (
        <>
          <Grid minWidth={170}>
            <DateField form={form} name="date" label="Date" />
            <DateField form={form} name="time" label="Time" mode="time" />
          </Grid>
          <TextField form={form} name="note" label="Note (optional)" multiline />
        </>
      )}
      <SubmitButton form={form} label="Save reading" icon="check" quiet={!unfolded} />
      {/* Below Save, which must not move under a finger that is on its way. */}
      <Warning
        assessment={assessment}
        unsaved={!existing || Boolean(refusal) || form.hasUnsaved()}
      />
      {!unfolded && (
        <Button
          variant="text"
          icon="schedule"
          label="Change the time or add a note"
          onPress={unfold}
        />
      )}
      {existing && !refusal && (
        <ActionButton
          variant="danger"
          icon="delete-outline"
          label="Delete reading"
          ask={ASK_TO_DELETE}
          action={remove}
        />
      )}
    </Card>
  );
}
