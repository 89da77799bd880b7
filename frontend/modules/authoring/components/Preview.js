import { useQuery } from '@tanstack/react-query';
import { ListRow } from '../../../components/ListRow';
import { itemQuery } from '../../../services/content';
import { Reader } from '../../content/components/Reader';
import { KIND_ICONS, kindAndLength } from '../../content/labels';
import { VideoLesson } from '../../videos/components/VideoLesson';
import { fieldsOf } from '../draftValues';

const UNWATCHED = { position: 0, watched: [], finished: false };
const untracked = () => {};

function Lesson({ id, place }) {
  const { data } = useQuery(itemQuery(id));
  if (!data) return null;
  return (
    <ListRow
      icon={KIND_ICONS[data.kind]}
      title={`${place + 1}. ${data.title}`}
      detail={kindAndLength(data)}
    />
  );
}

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
  const lessons = fields.lessonIds.map((each, at) => <Lesson key={each} id={each} place={at} />);
  return <Reader item={shown} actions={player || lessons} />;
}
