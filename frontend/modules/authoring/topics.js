import { TOPICS } from '../../../domain/contentKinds.js';

export const TOPIC_OPTIONS = Object.entries(TOPICS).map(([value, label]) => ({ value, label }));
