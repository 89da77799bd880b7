import { ActionButton } from '../../../components/ActionButton';
import { SubmitButton } from '../../../components/form/SubmitButton';

const ASK = {
  discard: {
    title: 'Discard your changes?',
    message: 'The published version stays as it is.',
    danger: true,
  },
  unpublish: { title: 'Unpublish this?', message: 'It becomes a draft that only you can see.' },
  remove: {
    title: 'Delete this for good?',
    message: 'It also leaves your courses, and patients lose their place in it.',
    danger: true,
  },
};

export function EditorActions({ editor }) {
  const published = Boolean(editor.item?.publishedAt);
  return (
    <>
      <SubmitButton
        form={editor.form}
        icon="publish"
        label={published ? 'Publish changes' : 'Publish'}
      />
      {published && editor.unsaved && (
        <ActionButton
          variant="outlined"
          label="Discard changes"
          ask={ASK.discard}
          action={editor.discardChanges}
        />
      )}
      {published && (
        <ActionButton
          variant="outlined"
          icon="visibility-off"
          label="Unpublish"
          ask={ASK.unpublish}
          action={editor.unpublish}
        />
      )}
      <ActionButton
        variant="danger"
        icon="delete-outline"
        label="Delete"
        ask={ASK.remove}
        action={editor.remove}
      />
    </>
  );
}
