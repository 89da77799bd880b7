import { randomUUID } from 'node:crypto';
import { ADVICE_LABEL, stateAfterMessage, validateMessage } from '../../../domain/consultations.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid, conflict } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { findVerifiedDoctor } from '../doctors/queries.js';
import { attachFiles, attachmentsOf } from '../files/attachments.js';
import { notify } from '../notifications/notify.js';
import { requireConsultation, withFiles } from './queries.js';
import { message } from './schemas.js';

export function tellOtherSide(trx, user, { id, patientId, doctorId }, { refresh = [], ...news }) {
  return notify(trx, [user.id === patientId ? doctorId : patientId], {
    ...news,
    kind: 'message',
    link: `/consultations/${id}`,
    about: user.id,
    refresh: ['consultations', ...refresh],
  });
}

async function present(db, { doctorId }, rows) {
  const ids = rows.map(({ id }) => id);
  const files = await attachmentsOf(db, 'message', ids);
  return rows.map((row) => ({
    ...withFiles(row, files.get(row.id)),
    disclaimer: row.senderId === doctorId ? ADVICE_LABEL : null,
  }));
}

/** Newest first, so that the first page is what a returning app has missed. */
export async function listMessages(db, consultation, pageQuery) {
  const all = db.selectFrom('messages').selectAll().where('consultationId', '=', consultation.id);
  const found = await paginate(all, pageQuery, ['number']);
  return { ...found, items: await present(db, consultation, found.items) };
}

const update = (trx, id, changes) =>
  trx.updateTable('consultations').set(changes).where('id', '=', id).execute();

// Under the patient's own lock, so that no message can follow the deletion of their account.
async function takeTurn(trx, user, id) {
  await lock(trx, (await requireConsultation(trx, user, id)).patientId);
  return requireConsultation(trx, user, id);
}

async function assertTakesMessages(trx, { state, doctorId }) {
  if (state === 'closed') throw conflict('This consultation is closed.');
  if (!(await findVerifiedDoctor(trx, doctorId))) {
    throw conflict('This doctor cannot get messages just now. Please consult another.');
  }
}

/** Handles a `send` frame. A repeat is stored once, and is answered to its own socket only. */
export async function sendMessage(trx, user, frame) {
  const { id = randomUUID(), consultationId, body, attachmentKeys } = frame;
  const consultation = await takeTurn(trx, user, consultationId);
  assertValid(validateMessage(frame));
  const [number, sentAt] = [consultation.messageCount + 1, nowIso()];
  const values = { id, consultationId, number, senderId: user.id, body, sentAt };
  const { created, row } = await insertOnce(trx, 'messages', values, 'senderId');
  if (row.consultationId !== consultationId) throw conflict('This id is already in use.');
  const asFrame = async () => {
    const [shown] = await present(trx, consultation, [row]);
    return { type: 'message', ...message.parse(shown), refresh: ['consultations'] };
  };
  if (!created) return asFrame();

  await assertTakesMessages(trx, consultation);
  await attachFiles(trx, { type: 'message', id, ownerId: user.id, keys: attachmentKeys });
  const state = stateAfterMessage(consultation, user.id);
  await update(trx, consultationId, { state, messageCount: number, updatedAt: sentAt });
  const sent = await asFrame();
  publish(trx, [user.id], sent);
  await tellOtherSide(trx, user, consultation, {
    title: 'New message in a consultation',
    body: `${user.displayName} has written to you.`,
    frame: sent,
  });
  return null;
}

export async function closeConsultation(trx, user, id) {
  const consultation = await takeTurn(trx, user, id);
  if (consultation.state === 'closed') return;
  await update(trx, id, { state: 'closed', updatedAt: nowIso() });
  publish(trx, [user.id], { type: 'changed', refresh: ['consultations'] });
  await tellOtherSide(trx, user, consultation, {
    title: 'A consultation was closed',
    body: `${user.displayName} closed it. You can still read it.`,
  });
}
