import { useWatch } from 'react-hook-form';
import { TOPICS } from '../../../../domain/contentKinds.js';
import { CHANNELS, validateQuestion } from '../../../../domain/questions.js';
import { Card } from '../../../components/Card';
import { AttachmentsField } from '../../../components/files/AttachmentsField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useDraftId } from '../../../hooks/useDraftId';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { askQuestion } from '../../../services/questions';
import { WHO_ANSWERS } from '../wording';

const TOPIC_CHOICES = Object.values(TOPICS).map((label) => ({ value: label, label }));

export function QuestionForm({ channel, onPosted }) {
  const form = useSaveForm({
    defaultValues: { channel, title: '', body: '', topic: '', images: [] },
    validate: validateQuestion,
    save: useDraftId(askQuestion),
    onSaved: onPosted,
  });
  useLeaveGuard(form.hasUnsaved);
  const hint = WHO_ANSWERS[useWatch({ control: form.control, name: 'channel' })];
  return (
    <Card>
      <ChoiceField form={form} name="channel" label="Who to ask" hint={hint} options={CHANNELS} />
      <TextField form={form} name="title" label="Your question" hint="In one line." />
      <TextField
        form={form}
        name="body"
        label="Details"
        hint="Everyone in the app can read this, with your name. Leave out private details."
        multiline
      />
      <ChoiceField form={form} name="topic" label="Topic" options={TOPIC_CHOICES} />
      <AttachmentsField form={form} name="images" label="Photos (optional)" photosOnly />
      <SubmitButton form={form} icon="send" label="Post question" />
    </Card>
  );
}
