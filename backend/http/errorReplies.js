import { isDatabaseDown, isDiskFull } from '../database/failures.js';
import { HttpError } from './errors.js';

const REFUSALS = {
  413: ['too_large', 'This is too large to send.'],
  415: ['unsupported_type', 'This kind of content is not accepted here.'],
  416: ['bad_range', 'That part of the file does not exist.'],
};
const UNREADABLE = ['bad_request', 'The request could not be read.'];

function asHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, ...(REFUSALS[error.statusCode] ?? UNREADABLE));
  }
  if (isDiskFull(error)) {
    return new HttpError(507, 'storage_full', 'The server is out of space, so this was not saved.');
  }
  if (isDatabaseDown(error)) {
    const message = 'The server cannot reach its records just now. Please try again.';
    return new HttpError(503, 'unavailable', message);
  }
  return new HttpError(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

/** What the caller is told, over HTTP or the socket. Our own faults are logged. */
export function explainError(error, log, request) {
  const { statusCode, code, message, details } = asHttpError(error);
  if (statusCode >= 500) log.error({ err: error, req: request });
  return { statusCode, error: { code, message, ...details } };
}

export function replyWithError(thrown, request, reply) {
  const { statusCode, error } = explainError(thrown, request.log, request);
  if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
  if (statusCode === 416) reply.headers(thrown.headers);
  reply.code(statusCode).type('application/json').header('cache-control', 'no-store');
  reply.send({ error });
}
