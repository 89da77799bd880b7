import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { confirm } from './ConfirmDialog';
import { Stack } from './Layout';
import { Notice } from './Notice';

// A button for one server call: it asks first if told to, shows that it is busy, and shows a failure.
export function ActionButton({ action, ask, ...button }) {
  const { run, busy, error } = useAction(action);
  async function press() {
    if (!ask || (await confirm({ confirmLabel: button.label, ...ask }))) run();
  }
  return (
    <Stack gap="sm" style={{ maxWidth: '100%' }}>
      <Button {...button} busy={busy} onPress={press} />
      {error && <Notice tone="error" message={error.message} />}
    </Stack>
  );
}
