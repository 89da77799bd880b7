import { randomUUID } from 'node:crypto';
import { REPORTS_PER_HOUR, REPORTS_THAT_HIDE } from '../../../domain/moderation.js';
import { assertUnderHourlyLimit } from '../../database/hourlyLimit.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { forbidden, notFound } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { notify } from '../notifications/notify.js';
import { findPosts, markReported, setHidden } from './targets.js';

export const MODERATED_READS = ['reports', 'questions', 'content'];

const reportsOn = (trx, match) =>
  trx
    .selectFrom('reports')
    .selectAll()
    .where((eb) => eb.and(match))
    .execute();

async function takeTurn(trx, { targetType, targetId }) {
  await lock(trx, `reports on ${targetId}`);
  const [post] = await findPosts(trx, targetType, [targetId]);
  return { post, reports: await reportsOn(trx, { targetType, targetId }) };
}

const addReport = (trx, values) =>
  trx
    .insertInto('reports')
    .values({ id: randomUUID(), createdAt: nowIso(), ...values })
    .returningAll()
    .executeTakeFirstOrThrow();

async function changeVisibility(trx, post, hidden, body) {
  if (Boolean(post.hidden) === hidden) return;
  await setHidden(trx, post, hidden);
  if (post.authorDeletedAt) return;
  const title = hidden ? 'A post of yours is hidden' : 'A post of yours is shown again';
  const news = { kind: 'account', title, body, link: post.link, refresh: MODERATED_READS };
  await notify(trx, [post.authorId], news);
}

/** A person reports a post once, so the same three cannot hide it again after it is restored. */
export async function fileReport(trx, reporterId, report) {
  const { post, reports } = await takeTurn(trx, report);
  const earlier = reports.find((each) => each.reporterId === reporterId);
  if (earlier) return { created: false, saved: earlier };
  const open = reports.filter(({ state }) => state === 'open').length;
  if (!post || post.isDraft || (post.hidden && open === 0)) {
    throw notFound('This is no longer shown.');
  }
  if (post.authorId === reporterId) throw forbidden('You cannot report your own post.');

  const saved = await addReport(trx, { ...report, reporterId, state: 'open' });
  await assertUnderHourlyLimit(trx, 'reports', { id: saved.id, reporterId }, REPORTS_PER_HOUR);
  await markReported(trx, post);
  if (open + 1 >= REPORTS_THAT_HIDE) {
    await changeVisibility(
      trx,
      post,
      true,
      'Several people reported it. A moderator will check it.',
    );
    publish(
      trx,
      reports.map((each) => each.reporterId),
      { type: 'changed', refresh: MODERATED_READS },
    );
  }
  return { created: true, saved };
}

export async function decide(trx, moderatorId, { hidden, ...target }) {
  const { post, reports } = await takeTurn(trx, target);
  if (reports.length === 0) {
    if (!post || post.isDraft) throw notFound();
    // The console lists reports, so this one is how the decision can be found and undone.
    const reason = 'Checked by a moderator, with no report.';
    await addReport(trx, { ...target, reporterId: moderatorId, reason, state: 'resolved' });
  }
  await trx
    .updateTable('reports')
    .set({ state: 'resolved' })
    .where((eb) => eb.and(target))
    .execute();
  if (post) await changeVisibility(trx, post, hidden, 'A moderator has checked it.');
}
