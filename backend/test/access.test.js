import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadFolder } from '../loadFolder.js';
import { EVERYONE, makeCast } from './support/cast.js';
import { testServer } from './support/server.js';

const features = await loadFolder(new URL('./access/', import.meta.url));
const server = await testServer();

async function statusFor(row, cast, role) {
  const [method, pattern] = row.route.split(' ');
  const { path = pattern, body, file } = (await row.request?.(cast, cast[role])) ?? {};
  const reply = file
    ? await cast[role].upload({ ...file, path, method })
    : await cast[role][method.toLowerCase()](path, body);
  return [reply.status, `${role} got ${reply.status}: ${JSON.stringify(reply.body?.error)}`];
}

test('every route has a row in the access table', async () => {
  const { paths } = await server.people.anonymous.must.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  const listed = features.flatMap(([, rows]) => rows.default.map((row) => row.route));
  assert.deepEqual([...new Set(listed)].sort(), routes.sort());
});

for (const [feature, { default: rows }] of features) {
  let shared;
  for (const row of rows) {
    test(`${feature}: ${row.route} admits only ${row.allow.join(', ')}`, async () => {
      const cast = await (shared ??= makeCast(server));
      for (const role of EVERYONE.filter((name) => !row.allow.includes(name))) {
        const [status, outcome] = await statusFor(row, cast, role);
        assert.ok((role === 'anonymous' ? [401] : [403, 404]).includes(status), outcome);
      }
      for (const role of row.allow) {
        const [status, outcome] = await statusFor(
          row,
          row.fresh ? await makeCast(server) : cast,
          role,
        );
        assert.ok(status < 300, outcome);
      }
    });
  }
}
