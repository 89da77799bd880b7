import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useGo } from '../../../navigation/useGo';

function describe({ item, unsaved, error }) {
  if (error && unsaved)
    return { tone: 'advisory', icon: 'cloud-off', label: 'Kept on this device only' };
  if (item?.publishedAt) {
    return unsaved
      ? { tone: 'advisory', icon: 'edit', label: 'Changes not published' }
      : { tone: 'good', label: 'Published' };
  }
  if (unsaved) return { icon: 'sync', label: 'Saving…' };
  return item ? { tone: 'good', label: 'Draft saved' } : { icon: 'edit', label: 'New draft' };
}

export const SaveStatus = ({ editor }) => <Badge {...describe(editor)} />;

export function SaveProblems({ editor: { error, unsaved, forkedFrom } }) {
  const go = useGo();
  return (
    <>
      {error && unsaved && !error.retryable && (
        <Notice
          tone="error"
          title="Not saved"
          message={Object.values(error.fields ?? {}).join(' ') || error.message}
        />
      )}
      {forkedFrom && (
        <Notice
          tone="advisory"
          title="This was changed somewhere else"
          message="Your text was not saved over it. Both are kept: yours is now this separate draft."
        >
          <Button
            variant="outlined"
            label="Open the other version"
            onPress={() => go.replace('ContentEditor', { id: forkedFrom })}
          />
        </Notice>
      )}
    </>
  );
}
