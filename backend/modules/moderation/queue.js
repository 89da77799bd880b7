import { TARGET_TYPES } from '../../../domain/moderation.js';
import { paginate } from '../../database/queries.js';
import { findPosts } from './targets.js';

const isLatestOnItsPost = ({ not, exists, selectFrom, refTuple }) =>
  not(
    exists(
      selectFrom('reports as later')
        .select('later.id')
        .whereRef('later.targetId', '=', 'reports.targetId')
        .whereRef('later.targetType', '=', 'reports.targetType')
        .whereRef('later.state', '=', 'reports.state')
        .where(
          refTuple('later.createdAt', 'later.id'),
          '>',
          refTuple('reports.createdAt', 'reports.id'),
        ),
    ),
  );

/** One item per post: its latest report in that state, with every reason and the post itself. */
export async function listReportedPosts(db, query) {
  const inState = db.selectFrom('reports').selectAll().where('state', '=', query.state);
  const found = await paginate(inState.where(isLatestOnItsPost), query, ['createdAt', 'id']);
  if (found.items.length === 0) return found;

  const idsOf = (items) => items.map(({ targetId }) => targetId);
  const reports = await inState.where('targetId', 'in', idsOf(found.items)).execute();
  const posts = [];
  for (const type of Object.keys(TARGET_TYPES)) {
    const ofType = found.items.filter(({ targetType }) => targetType === type);
    posts.push(...(await findPosts(db, type, idsOf(ofType))));
  }
  const items = found.items.map((item) => {
    const isAbout = (type, id) => type === item.targetType && id === item.targetId;
    return {
      ...item,
      reasons: reports
        .filter((report) => isAbout(report.targetType, report.targetId))
        .map(({ reason }) => reason),
      post: posts.find((post) => isAbout(post.targetType, post.id)) ?? null,
    };
  });
  return { ...found, items };
}
