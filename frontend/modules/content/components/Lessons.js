import { StyleSheet, View } from 'react-native';
import { isLessonDone } from '../../../../domain/progress.js';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { currentProgress } from '../../../services/contentProgress';
import { colors, tones } from '../../../theme';
import { useOpenItem } from '../hooks/useOpenItem';
import { useFromProgress, useProgress } from '../hooks/useProgress';
import { KIND_ICONS, kindAndLength } from '../labels';
import { ProgressLine } from './ProgressLine';

export function Lessons({ course }) {
  const open = useOpenItem();
  const { lessons } = course;
  const { fraction, finished, position } = useProgress(course);
  const openLesson = ({ id }) => open(id, { courseId: course.id });
  const done = useFromProgress(() => lessons.map(currentProgress).map(isLessonDone));
  function standingOf(at) {
    if (done[at]) return ' · Done';
    return at === position && fraction > 0 ? ' · Next' : '';
  }
  if (lessons.length === 0) return <Text>This course has no lessons at the moment.</Text>;
  return (
    <Stack>
      <Text variant="heading">{`${done.filter(Boolean).length} of ${lessons.length} lessons done`}</Text>
      <ProgressLine kind="course" progress={{ opened: true, fraction, finished }} />
      {!finished && (
        <Button
          icon="play-arrow"
          label={fraction > 0 ? 'Next lesson' : 'Start the course'}
          onPress={() => openLesson(lessons[position])}
        />
      )}
      {lessons.map((lesson, at) => (
        <View key={lesson.id} style={styles.lesson}>
          <ListRow
            icon={KIND_ICONS[lesson.kind]}
            title={`${at + 1}. ${lesson.title}`}
            detail={`${kindAndLength(lesson)}${standingOf(at)}`}
            trailing={done[at] ? <Icon name="check-circle" color={tones.good.color} /> : undefined}
            onPress={() => openLesson(lesson)}
          />
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  lesson: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
});
