import { isOneOf, textProblem, withoutBlanks } from './fields.js';
import { MAX_ATTACHMENTS } from './files.js';

export const CHANNELS = [
  { value: 'specialist', label: 'Specialists' },
  { value: 'community', label: 'Community' },
];

const QUESTION_LIMITS = { title: 150, body: 4000, topic: 40, answer: 4000 };
export const QUESTIONS_PER_HOUR = { specialist: 10, community: 30 };

export function validateQuestion({ channel, title, body, topic, imageKeys = [] }) {
  return withoutBlanks({
    channel: !isOneOf(CHANNELS, channel) && 'Choose who to ask.',
    title: textProblem(title, QUESTION_LIMITS.title, 'Write your question in one line.'),
    body: textProblem(body, QUESTION_LIMITS.body, 'Say a little more about it.'),
    topic: textProblem(topic, QUESTION_LIMITS.topic, 'Choose a topic.'),
    imageKeys: imageKeys.length > MAX_ATTACHMENTS && `Add at most ${MAX_ATTACHMENTS} photos.`,
  });
}

export const validateAnswer = ({ body }) =>
  withoutBlanks({ body: textProblem(body, QUESTION_LIMITS.answer, 'Write your answer.') });

export const mayAnswer = (role, channel) =>
  role === 'doctor' || (role === 'patient' && channel === 'community');
