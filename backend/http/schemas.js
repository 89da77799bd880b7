import { z } from 'zod';

export const id = z.guid('This is not a valid id.').toLowerCase();
export const idParams = z.object({ id });

const isPlausibleYear = (iso) => iso >= '1900' && iso < '3000';
const YEAR_SENTENCE = 'Check the year.';

/** Any offset in, UTC out, so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a date and time.' })
  .refine(isPlausibleYear, YEAR_SENTENCE)
  .transform((iso) => new Date(iso).toISOString());

export const date = z.iso.date('Enter a real date.').refine(isPlausibleYear, YEAR_SENTENCE);

/** PostgreSQL refuses NUL, and half an emoji cannot be stored as UTF-8. */
export const isStorable = (value) => value.isWellFormed() && !value.includes('\0');

export const text = (max) =>
  z.string().trim().max(max).refine(isStorable, 'This holds a character that cannot be saved.');

/** Text whose emptiness and length a domain rule checks, in its own words. */
export const typed = text(100_000).default('');

export const queryFlag = z.stringbool({ error: 'Use true or false.' });

export const listQuery = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(50),
  // It can hold a lab test's name, which Unicode folding may make 18 times as long.
  cursor: z.string().max(5000).optional(),
});

// The rest are for replies.

/** A 0/1 column as a boolean. */
export const flag = z.coerce.boolean();
export const optionalText = z.string().nullable();
export const page = (item) => z.object({ items: z.array(item), nextCursor: optionalText });
export const attachment = z.object({ key: z.string(), mimeType: z.string(), name: z.string() });
export const done = z.object({});
