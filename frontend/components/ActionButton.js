import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { confirm } from './ConfirmDialog';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { useLayer } from './taps/Layer';
import { useDecision } from './taps/useDecision';
import { ignoreTapsWhile, READ_MS, useSettlingInPlace } from './taps/useSettling';

// A button for one server call: it asks first if told to, shows that it is busy, and shows a failure.
// It ignores a press until it could be read: after it appears, moves, or gets a new label or `subject`.
// If the call takes the button's card away, `outcome` is the { icon, label } left in its place.
export function ActionButton({ action, ask, outcome, subject, ...button }) {
  const decide = useDecision();
  const { run, busy, error } = useAction(outcome ? () => decide(outcome, action) : action);
  const { inFront } = useLayer();
  const { ref, settling } = useSettlingInPlace(READ_MS, `${inFront} ${button.label} ${subject}`);
  async function press() {
    // A key or a screen reader presses without a pointer.
    if (settling) return;
    if (!ask || (await confirm({ confirmLabel: button.label, ...ask }))) run();
  }
  return (
    <Stack gap="sm" ref={ref} {...ignoreTapsWhile(settling, { maxWidth: '100%' })}>
      <Button {...button} busy={busy} onPress={press} />
      {error && <Notice tone="error" message={error.message} />}
    </Stack>
  );
}
