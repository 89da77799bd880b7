import { z } from 'zod';
import { CONTENT_KINDS, TOPICS } from '../../../domain/contentKinds.js';
import { LAB_TESTS } from '../../../domain/labCatalog.js';
import { LEARNER_STATES } from '../../../domain/progress.js';
import { VITAL_TYPES } from '../../../domain/vitals.js';
import {
  flag,
  id,
  instant,
  listQuery,
  optionalText,
  page,
  queryFlag,
  text,
} from '../../http/schemas.js';

const kind = z.enum(Object.keys(CONTENT_KINDS));
const tag = z.enum([...VITAL_TYPES, ...LAB_TESTS.map((test) => test.code)], 'Unknown tag.');
// Only a backstop: domain/content.js holds the real limits, with their sentences.
const prose = text(200_000);

const editable = z
  .object({
    title: prose,
    topic: text(50),
    tags: z.array(tag).max(100),
    coverKey: id.nullable(),
    keyPoints: z.array(prose).max(100),
    body: prose,
    whatToDo: prose,
    videoKey: id.nullable(),
    lessonIds: z.array(id).max(1000),
  })
  .partial();

export const createBody = editable.extend({ id: id.optional(), kind });
export const editBody = editable.extend({ version: z.int32() });

export const feedQuery = listQuery.extend(
  z
    .object({
      adviser: queryFlag,
      authorId: id,
      mine: queryFlag,
      kind,
      topic: z.enum(Object.keys(TOPICS)),
      tag: text(50),
      saved: queryFlag,
      inProgress: queryFlag,
      recommended: queryFlag,
      q: text(100),
    })
    .partial().shape,
);

export const progressBody = z.object({
  position: z.number(),
  watched: z
    .array(z.tuple([z.number(), z.number()]))
    .max(5000)
    .optional(),
  at: instant.nullable(),
});

export const recommendBody = z.object({
  patientIds: z.array(id).max(5000),
  note: prose.default(''),
});

export const progress = z.object({
  opened: z.boolean(),
  position: z.number(),
  fraction: z.number(),
  finished: z.boolean(),
  watched: z.array(z.array(z.number())),
  at: optionalText,
  understoodAt: optionalText,
  askedAt: optionalText,
});

export const card = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.string(),
  summary: z.string(),
  topic: z.string(),
  coverKey: optionalText,
  posterKey: optionalText,
  videoKey: optionalText,
  video: z
    .object({
      key: z.string(),
      state: z.string(),
      durationSeconds: z.number().nullable(),
      width: z.number().nullable(),
      height: z.number().nullable(),
      size: z.coerce.number(),
      ticket: z.string().optional(),
      expiresAt: z.string().optional(),
    })
    .nullable(),
  authorId: z.string(),
  author: z.object({
    id: z.string(),
    displayName: z.string(),
    hospital: optionalText,
    isDoctor: z.boolean(),
  }),
  length: z.number(),
  minutes: z.number(),
  version: z.number(),
  hidden: flag,
  updatedAt: z.string(),
  publishedAt: optionalText,
  editedAt: optionalText,
  saved: z.boolean(),
  recommendation: z.object({ note: z.string(), recommendedAt: z.string() }).nullable(),
  progress,
});

export const item = card.extend({
  tags: z.array(z.string()),
  keyPoints: z.array(z.string()),
  body: z.string(),
  whatToDo: z.string(),
  cues: z.array(z.object({ start: z.number(), end: z.number(), text: z.string() })),
  lessonIds: z.array(z.string()),
  lessons: z.array(card),
});

const state = z.enum(Object.keys(LEARNER_STATES));
export const learners = page(
  z.object({
    patientId: z.string(),
    displayName: z.string(),
    state,
    fraction: z.number(),
    recommendedAt: optionalText,
  }),
).extend({ totals: z.record(state, z.number()), others: z.record(state, z.number()) });
