import { z } from 'zod';
import { CHANNELS } from '../../../domain/questions.js';
import {
  attachment,
  flag,
  id,
  listQuery,
  optionalText,
  queryFlag,
  typed,
} from '../../http/schemas.js';

const channel = z.enum(CHANNELS.map(({ value }) => value));

export const questionBody = z.object({
  id: id.optional(),
  channel,
  title: typed,
  body: typed,
  topic: typed,
  imageKeys: z.array(id).default([]),
});
export const answerBody = z.object({ id: id.optional(), body: typed });
export const answerParams = z.object({ id, answerId: id });

export const questionsQuery = listQuery.extend({
  channel: channel.default('specialist'),
  unanswered: queryFlag.optional(),
  mine: queryFlag.optional(),
});

const post = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  hidden: flag,
  createdAt: z.string(),
});

export const question = post.extend({
  channel: z.string(),
  title: z.string(),
  topic: z.string(),
  answerCount: z.number(),
  imageKeys: z.array(z.string()),
  images: z.array(attachment),
});

export const answer = post.extend({
  questionId: z.string(),
  byVerifiedDoctor: z.boolean(),
  hospital: optionalText,
  disclaimer: optionalText,
  helpfulCount: z.number(),
  votedHelpful: flag,
});
