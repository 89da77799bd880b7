import { Buffer } from 'node:buffer';
import axios from 'axios';
import { phone } from '../phone';

const BOUNDARY = 'stand-in-phone-boundary';
const http = axios.getAdapter('http');
// A test can put a fault of the network in `phone.route`.
const overHttp = (config) => phone.route(config, http);

function partBytes({ headers, uri }) {
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const head = `--${BOUNDARY}\r\n${lines.join('')}\r\n`;
  return [Buffer.from(head), phone.files.get(uri), Buffer.from('\r\n')];
}

// An axios adapter that sends React Native's own FormData as its native side does.
export function phoneAdapter(config) {
  // As axios's XMLHttpRequest adapter, which phones use, does.
  if (config.data === undefined) config.headers.setContentType(null);
  if (!config.data?.getParts) return overHttp(config);
  const parts = config.data.getParts().flatMap(partBytes);
  config.headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`);
  return overHttp({
    ...config,
    data: Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)]),
  });
}
