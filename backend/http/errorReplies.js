import { STATUS_CODES } from 'node:http';
import { isDatabaseDown, isDiskFull, isReferenceGone } from '../database/failures.js';
import { HttpError, notFound } from './errors.js';

const REFUSALS = {
  408: ['too_slow', 'The request took too long to arrive. Please try again.'],
  413: ['too_large', 'This is too large to send.'],
  414: ['too_large', 'This address is too long.'],
  415: ['unsupported_type', 'This kind of content is not accepted here.'],
  416: ['bad_range', 'That part of the file does not exist.'],
  431: ['too_large', 'This address, or a header, is too long.'],
};
const UNREADABLE = ['bad_request', 'The request could not be read.'];
const PARSER_STATUS = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };
const LINGER_MS = 2000;

function asHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, ...(REFUSALS[error.statusCode] ?? UNREADABLE));
  }
  if (isReferenceGone(error)) return notFound();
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
  // Node has let go of an upgrade's socket, so no timeout or shutdown would ever close it.
  if (request.raw.upgrade) reply.raw.once('finish', () => request.raw.socket.destroy());
  reply.code(statusCode).type('application/json').header('cache-control', 'no-store');
  reply.send({ error });
}

/** For what Node's own parser refuses, where there is no request or reply object. */
export function replyToBrokenRequest(thrown, socket) {
  if (!socket.writable) return;
  const { statusCode, error } = explainError({ statusCode: PARSER_STATUS[thrown.code] ?? 400 });
  const body = JSON.stringify({ error });
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`);
  // Closing while the caller is still sending would reset the connection and lose the reply.
  setTimeout(() => socket.destroy(), LINGER_MS).unref();
}
