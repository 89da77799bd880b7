import nodemailer from 'nodemailer';
import { isEmail } from '../modules/accounts/identity.js';

const TIMEOUT_MS = 10_000;

function mailRelay({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return (to, { subject, text }) => transport.sendMail({ from: mailFrom, to, subject, text });
}

function smsRelay({ smsGatewayUrl }) {
  // fetch refuses a URL with a password in it.
  const url = new URL(smsGatewayUrl);
  const headers = { 'content-type': 'application/json' };
  if (url.username) {
    const login = decodeURIComponent(`${url.username}:${url.password}`);
    headers.authorization = `Basic ${Buffer.from(login).toString('base64')}`;
    url.username = url.password = '';
  }
  return async (to, { text }) => {
    const reply = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`The SMS relay answered ${reply.status}.`);
  };
}

/** Sends mail and SMS through the operator's relays. With neither set, it prints instead. */
export function createMessenger(settings, print) {
  const mail = settings.smtpUrl && mailRelay(settings);
  const sms = settings.smsGatewayUrl && smsRelay(settings);
  const printer = (to, { text, printed }) => print(printed ?? `message for ${to}: ${text}`);
  const relayFor = (identity) => {
    if (!mail && !sms) return printer;
    return isEmail(identity) ? mail : sms;
  };
  return {
    canReach: (identity) => Boolean(relayFor(identity)),
    async send(identity, message) {
      const relay = relayFor(identity);
      if (!relay) throw new Error(`No ${isEmail(identity) ? 'mail' : 'SMS'} relay is set.`);
      await relay(identity, message);
    },
  };
}
