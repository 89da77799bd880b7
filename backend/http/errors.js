export class HttpError extends Error {
  /** `details` joins `code` and `message` in the reply's `error` object. */
  constructor(statusCode, code, message, details = {}) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

export function invalid(fields) {
  const sentences = Object.values(fields);
  const message = sentences.length === 1 ? sentences[0] : 'Please check what you entered.';
  return new HttpError(400, 'invalid', message, { fields });
}

/** Takes a domain validator's `fields` map. */
export function assertValid(fields) {
  if (Object.keys(fields).length > 0) throw invalid(fields);
}

export const signedOut = () => new HttpError(401, 'signed_out', 'Please sign in again.');

export const forbidden = (message = 'You do not have access to this.') =>
  new HttpError(403, 'forbidden', message);

export const notFound = (message = 'We could not find this. It may have been removed.') =>
  new HttpError(404, 'not_found', message);

export const conflict = (message, details) => new HttpError(409, 'conflict', message, details);

export function tooMany(what, waitMs) {
  const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
  const message = `${what} Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`;
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new HttpError(429, 'too_many', message, { retryAfterSeconds });
}
