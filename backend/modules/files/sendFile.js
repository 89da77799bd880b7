import { notFound } from '../../http/errors.js';
import { shareOpenFiles } from './openFiles.js';
import { pump } from './pump.js';

const ONE_RANGE = /^bytes=(?=-?\d)(\d*)-(\d*)$/i;
const withFile = shareOpenFiles();

/** `[from, to)`, or null for the whole file, which HTTP allows in answer to any other range. */
function askedRange(headers, { size, etag }) {
  const [matched, first, last] = ONE_RANGE.exec(headers.range) ?? [];
  if (!matched || (headers['if-range'] ?? etag) !== etag) return null;
  if (first === '') return [Math.max(size - Number(last), 0), size];
  return [Number(first), last === '' ? size : Math.min(Number(last) + 1, size)];
}

function send({ method, headers: asked }, reply, file, headers) {
  const { size, etag } = file;
  const unchanged = asked['if-none-match']?.includes(etag);
  const range = unchanged ? null : askedRange(asked, file);
  const [from, to] = range ?? [0, size];
  if (range && from >= to) {
    throw Object.assign(new Error(), {
      statusCode: 416,
      headers: { 'content-range': `bytes */${size}` },
    });
  }
  const head = { ...headers, etag, 'accept-ranges': 'bytes' };
  const response = reply.hijack().raw;
  if (unchanged) return response.writeHead(304, head).end();
  head['content-length'] = to - from;
  if (range) head['content-range'] = `bytes ${from}-${to - 1}/${size}`;
  response.writeHead(range ? 206 : 200, head);
  const empty = method === 'HEAD' || size === 0;
  return empty ? response.end() : pump(file.handle.fd, from, to, response);
}

/** Honours Range, If-Range and If-None-Match, as @fastify/static does at a fraction of the rate. */
export async function sendFile(request, reply, path, headers) {
  try {
    await withFile(path, (file) => send(request, reply, file, headers));
  } catch (error) {
    throw error.code === 'ENOENT' ? notFound() : error;
  }
}
