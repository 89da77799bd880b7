import { useQuery } from '@tanstack/react-query';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { itemQuery } from '../../../services/content';
import { currentProgress, markUnderstood } from '../../../services/contentProgress';
import { copiesQuery } from '../../../services/savedCopies';
import { useUser } from '../../../services/session';
import { ReportButton } from '../../moderation/components/ReportButton';
import { useAskAuthor } from '../hooks/useAskAuthor';
import { useFromProgress } from '../hooks/useProgress';

function Understanding({ item, placeNow = () => currentProgress(item).position }) {
  const askAt = useAskAuthor(item);
  const understoodAt = useFromProgress(() => currentProgress(item).understoodAt);
  const seenByDoctor = useUser().adviser?.id === item.authorId;
  return (
    <Card inset title="Was this clear?">
      {understoodAt ? (
        <Notice tone="good" message="You said that you understand this." />
      ) : (
        <ActionButton icon="check" label="I understand" action={() => markUnderstood(item)} />
      )}
      {askAt && (
        <Button
          variant="outlined"
          icon="help-outline"
          label="I have a question"
          onPress={() => askAt(placeNow())}
        />
      )}
      {seenByDoctor && <Text variant="muted">Your doctor sees your progress and your answer.</Text>}
    </Card>
  );
}

function NextLesson({ item, courseId }) {
  const go = useGo();
  const copy = useQuery(copiesQuery()).data?.find(({ id }) => id === courseId);
  const course = useQuery(itemQuery(courseId)).data ?? copy;
  const at = course?.lessonIds.indexOf(item.id) ?? -1;
  if (at === -1) return null;
  const next = course.lessons[at + 1];
  return (
    <Card inset title={`Lesson ${at + 1} of ${course.lessons.length}`} icon="school">
      <Text>{next ? `Next: ${next.title}` : `This is the last lesson of “${course.title}”.`}</Text>
      <Button
        variant="outlined"
        icon={next ? 'arrow-forward' : 'list'}
        label={next ? 'Next lesson' : 'Back to the course'}
        onPress={() => (next ? go.replace('Content', { id: next.id, courseId }) : go.back())}
      />
    </Card>
  );
}

export function ItemEnding({ item, courseId, placeNow }) {
  const user = useUser();
  const go = useGo();
  const isStory = item.kind === 'experience';
  const isOwn = item.authorId === user.id;
  return (
    <>
      {!isStory && user.role === 'patient' && <Understanding item={item} placeNow={placeNow} />}
      {courseId && <NextLesson item={item} courseId={courseId} />}
      {isStory && !isOwn && !item.hidden && (
        <ReportButton targetType="content" targetId={item.id} />
      )}
      {isStory && isOwn && (
        <Button
          variant="outlined"
          icon="edit"
          label="Edit or delete"
          onPress={() => go.to('ExperienceForm', { id: item.id })}
        />
      )}
    </>
  );
}
