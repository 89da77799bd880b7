import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { useExperienceForm } from '../hooks/useExperienceForm';
import { TOPIC_OPTIONS } from '../topics';

export function ExperienceForm({ story }) {
  const { form, remove } = useExperienceForm(story);
  return (
    <>
      <Notice message="Everyone who uses the app can read your story, with your name. You are responsible for what you write." />
      <Card>
        <TextField form={form} name="title" label="Title" />
        <TextField
          form={form}
          name="body"
          label="Your story"
          multiline
          style={{ minHeight: 220 }}
        />
        <ChoiceField form={form} name="topic" label="Topic" options={TOPIC_OPTIONS} />
      </Card>
      <SubmitButton form={form} label={story ? 'Save changes' : 'Post my story'} />
      {story && (
        <ActionButton
          variant="danger"
          label="Delete"
          ask={{ title: 'Delete your story?', danger: true }}
          action={remove}
        />
      )}
    </>
  );
}
