import { picturesOf, readingBlocks } from '../../../domain/article.js';
import { blockText, readingMinutes } from '../../../domain/articleText.js';
import { validateDraft, validateForPublishing } from '../../../domain/content.js';
import { LESSON_KINDS } from '../../../domain/contentKinds.js';
import { nowIso } from '../../database/queries.js';
import { assertValid, invalid } from '../../http/errors.js';
import { attachFiles, detachFiles, IMAGE_TYPES } from '../files/attachments.js';
import { searchForm } from './grams.js';
import { publishedTexts, updateSearchIndex } from './searchIndex.js';
import { checkedVideo } from './videos.js';
import { isPublic } from './visibility.js';

export const FILE_USES = ['contentCover', 'contentPicture', 'contentVideo'];
const SUMMARY_LENGTH = 160;
const STORED_AS_GIVEN = [
  ...['id', 'authorId', 'kind', 'title', 'topic', 'coverKey', 'videoKey', 'body', 'whatToDo'],
  ...['version', 'createdAt', 'firstPublishedAt', 'publishedAt', 'editedAt'],
];

function summaryOf(item, blocks) {
  const paragraph = blocks.find((block) => block.type === 'paragraph');
  const opening = item.keyPoints.find(Boolean) ?? (paragraph ? blockText(paragraph) : '');
  const characters = [...opening.replace(/\s+/g, ' ')];
  const cut = characters.slice(0, SUMMARY_LENGTH).join('');
  return characters.length > SUMMARY_LENGTH ? `${cut.replace(/ \w*$/, '')}…` : cut;
}

function sizeOf(item, blocks, video) {
  if (item.kind === 'course') return { length: item.lessonIds.length, minutes: 0 };
  if (item.kind !== 'video') return { length: blocks.length, minutes: readingMinutes(blocks) };
  const length = video?.durationSeconds ?? 0;
  return { length, minutes: Math.max(1, Math.round(length / 60)) };
}

/** The row for an item: what its author gave, and what lists and search need worked out. */
export function toRow(item, blocks, video) {
  const texts = [item.title, ...blocks.map(blockText), ...item.cues.map((cue) => cue.text)];
  return {
    ...Object.fromEntries(STORED_AS_GIVEN.map((name) => [name, item[name]])),
    ...sizeOf(item, blocks, video),
    keyPoints: JSON.stringify(item.keyPoints),
    cues: JSON.stringify(item.cues),
    summary: summaryOf(item, blocks),
    searchText: searchForm(texts.join('\n')),
    updatedAt: nowIso(),
  };
}

async function checkLessons(trx, { lessonIds, authorId, publishedAt }) {
  if (lessonIds.length === 0) return;
  const lessons = await trx
    .selectFrom('content')
    .select(['title', 'publishedAt', 'hidden'])
    .where('id', 'in', lessonIds)
    .where('authorId', '=', authorId)
    .where('kind', 'in', LESSON_KINDS)
    .execute();
  if (lessons.length < lessonIds.length) {
    throw invalid({ lessonIds: 'Each lesson must be one of your own articles or videos.' });
  }
  const draft = publishedAt && lessons.find((lesson) => !isPublic(lesson));
  if (draft) throw invalid({ lessonIds: `Publish the lesson “${draft.title}” first.` });
}

async function attachMedia(trx, item, blocks) {
  const attach = (type, field, keys, accept = IMAGE_TYPES) => {
    const record = { type, id: item.id, ownerId: item.authorId };
    return attachFiles(trx, { ...record, field, accept, keys: keys.filter(Boolean) });
  };
  const pictureKeys = picturesOf(blocks).map((picture) => picture.key);
  await attach('contentCover', 'coverKey', [item.coverKey]);
  await attach('contentPicture', 'body', pictureKeys);
  await attach('contentVideo', 'videoKey', [item.videoKey], ['video/mp4']);
}

async function replaceRows(trx, table, column, id, rows) {
  await trx.deleteFrom(table).where(column, '=', id).execute();
  if (rows.length === 0) return;
  await trx
    .insertInto(table)
    .values(rows.map((row) => ({ ...row, [column]: id })))
    .execute();
}

/** Every create, edit and publish ends here, so a published item is always complete. */
export async function storeItem(trx, item) {
  assertValid(item.publishedAt ? validateForPublishing(item) : validateDraft(item));
  await checkLessons(trx, item);
  const video = await checkedVideo(trx, item);
  const blocks = readingBlocks(item);
  const { id, ...columns } = toRow(item, blocks, video);
  await updateSearchIndex(trx, { id, ...columns });
  await trx
    .insertInto('content')
    .values({ id, ...columns })
    .onConflict((clash) => clash.column('id').doUpdateSet(columns))
    .execute();
  const { authorId, publishedAt } = item;
  const tags = [...new Set(item.tags)].map((tag) => ({ tag, authorId, publishedAt }));
  const lessons = item.lessonIds.map((lessonId, place) => ({ lessonId, place }));
  await replaceRows(trx, 'contentTags', 'contentId', id, tags);
  await replaceRows(trx, 'contentLessons', 'courseId', id, lessons);
  await attachMedia(trx, item, blocks);
}

/** `ids` is a list or a subquery. Progress, saves, tags and places in courses go with them. */
export async function deleteItems(trx, ids) {
  for (const type of FILE_USES) await detachFiles(trx, type, ids);
  for (const { id } of await publishedTexts(trx).where('id', 'in', ids).execute()) {
    await updateSearchIndex(trx, { id, publishedAt: null });
  }
  await trx.deleteFrom('content').where('id', 'in', ids).execute();
}

/** For account deletion. Published items stay, with their media, under "deleted user". */
export async function eraseContentOf(trx, userId) {
  for (const table of ['contentProgress', 'contentSaves', 'contentRecommendations']) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  const own = trx.selectFrom('content').select('id').where('authorId', '=', userId);
  await deleteItems(trx, own.where('publishedAt', 'is', null));
}
