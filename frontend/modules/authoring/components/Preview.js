import { Reader } from '../../content/components/Reader';
import { VideoLesson } from '../../videos/components/VideoLesson';
import { fieldsOf } from '../draftValues';

const UNWATCHED = { position: 0, watched: [], finished: false };
const untracked = () => {};

// The patient's own reader and player, over what is in the form now.
export function Preview({ editor: { form, id, kind, item } }) {
  const fields = fieldsOf(form.getValues());
  const shown = {
    ...item,
    ...fields,
    id,
    kind,
    ...(kind === 'course' && { length: fields.lessonIds.length }),
  };
  const player = item?.video && (
    <VideoLesson
      item={{ ...item, progress: UNWATCHED }}
      onProgress={untracked}
      onPosition={untracked}
    />
  );
  return <Reader item={shown} actions={player} />;
}
