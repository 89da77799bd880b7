import { useEffect } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { NOTICE_MS, useSettling } from './taps/useSettling';
import { Text } from './Text';

const useQuestion = create(() => ({ question: null }));

// Resolves to true or false. Takes { title, message, confirmLabel, cancelLabel?, danger? }.
export const confirm = (question) =>
  new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));

export function ConfirmDialog() {
  const { question } = useQuestion();
  // A question left open when a session ends must not be put to the next account.
  useEffect(() => () => useQuestion.setState({ question: null }), []);
  // The focus lands on the first button, where a second Enter would confirm unread.
  const { settling } = useSettling(NOTICE_MS, question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, resolve } = question;
  function answer(confirmed) {
    useQuestion.setState({ question: null });
    resolve(confirmed);
  }
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      {Boolean(message) && <Text>{message}</Text>}
      <Button
        variant={danger ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={() => settling || answer(true)}
      />
      <Button variant="outlined" label={cancelLabel} onPress={() => answer(false)} />
    </Dialog>
  );
}
