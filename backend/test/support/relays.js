// Real relays on loopback. `relay.answer(message)` may wait, and may give a status to refuse with.
// `relay.tried` holds every message that was offered, and `relay.received` those that were taken.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function newRelay(context, statuses) {
  const relay = { ...statuses, tried: [], received: [], answer() {} };
  const released = new Promise((resolve) => (relay.release = () => resolve()));
  context.after(relay.release);
  /** An answer that comes only once the relay is released. */
  relay.hang = () => released;
  relay.offer = async (message) => {
    relay.tried.push(message);
    const refusal = await relay.answer(message);
    if (!refusal) relay.received.push(message);
    return refusal;
  };
  return relay;
}

export async function startMailRelay(context) {
  const relay = newRelay(context, { down: 451, busy: 421, noSuchAddress: 550 });
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const unfolded = (await text(stream)).replaceAll('=\r\n', '');
      const responseCode = await relay.offer({ to: envelope.rcptTo[0].address, text: unfolded });
      done(responseCode && Object.assign(new Error('Not taken'), { responseCode }));
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  const url = `smtp://127.0.0.1:${server.server.address().port}`;
  return Object.assign(relay, { url });
}

export async function startSmsRelay(context) {
  const relay = newRelay(context, { down: 502, busy: 429, noSuchAddress: 400 });
  const server = createServer(async (request, reply) => {
    const message = { ...(await json(request)), authorization: request.headers.authorization };
    reply.writeHead((await relay.offer(message)) || 200, { connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}/send` });
}
