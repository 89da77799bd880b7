import { useRef } from 'react';
import { readWholeNumber } from '../../../../domain/numbers';
import { VITALS } from '../../../../domain/vitals';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Grid } from '../../../components/Layout';
import { HINTS } from '../looks';

const [SYSTOLIC, DIASTOLIC] = VITALS.bp.fields;

// Across the card, since half of it is too narrow for a sentence. Each names its box.
function pressureErrors(errors) {
  return VITALS.bp.fields
    .filter(({ name }) => errors[name])
    .map(({ name, label }) => {
      const { message } = errors[name];
      return message.startsWith(label) ? message : `${label}: ${message}`;
    })
    .join('\n');
}

export function ValueFields({ form, type, autoFocus }) {
  const { label, unit, decimals } = VITALS[type];
  const shared = {
    form,
    big: true,
    autoComplete: 'off',
    inputMode: decimals ? 'decimal' : 'numeric',
  };
  // The form's own setFocus waits a tick, in which a slow phone puts more digits in the first box.
  const diastolicBox = useRef(null);
  const submit = () => form.submit();

  if (type !== 'bp') {
    return (
      <TextField
        {...shared}
        name="value"
        label={label}
        hint={HINTS[type]}
        suffix={unit}
        autoFocus={autoFocus}
        onSubmitEditing={submit}
      />
    );
  }

  // No valid systolic is the start of another, so reaching the range means that it is complete.
  function moveOnWhenComplete(text) {
    const complete = readWholeNumber(text).value >= SYSTOLIC.min;
    if (complete && !form.getValues(DIASTOLIC.name)) diastolicBox.current.focus();
  }

  return (
    <Field error={pressureErrors(form.formState.errors)}>
      <Grid minWidth={120}>
        <TextField
          {...shared}
          errorApart
          name={SYSTOLIC.name}
          label={SYSTOLIC.label}
          hint={HINTS.systolic}
          autoFocus={autoFocus}
          submitBehavior="submit"
          onChangeText={moveOnWhenComplete}
          onSubmitEditing={() => diastolicBox.current.focus()}
        />
        <TextField
          {...shared}
          errorApart
          name={DIASTOLIC.name}
          inputRef={diastolicBox}
          label={DIASTOLIC.label}
          hint={HINTS.diastolic}
          onSubmitEditing={submit}
        />
      </Grid>
    </Field>
  );
}
