import { useController } from 'react-hook-form';
import { Field } from './Field';
import { InputBox } from './InputBox';

// With `errorApart`, the caller shows the message.
export function TextField({
  form,
  name,
  label,
  hint,
  fieldStyle,
  onChangeText,
  inputRef,
  errorApart,
  ...input
}) {
  const {
    field,
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field
      label={label}
      hint={hint}
      error={errorApart ? undefined : error?.message}
      style={fieldStyle}
    >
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
