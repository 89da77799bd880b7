import { Button } from '../Button';
import { Stack } from '../Layout';
import { Notice } from '../Notice';

export function SubmitButton({ form, label, quiet, ...button }) {
  const { failure, formState, submit } = form;
  // On a long form the field at fault may be out of sight; a short one can be `quiet`.
  const invalid = !quiet && Object.keys(formState.errors).length > 0;
  return (
    <Stack>
      {failure && <Notice tone="error" message={failure.message} />}
      {invalid && !failure && (
        <Notice tone="advisory" message="Please check the message in red above." />
      )}
      <Button
        {...button}
        label={failure?.retryable ? 'Try again' : label}
        busy={formState.isSubmitting}
        onPress={() => submit()}
      />
    </Stack>
  );
}
