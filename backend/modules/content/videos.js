import { invalid } from '../../http/errors.js';
import { issueSteadyTicket } from '../files/tickets.js';
import { findVideo } from '../videos/queries.js';

export async function findVideos(db, keysOrNulls) {
  const keys = keysOrNulls.filter(Boolean);
  if (keys.length === 0) return [];
  return db.selectFrom('videos').selectAll().where('key', 'in', keys).execute();
}

/** With its ticket on the card, a video starts to load at the tap and not a round trip later. */
export function withVideoTicket(app, user, card) {
  if (card.video?.state !== 'ready') return card;
  const ticket = issueSteadyTicket(app, user.sessionId, card.video.key);
  return { ...card, video: { ...card.video, ...ticket } };
}

/** A draft may hold a video that is still being prepared. A published item may not. */
export async function checkedVideo(trx, { videoKey, authorId, publishedAt }) {
  if (!videoKey) return null;
  const video = await findVideo(trx, videoKey);
  if (video?.ownerId !== authorId) {
    throw invalid({ videoKey: 'We could not find this video. Please add it again.' });
  }
  if (publishedAt && video.state !== 'ready') {
    throw invalid({ videoKey: video.reason ?? 'The video is not ready yet. Try again soon.' });
  }
  return video;
}
