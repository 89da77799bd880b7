import { useRef, useState } from 'react';
import { get, set, useForm } from 'react-hook-form';

// `validate(values)` returns { field: sentence }, as domain/ and the server do.
export function useSaveForm({ defaultValues, validate = () => ({}), save, onSaved }) {
  const [failure, setFailure] = useState(null);
  const saving = useRef(false);
  const savedValues = useRef(null);
  const form = useForm({
    defaultValues,
    resolver(values) {
      const errors = {};
      for (const [name, message] of Object.entries(validate(values)))
        set(errors, name, { type: 'rule', message });
      return { values, errors };
    },
  });
  const { isDirty } = form.formState;

  function showFailure(error, values) {
    const problems = Object.entries(error.fields ?? {});
    const hasField = ([name]) => get(values, name) !== undefined;
    for (const [name, message] of problems.filter(hasField))
      form.setError(name, { type: 'server', message });
    const others = problems.filter((problem) => !hasField(problem)).map(([, message]) => message);
    if (problems.length === 0) setFailure(error);
    else if (others.length > 0) setFailure({ message: others.join(' ') });
  }

  const submit = form.handleSubmit(async (values) => {
    if (saving.current) return;
    saving.current = true;
    setFailure(null);
    try {
      const result = await save(values);
      savedValues.current = JSON.stringify(form.getValues());
      onSaved?.(result, values);
    } catch (error) {
      showFailure(error, values);
    } finally {
      saving.current = false;
    }
  });

  function reset(...args) {
    setFailure(null);
    form.reset(...args);
    // isDirty lags by a render, and the screen may close before that.
    savedValues.current = JSON.stringify(form.getValues());
  }

  const hasUnsaved = () => isDirty && savedValues.current !== JSON.stringify(form.getValues());
  return { ...form, submit, reset, failure, hasUnsaved };
}
