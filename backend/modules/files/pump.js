import { open } from 'node:fs/promises';

const BUFFER_BYTES = 2 ** 20;
const MAX_SPARE_BUFFERS = 16;
const spare = [];

/**
 * An `onSend` hook that writes byte ranges through reused buffers. A file stream allocates a new
 * buffer for each read, and collecting those costs a quarter or more of the rate for video.
 */
export function pumpRanges(request, reply, stream, done) {
  if (reply.statusCode !== 206 || request.method !== 'GET') return done();
  const { path, start, end } = stream;
  stream.on('error', () => {}).destroy();
  reply.hijack().raw.writeHead(206, reply.getHeaders());
  pump(path, start, end + 1, reply.raw).catch(() => reply.raw.destroy());
}

async function pump(path, from, to, response) {
  const file = await open(path);
  const buffer = spare.pop() ?? Buffer.allocUnsafeSlow(BUFFER_BYTES);
  try {
    for (let at = from; at < to;) {
      const { bytesRead } = await file.read(buffer, 0, Math.min(BUFFER_BYTES, to - at), at);
      if (bytesRead === 0) throw new Error('The file has shrunk.');
      await write(response, buffer.subarray(0, bytesRead));
      at += bytesRead;
    }
    response.end();
    // Only now is it certain that the socket has let go of the buffer.
    if (spare.length < MAX_SPARE_BUFFERS) spare.push(buffer);
  } finally {
    await file.close();
  }
}

// Players hang up at every seek, and a write that was waiting may then never be called back.
const write = (response, bytes) =>
  new Promise((resolve, reject) => {
    response.once('close', reject).write(bytes, (error) => {
      response.off('close', reject);
      if (error) reject(error);
      else resolve();
    });
  });
