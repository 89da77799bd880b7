import { useState } from 'react';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { preloadSession } from '../../../navigation/Session';
import { requestCode, verifyCode } from '../../../services/signIn';

export function useSignIn() {
  const [sentTo, setSentTo] = useState(null);

  const codeForm = useSaveForm({
    defaultValues: { code: '' },
    validate: ({ code }) => (code.trim() ? {} : { code: 'Enter the 6 digits that we sent you.' }),
    save: ({ code }) => verifyCode(sentTo, code),
  });

  const identityForm = useSaveForm({
    defaultValues: { identity: '' },
    validate: ({ identity }) =>
      identity.trim() ? {} : { identity: 'Enter your phone number or e-mail.' },
    save: ({ identity }) => requestCode(identity),
    onSaved(_reply, { identity }) {
      codeForm.reset();
      setSentTo(identity.trim());
      // The rest of the app loads while the user looks for the code.
      preloadSession();
    },
  });

  return { sentTo, identityForm, codeForm, startOver: () => setSentTo(null) };
}
