import { isSameHash } from '../../services/keyedHash.js';

const LIFETIME_MS = 3_600_000;
const TICKET = /^([0-9a-f-]{36})\.(\d{13})\.([\w-]+)$/;

/** For players and image tags, which cannot send a header. It names one file and one session. */
export function issueTicket(app, sessionId, fileKey, expiresAt = Date.now() + LIFETIME_MS) {
  const signature = app.keyedHash('ticket', sessionId, expiresAt, fileKey);
  return {
    ticket: `${sessionId}.${expiresAt}.${signature}`,
    expiresAt: new Date(expiresAt).toISOString(),
  };
}

/** Lasts half an hour or more, and stays the same for as long, so a refetched list is unchanged. */
export function issueSteadyTicket(app, sessionId, fileKey) {
  const step = LIFETIME_MS / 2;
  return issueTicket(app, sessionId, fileKey, Math.floor(Date.now() / step) * step + LIFETIME_MS);
}

export function userOfTicket(app, ticket, fileKey) {
  const [, sessionId, expiresAt, signature] = TICKET.exec(ticket) ?? [];
  if (!signature || Number(expiresAt) < Date.now()) return null;
  const genuine = isSameHash(signature, app.keyedHash('ticket', sessionId, expiresAt, fileKey));
  return genuine ? app.sessions.byId(sessionId) : null;
}
