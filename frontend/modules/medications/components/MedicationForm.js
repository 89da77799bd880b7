import { describeAmount, describeTiming, FREQUENCIES } from '../../../../domain/medications.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { CheckField } from '../../../components/form/CheckField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Grid } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { timeCount, timeField, useMedicationForm } from '../hooks/useMedicationForm';
import { LabelLookUp } from './LabelLookUp';

const UNITS = ['mg', 'micrograms', 'mL', 'units'].map((unit) => ({ value: unit, label: unit }));
const KEEP = { value: 'keep', label: 'Take this as well' };
const KEEP_BOTH = { value: 'keep', label: 'Keep both' };
const REPLACE = { value: 'replace', label: 'Replace the patient’s entry' };

const describe = (medication) =>
  `${medication.name} ${describeAmount(medication)}. ${describeTiming(medication)}.`;

function Medicine({ form, labelName }) {
  return (
    <Card>
      <TextField form={form} name="name" label="Name" autoCorrect={false} />
      <TextField
        form={form}
        name="genericName"
        label="Generic name (optional)"
        hint="In English, such as tacrolimus."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LabelLookUp name={labelName} />
      <Grid minWidth={120}>
        <TextField form={form} name="dose" label="Dose" inputMode="decimal" />
        <TextField form={form} name="unit" label="Unit" autoCapitalize="none" autoCorrect={false} />
      </Grid>
      <Chips
        label="Common units"
        options={UNITS}
        value={form.watch('unit')}
        onChange={(unit) =>
          form.setValue('unit', unit, { shouldDirty: true, shouldValidate: true })
        }
      />
    </Card>
  );
}

function Timing({ form, frequency, fillTimes, offerReminder }) {
  const count = timeCount(frequency);
  return (
    <Card title="When to take it" icon="schedule">
      <ChoiceField
        form={form}
        name="frequency"
        label="How often"
        options={FREQUENCIES}
        evenFrom={120}
        onChange={fillTimes}
      />
      {Array.from({ length: count }, (_, index) => (
        <DateField
          key={index}
          form={form}
          name={timeField(index)}
          mode="time"
          label={count === 1 ? 'Time' : `Time ${index + 1}`}
        />
      ))}
      <DateField
        form={form}
        name="startDate"
        label="First day"
        hint={frequency === 'weekly' && 'It is due each week on this day of the week.'}
      />
      <DateField form={form} name="endDate" label="Last day (optional)" optional />
      {offerReminder && count > 0 && <CheckField form={form} name="reminderOn" label="Remind me" />}
    </Card>
  );
}

// Takes the place of Save, which the server would refuse.
function ChangedMeanwhile({ medication, changes, onRestart }) {
  if (medication.stoppedAt)
    return (
      <Notice
        tone="advisory"
        title="This has just been stopped"
        message="It can no longer be edited."
      />
    );
  return (
    <Notice tone="advisory" title="This has just been changed" message={changes.join('\n')}>
      <Button label="Start again from this" onPress={onRestart} />
    </Notice>
  );
}

export function MedicationForm({ existing, replaced, patientId }) {
  const { overlaps, replaceable, changesMeanwhile, startFromLatest, ...fields } = useMedicationForm(
    {
      existing,
      replaced,
      patientId,
    },
  );
  const { form } = fields;
  return (
    <>
      <Medicine {...fields} />
      <Timing {...fields} offerReminder={!patientId} />
      {overlaps.length > 0 && (
        <Notice
          tone="advisory"
          title="Already on the list"
          message={overlaps.map(describe).join('\n')}
        >
          <ChoiceField
            form={form}
            name="overlap"
            label="If both stay, both will be due"
            options={[...(replaceable.length > 0 ? [REPLACE] : []), patientId ? KEEP_BOTH : KEEP]}
          />
        </Notice>
      )}
      {changesMeanwhile ? (
        <ChangedMeanwhile
          medication={existing}
          changes={changesMeanwhile}
          onRestart={startFromLatest}
        />
      ) : (
        <SubmitButton form={form} label="Save" />
      )}
    </>
  );
}
