import { useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import { Field } from './Field';

// Holds local text, or '' when empty: YYYY-MM-DD for mode "date", HH:mm for "time".
export function DateField({ form, name, label, hint, mode = 'date', optional, fieldStyle }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={fieldStyle}>
      <DateInput
        label={label}
        mode={mode}
        optional={optional}
        value={field.value ?? ''}
        onChange={field.onChange}
      />
    </Field>
  );
}
