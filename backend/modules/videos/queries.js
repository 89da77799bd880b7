const videosWithFiles = (db) =>
  db.selectFrom('videos').innerJoin('files', 'files.key', 'videos.key');

const withOwner = (db) =>
  videosWithFiles(db).selectAll('videos').select(['files.ownerId', 'files.name']);

export const findVideo = (db, key) =>
  withOwner(db).where('videos.key', '=', key).executeTakeFirst();

export const nextWaiting = (db, method) =>
  withOwner(db)
    .where('state', '=', 'processing')
    .where('method', '=', method)
    .orderBy('videos.createdAt')
    .limit(1)
    .executeTakeFirst();

export async function countWaiting(db, ownerId) {
  const { count } = await videosWithFiles(db)
    .select(({ fn }) => fn.countAll().as('count'))
    .where('state', '=', 'processing')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return Number(count);
}
