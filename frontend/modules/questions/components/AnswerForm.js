import { validateAnswer } from '../../../../domain/questions.js';
import { Card } from '../../../components/Card';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useDraftId } from '../../../hooks/useDraftId';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { answerQuestion } from '../../../services/questions';

export function AnswerForm({ questionId }) {
  const form = useSaveForm({
    defaultValues: { body: '' },
    validate: validateAnswer,
    save: useDraftId((answer) => answerQuestion(questionId, answer)),
    onSaved: () => form.reset(),
  });
  useLeaveGuard(() => form.getValues('body').trim() !== '');
  return (
    <Card>
      <TextField
        form={form}
        name="body"
        label="Your answer"
        hint="Everyone in the app can read it."
        multiline
        readOnly={form.formState.isSubmitting}
      />
      <SubmitButton form={form} icon="send" label="Post answer" quiet />
    </Card>
  );
}
