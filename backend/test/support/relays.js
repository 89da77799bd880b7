import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback. Set `down` to make it refuse. */
export async function startMailRelay(context) {
  const relay = { received: [], down: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const message = { to: envelope.rcptTo[0].address, text: await text(stream) };
      if (relay.down) return done(new Error('Try later'));
      relay.received.push(message);
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  return Object.assign(relay, { url: `smtp://127.0.0.1:${server.server.address().port}` });
}

/** An SMS relay on loopback. Set `down` to make it refuse. */
export async function startSmsRelay(context) {
  const relay = { received: [], down: false };
  const server = createServer(async (request, reply) => {
    const message = { ...(await json(request)), authorization: request.headers.authorization };
    if (!relay.down) relay.received.push(message);
    reply.writeHead(relay.down ? 502 : 200, { connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}/send` });
}
