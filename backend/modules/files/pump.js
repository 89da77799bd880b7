import { read } from 'node:fs';

const LARGE_BYTES = 2 ** 20;
const SMALL_BYTES = 64 * 1024;
const MOST_LARGE_BUFFERS = 24;
const spare = [];
let largeInUse = 0;

// A file stream allocates a buffer for each read, and collecting those costs a quarter or more of
// the rate for video. A slow viewer holds a buffer for long, so only so many get a large one.
function borrowBuffer(bytes) {
  if (bytes <= SMALL_BYTES || largeInUse >= MOST_LARGE_BUFFERS) {
    return Buffer.allocUnsafeSlow(Math.min(bytes, SMALL_BYTES));
  }
  largeInUse += 1;
  return spare.pop() ?? Buffer.allocUnsafeSlow(LARGE_BYTES);
}

function returnBuffer(buffer, reusable) {
  if (buffer.length !== LARGE_BYTES) return;
  largeInUse -= 1;
  if (reusable) spare.push(buffer);
}

/** Sends the bytes from `from` up to `to` and ends the response. Resolves once `fd` is free. */
export function pump(fd, from, to, response) {
  const buffer = borrowBuffer(to - from);
  const { socket } = response.req;
  return new Promise((resolve) => {
    let at = from;
    let writing = false;

    // After a failure the socket may not have let go of the buffer yet.
    function finish(whole) {
      socket.off('close', onClose);
      returnBuffer(buffer, whole);
      if (!whole) response.destroy();
      resolve();
    }

    function onRead(error, bytesRead) {
      if (error || bytesRead === 0 || socket.destroyed) return finish(false);
      at += bytesRead;
      writing = true;
      response[at < to ? 'write' : 'end'](buffer.subarray(0, bytesRead), onWritten);
    }

    function onWritten(error) {
      if (!writing) return;
      writing = false;
      if (error) finish(false);
      else proceed();
    }

    function proceed() {
      if (at === to) finish(true);
      else read(fd, buffer, 0, Math.min(buffer.length, to - at), at, onRead);
    }

    // Players hang up at every seek, and a write that was waiting may then never be called back.
    const onClose = () => onWritten(new Error('The viewer has hung up.'));
    socket.on('close', onClose);
    proceed();
  });
}
