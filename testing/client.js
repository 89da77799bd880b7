// Built on node:http and ws, because jest-expo replaces the global fetch, FormData and WebSocket.
import { Buffer } from 'node:buffer';
import http from 'node:http';
import WebSocket from 'ws';

export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);
const BOUNDARY = 'kidney-test-boundary-7d1f0c';

function exchange(url, method, headers, payload) {
  return new Promise((resolve, reject) => {
    const request = http.request(url, { method, headers }, (reply) => {
      const chunks = [];
      reply.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      reply.on('end', () => {
        const bytes = Buffer.concat(chunks);
        const isJson = bytes.length > 0 && reply.headers['content-type']?.includes('json');
        const body = isJson ? JSON.parse(bytes.toString()) : bytes;
        resolve({ status: reply.statusCode, headers: reply.headers, body });
      });
    });
    request.on('error', reject).end(payload);
  });
}

/** Opens the live feed. `next` gives the first frame that matches and has not been taken. */
async function openFeed(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const frames = [];
  const taken = new Set();
  const send = (frame) => socket.send(JSON.stringify(frame));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  socket.on('error', () => {}).on('open', () => send({ type: 'auth', token }));
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes.toString())));

  const next = (match, timeoutMs = 10_000) =>
    new Promise((resolve, reject) => {
      const matches = typeof match === 'string' ? (frame) => frame.type === match : match;
      const settle = (finish, outcome) => {
        clearTimeout(timer);
        socket.off('message', look).off('close', fail);
        finish(outcome);
      };
      const fail = (code = 'timeout') => settle(reject, new Error(`No frame ${match} (${code}).`));
      const look = () => {
        const frame = frames.find((each) => !taken.has(each) && matches(each));
        if (frame) taken.add(frame) && settle(resolve, frame);
      };
      const timer = setTimeout(fail, timeoutMs);
      socket.on('message', look).on('close', fail);
      look();
    });

  await next('ready');
  const close = () => {
    socket.close();
    return closed;
  };
  return { socket, frames, next, send, closed, close };
}

/** Calls give `{status, headers, body}`. Their twins under `must` give the body, or throw. */
export function clientFor(url, token) {
  const auth = token ? { authorization: `Bearer ${token}` } : {};
  const send = (method, path, type, payload, headers) => {
    const about = payload && { 'content-type': type, 'content-length': payload.length };
    return exchange(url + path, method, { ...auth, ...about, ...headers }, payload);
  };
  const json = (method) => (path, body, headers) => {
    const payload = body === undefined ? undefined : Buffer.from(JSON.stringify(body));
    return send(method, path, 'application/json', payload, headers);
  };

  function upload({ bytes = TINY_PNG, name = 'photo.png', path = '/files', method = 'POST' } = {}) {
    const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${name}"`;
    const parts = [`${head}\r\n\r\n`, bytes, `\r\n--${BOUNDARY}--\r\n`];
    const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
    return send(method, path, `multipart/form-data; boundary=${BOUNDARY}`, payload);
  }

  const calls = {
    get: (path, headers) => json('GET')(path, undefined, headers),
    post: json('POST'),
    put: json('PUT'),
    patch: json('PATCH'),
    delete: json('DELETE'),
    upload,
  };
  const must = {};
  for (const [name, call] of Object.entries(calls)) {
    must[name] = async (...args) => {
      const { status, body } = await call(...args);
      if (status < 300) return body;
      throw new Error(
        `${name} ${args[0]?.path ?? args[0]} gave ${status}: ${JSON.stringify(body)}`,
      );
    };
  }
  return { ...calls, must, send, connect: () => openFeed(url, token) };
}
