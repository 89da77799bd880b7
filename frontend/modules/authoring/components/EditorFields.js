import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { useTextScale } from '../../../theme';
import { TOPIC_OPTIONS } from '../topics';
import { FormattedField } from './FormattedField';
import { LessonsField } from './LessonsField';
import { PictureField } from './PictureField';
import { TagsField } from './TagsField';
import { VideoFields } from './VideoFields';

export function EditorFields({ editor }) {
  const { form, kind } = editor;
  const isArticle = kind === 'article';
  const scale = useTextScale();
  return (
    <>
      <Card>
        <TextField form={form} name="title" label="Title" />
        {kind === 'video' && <VideoFields editor={editor} />}
        {kind === 'course' && <LessonsField form={form} />}
      </Card>
      <Card>
        <TextField
          form={form}
          name="keyPoints"
          label="Key points"
          hint="One to a line. Patients see these first."
          multiline
          style={{ minHeight: 170 * scale }}
        />
        <FormattedField
          form={form}
          name="body"
          label={isArticle ? 'Article' : 'Description'}
          basic={!isArticle}
        />
        <FormattedField
          form={form}
          name="whatToDo"
          label="What to do"
          hint="Patients see this last."
          basic
        />
      </Card>
      <Card>
        <ChoiceField form={form} name="topic" label="Topic" options={TOPIC_OPTIONS} />
        <TagsField form={form} />
        <PictureField form={form} name="coverKey" label="Cover (optional)" noun="cover" />
      </Card>
    </>
  );
}
