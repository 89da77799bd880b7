import { z } from 'zod';
import { TARGET_TYPES } from '../../../domain/moderation.js';
import { attachment, flag, id, listQuery, optionalText, typed } from '../../http/schemas.js';

const target = z.object({ targetType: z.enum(Object.keys(TARGET_TYPES)), targetId: id });

export const reportBody = target.extend({ reason: typed });
export const decisionBody = target.extend({ hidden: z.boolean() });
export const reportsQuery = listQuery.extend({
  state: z.enum(['open', 'resolved']).default('open'),
});

export const report = z.object({
  id: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  reporterId: z.string(),
  reason: z.string(),
  state: z.string(),
  createdAt: z.string(),
});

const post = z.object({
  authorName: z.string(),
  title: optionalText,
  body: z.string(),
  images: z.array(attachment),
  hidden: flag,
  link: z.string(),
});

export const reportedPost = report.extend({ reasons: z.array(z.string()), post: post.nullable() });
