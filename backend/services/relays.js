// The operator's mail and SMS relays. Each is `(to, {subject, text}, timeoutMs) => promise`.
import nodemailer from 'nodemailer';

const CONNECT_TIMEOUT_MS = 10_000;

/**
 * A message that a relay did not take. `outcome` is one of:
 *   failed      it did not go, and may go later; with `pauseMs`, the relay asks us to slow down
 *   refused     it will not go, however often it is tried
 *   unanswered  the relay fell silent, so it may have gone
 */
export class RelayError extends Error {
  constructor(outcome, message, pauseMs) {
    super(message);
    Object.assign(this, { outcome, pauseMs });
  }
}

// The relay's own words are left out, since they can repeat the address.
function mailError({ code, responseCode, timeoutType }) {
  const message = `The mail relay gave ${responseCode ?? code}.`;
  if (responseCode >= 500) return new RelayError('refused', message);
  if (responseCode >= 400) return new RelayError('failed', message, 1000);
  return new RelayError(timeoutType === 'SOCKET_TIMEOUT' ? 'unanswered' : 'failed', message);
}

export const mailRelay =
  ({ smtpUrl, mailFrom }) =>
  (to, { subject, text }, timeoutMs) =>
    nodemailer
      .createTransport({
        url: smtpUrl,
        connectionTimeout: CONNECT_TIMEOUT_MS,
        greetingTimeout: timeoutMs / 2,
        socketTimeout: timeoutMs,
      })
      .sendMail({ from: mailFrom, to, subject, text })
      .catch((error) => Promise.reject(mailError(error)));

function smsError({ status, headers }) {
  const message = `The SMS relay answered ${status}.`;
  if (status === 429)
    return new RelayError('failed', message, (Number(headers.get('retry-after')) || 1) * 1000);
  if (status === 504) return new RelayError('unanswered', message);
  return new RelayError(status >= 500 || status === 408 ? 'failed' : 'refused', message);
}

export function smsRelay({ smsGatewayUrl }) {
  // fetch refuses a URL with a password in it.
  const url = new URL(smsGatewayUrl);
  const headers = { 'content-type': 'application/json' };
  if (url.username) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.authorization = `Basic ${Buffer.from(login).toString('base64')}`;
    url.username = url.password = '';
  }
  return async (to, { text }, timeoutMs) => {
    const reply = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to, text }),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch(({ name, cause }) => {
      const outcome = name === 'TimeoutError' ? 'unanswered' : 'failed';
      throw new RelayError(outcome, `The SMS relay gave ${cause?.code ?? name}.`);
    });
    await reply.body?.cancel();
    if (!reply.ok) throw smsError(reply);
  };
}
