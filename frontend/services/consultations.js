import { requireConnection } from './connection';
import { uploadAll } from './files';
import { pushChannel } from './pushChannel';
import { change, listQuery, oneQuery } from './queries';

const CONFIRM_WITHIN_MS = 15_000;
const UNCONFIRMED = 'We could not send this. Your message is kept here. Please try again.';

export const consultationsQuery = (state) => listQuery('/consultations', { state, limit: 20 });
export const consultationQuery = (id) => oneQuery(`/consultations/${id}`);
export const messagesQuery = (id) => listQuery(`/consultations/${id}/messages`);
export const closeConsultation = (id) => change('post', `/consultations/${id}/close`);

export async function requestConsultation({ attachments, ...request }) {
  requireConnection('Sending');
  const body = { ...request, attachmentKeys: await uploadAll(attachments) };
  return change('post', '/consultations', body, ['doctors', 'content', 'schedule']);
}

// The frame goes again after each reconnection until the server answers. Its id makes that safe.
function sendUntilAnswered(frame) {
  let stopListening;
  let timer;
  return new Promise((resolve, reject) => {
    const fail = (details) => reject(Object.assign(new Error(details.message), details));
    timer = setTimeout(() => fail({ message: UNCONFIRMED, retryable: true }), CONFIRM_WITHIN_MS);
    stopListening = pushChannel.onReceive((event) => {
      if (event.type === 'ready') pushChannel.send(frame);
      if (event.id !== frame.id) return;
      if (event.type === 'error') fail(event.error);
      else resolve(event);
    });
    if (!pushChannel.send(frame)) pushChannel.wake();
  }).finally(() => {
    clearTimeout(timer);
    stopListening();
  });
}

export async function sendMessage({ attachments, ...message }) {
  requireConnection('Sending');
  const attachmentKeys = await uploadAll(attachments);
  return sendUntilAnswered({ type: 'send', ...message, attachmentKeys });
}
