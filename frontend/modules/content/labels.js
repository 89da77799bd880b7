import { CONTENT_KINDS } from '../../../domain/contentKinds.js';

export const KIND_ICONS = {
  article: 'article',
  video: 'play-circle',
  course: 'school',
  experience: 'record-voice-over',
};

export const TOPIC_ICONS = {
  general: 'menu-book',
  diet: 'restaurant',
  bloodPressure: 'monitor-heart',
  tests: 'science',
  medicines: 'medication',
  dialysis: 'water-drop',
  transplant: 'volunteer-activism',
  living: 'directions-walk',
};

export function kindAndLength({ kind, length, minutes }) {
  const lessons = kind === 'course' && `${length} ${length === 1 ? 'lesson' : 'lessons'}`;
  return [CONTENT_KINDS[kind], lessons, minutes && `${minutes} min`].filter(Boolean).join(' · ');
}

export function progressWords(kind, fraction) {
  const verb = { video: 'watched', course: 'done' }[kind] ?? 'read';
  return `${Math.round(fraction * 100)}% ${verb}`;
}
