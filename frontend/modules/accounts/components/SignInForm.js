import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { useSession } from '../../../services/session';
import { useSignIn } from '../hooks/useSignIn';

export function SignInForm() {
  const { sentTo, identityForm, codeForm, startOver } = useSignIn();
  const expired = useSession((session) => session.expired);

  if (sentTo) {
    return (
      <Card key="code" title="Enter your code">
        <TextField
          form={codeForm}
          name="code"
          label="6-digit code"
          hint={`We sent it to ${sentTo}.`}
          icon="lock"
          big
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={() => codeForm.submit()}
        />
        <SubmitButton form={codeForm} label="Sign in" quiet />
        <Button variant="text" label="Get a new code" onPress={startOver} />
      </Card>
    );
  }
  return (
    <Card key="identity" title="Sign in or join">
      {expired && (
        <Notice message="Your session has ended. Sign in again; anything unsent is kept." />
      )}
      <TextField
        form={identityForm}
        name="identity"
        label="Phone number or e-mail"
        hint="We will send you a code. There is no password."
        icon="person"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        onSubmitEditing={() => identityForm.submit()}
      />
      <SubmitButton form={identityForm} label="Send code" quiet />
    </Card>
  );
}
