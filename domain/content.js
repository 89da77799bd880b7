import { parseArticle, picturesOf } from './article.js';
import { shapeProblem } from './articleLexer.js';
import { TOPICS } from './contentKinds.js';
import { withoutBlanks } from './fields.js';

const CONTENT_LIMITS = {
  title: 200,
  body: 50000,
  experienceBody: 5000,
  whatToDo: 2000,
  keyPoints: 8,
  keyPoint: 300,
  tags: 12,
  lessons: 50,
  pictures: 30,
  note: 500,
  recipients: 500,
};

const isBlank = (text) => (text ?? '').trim() === '';
const tooLong = (text, limit) =>
  (text ?? '').length > limit && `Use at most ${limit} characters. This has ${text.length}.`;

function keyPointsProblem(points) {
  const { keyPoints, keyPoint } = CONTENT_LIMITS;
  if (points.length > keyPoints) return `Give at most ${keyPoints} key points.`;
  const long = points.some((point) => point.length > keyPoint);
  return long && `Keep each key point within ${keyPoint} characters.`;
}

function lessonsProblem(kind, ids) {
  const { lessons } = CONTENT_LIMITS;
  if (ids.length > 0 && kind !== 'course') return 'Only a course has lessons.';
  if (ids.length > lessons) return `A course can have at most ${lessons} lessons.`;
  return new Set(ids).size < ids.length && 'A lesson can be in a course only once.';
}

/** A draft may be incomplete; it only has to be within the limits. */
export function validateDraft(item) {
  const limits = CONTENT_LIMITS;
  return withoutBlanks({
    title: tooLong(item.title, limits.title),
    body: tooLong(item.body, item.kind === 'experience' ? limits.experienceBody : limits.body),
    whatToDo: tooLong(item.whatToDo, limits.whatToDo),
    keyPoints: keyPointsProblem(item.keyPoints ?? []),
    topic: item.topic != null && !Object.keys(TOPICS).includes(item.topic) && 'Choose a topic.',
    tags: (item.tags ?? []).length > limits.tags && `Choose at most ${limits.tags} tags.`,
    videoKey: item.videoKey && item.kind !== 'video' && 'Only a video item holds a video.',
    lessonIds: lessonsProblem(item.kind, item.lessonIds ?? []),
  });
}

function markdownProblem(markdown, whenEmpty) {
  const problem = shapeProblem((markdown ?? '').replace(/\r\n?/g, '\n'));
  if (problem) return problem;
  const blocks = parseArticle(markdown);
  if (blocks.length === 0) return whenEmpty;
  const pictures = picturesOf(blocks);
  if (pictures.length > CONTENT_LIMITS.pictures) {
    return `Use at most ${CONTENT_LIMITS.pictures} pictures.`;
  }
  const undescribed = pictures.some((picture) => picture.description === '');
  return undescribed && 'Describe each picture, for people who cannot see it.';
}

function bodyProblem({ kind, body }) {
  if (kind === 'experience') return isBlank(body) && 'Write your story.';
  return markdownProblem(body, kind === 'article' && 'Write the article.');
}

/** What must hold for an item to be published, and after every edit while it is. */
export function validateForPublishing(item) {
  const overLimits = validateDraft(item);
  return withoutBlanks({
    ...overLimits,
    title: overLimits.title ?? (isBlank(item.title) && 'Give it a title.'),
    body: overLimits.body ?? bodyProblem(item),
    whatToDo: overLimits.whatToDo ?? markdownProblem(item.whatToDo),
    videoKey: overLimits.videoKey ?? (item.kind === 'video' && !item.videoKey && 'Add a video.'),
    lessonIds:
      overLimits.lessonIds ??
      (item.kind === 'course' && !item.lessonIds?.length && 'Add at least one lesson.'),
  });
}

export function validateRecommendation({ patientIds, note }) {
  const { recipients } = CONTENT_LIMITS;
  return withoutBlanks({
    patientIds:
      (patientIds.length === 0 && 'Choose at least one patient.') ||
      (patientIds.length > recipients && `Choose at most ${recipients} patients at a time.`),
    note: tooLong(note, CONTENT_LIMITS.note),
  });
}
