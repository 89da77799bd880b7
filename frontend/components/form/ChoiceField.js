import { useController } from 'react-hook-form';
import { Chips } from '../Chips';
import { Field } from './Field';

export function ChoiceField({ form, name, label, hint, onChange, ...chips }) {
  const { field, fieldState } = useController({ control: form.control, name });
  function choose(value) {
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips {...chips} label={label} value={field.value} onChange={choose} />
    </Field>
  );
}
