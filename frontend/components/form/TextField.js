import { useController } from 'react-hook-form';
import { Field } from './Field';
import { InputBox } from './InputBox';

export function TextField({
  form,
  name,
  label,
  hint,
  fieldStyle,
  onChangeText,
  inputRef,
  ...input
}) {
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={error?.message} style={fieldStyle}>
      <InputBox
        aria-label={label}
        ref={(box) => {
          field.ref(box);
          if (inputRef) inputRef.current = box;
        }}
        value={field.value ?? ''}
        invalid={Boolean(error)}
        onBlur={field.onBlur}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        {...input}
      />
    </Field>
  );
}
