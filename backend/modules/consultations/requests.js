import { randomUUID } from 'node:crypto';
import { readingBlocks } from '../../../domain/article.js';
import { blockText } from '../../../domain/articleText.js';
import { CONSULTATION_LIMITS } from '../../../domain/consultations.js';
import { assertUnderHourlyLimit } from '../../database/hourlyLimit.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { forbidden, invalid } from '../../http/errors.js';
import { lockPatient } from '../accounts/queries.js';
import { loadItem } from '../content/cards.js';
import { markAsked } from '../content/progress.js';
import { requireVisible } from '../content/visibility.js';
import { findVerifiedDoctor, follow } from '../doctors/queries.js';
import { attachFiles } from '../files/attachments.js';
import { requireConsultation } from './queries.js';
import { tellOtherSide } from './thread.js';

const QUOTE_LENGTH = 200;

async function assertFollowed(trx, patientId, doctorId) {
  const followed = await trx
    .selectFrom('follows')
    .select('doctorId')
    .where((eb) => eb.and({ patientId, doctorId }))
    .executeTakeFirst();
  if (!followed) throw forbidden('Follow this doctor first. Then you can consult them.');
}

function wordsAt(item, position) {
  if (item.kind === 'video') return item.cues.findLast((cue) => cue.start < position + 1)?.text;
  const block = item.kind === 'article' && readingBlocks(item)[position];
  return block ? blockText(block) : undefined;
}

/** The words are kept as well as the place, because the author may edit the item later. */
async function placeInItem(trx, user, { doctorId, contentId, contentPosition }) {
  const head = await requireVisible(trx, user, contentId);
  if (head.authorId !== doctorId) throw invalid({ doctorId: 'Ask the doctor who made this.' });
  const last = head.kind === 'video' ? head.length : head.length - 1;
  const position = Math.floor(Math.max(0, Math.min(contentPosition, last)));
  const words = [...(wordsAt(await loadItem(trx, contentId), position) ?? '')];
  const quote = words.slice(0, QUOTE_LENGTH).join('') + (words.length > QUOTE_LENGTH ? '…' : '');
  return { contentId, contentPosition: position, contentQuote: quote || null };
}

async function linkReports(trx, { id, patientId }, labReportIds) {
  if (labReportIds.length === 0) return;
  const own = await trx
    .selectFrom('labReports')
    .select('id')
    .where('patientId', '=', patientId)
    .where('id', 'in', labReportIds)
    .execute();
  if (own.length < new Set(labReportIds).size) {
    throw invalid({ labReportIds: 'We could not find one of these reports. Choose them again.' });
  }
  const links = own.map((report) => ({ consultationId: id, labReportId: report.id }));
  await trx.insertInto('consultationReports').values(links).execute();
}

export async function requestConsultation(trx, user, request) {
  const { id = randomUUID(), doctorId, question, contentId } = request;
  const patientId = user.id;
  await lock(trx, doctorId);
  await lockPatient(trx, patientId);
  if (!(await findVerifiedDoctor(trx, doctorId))) {
    throw forbidden('This doctor cannot take consultations just now.');
  }
  const place = contentId && (await placeInItem(trx, user, request));
  const createdAt = nowIso();
  const start = { state: 'open', messageCount: 0, createdAt, updatedAt: createdAt };
  const values = { id, patientId, doctorId, question, ...start, ...place };
  const { created } = await insertOnce(trx, 'consultations', values, 'patientId');
  if (!created) return { id, created };

  const { requestsPerHour } = CONSULTATION_LIMITS;
  await assertUnderHourlyLimit(trx, 'consultations', { id, patientId }, requestsPerHour);
  if (contentId) {
    await follow(trx, patientId, doctorId);
    await markAsked(trx, patientId, contentId);
  }
  await assertFollowed(trx, patientId, doctorId);
  await linkReports(trx, values, request.labReportIds);
  const keys = request.attachmentKeys;
  await attachFiles(trx, { type: 'consultation', id, ownerId: patientId, keys });
  await tellOtherSide(trx, user, await requireConsultation(trx, user, id), {
    title: 'New consultation request',
    body: `${user.displayName} has a question for you.`,
    refresh: contentId ? ['content'] : [],
  });
  return { id, created };
}
