// Each row of the access table gives a valid request. This changes one or two places in it.
import { test } from 'node:test';
import fc from 'fast-check';
import { ON_A_SERVER, seeded } from '../../testing/fuzzing.js';
import { loadFolder } from '../loadFolder.js';
import { applyChanges, changesAt, worstChanges } from './odd/changes.js';
import deeperRows from './odd/deeperRows.js';
import { withKnownIds } from './odd/knownIds.js';
import { readersFor } from './odd/readBack.js';
import { assertAnswered, watchJobs } from './odd/replies.js';
import { placesOf, sendRequest, validRequest } from './odd/requests.js';
import { makeCast } from './support/cast.js';
import { testServer } from './support/server.js';

const RUNS_PER_PLACE = 8;
// A route that takes nothing must still bear a query and a body.
const UNEXPECTED = [[['query', 'unexpected'], {}]];

const accessTable = await loadFolder(new URL('./access/', import.meta.url));
const features = [...accessTable, ['deeper', { default: deeperRows }]];
const server = await testServer();
const { paths } = await server.people.anonymous.must.get('/openapi.json');
const { readRecord, readLists } = readersFor(paths);
const assertJobsWork = watchJobs(server);
let cast = await makeCast(server);

async function retireCast() {
  await readLists(cast);
  cast = await makeCast(server);
}

/** Sends the row's request with the changes made. It is set up anew only once it has been used up. */
function senderFor(row) {
  const unused = new Map();
  const renew = () => retireCast().then(() => unused.clear());

  async function prepare(role, changes) {
    if (!unused.has(role)) unused.set(role, await validRequest(row, cast, cast[role]));
    const valid = unused.get(role);
    const changed = applyChanges(valid, await withKnownIds(changes, cast, cast[role]));
    return { ...JSON.parse(JSON.stringify(changed)), file: valid.file };
  }

  return async (role, changes) => {
    // Setting up fails when these people have reached a limit, such as questions in an hour.
    const request = await prepare(role, changes).catch(() =>
      renew().then(() => prepare(role, changes)),
    );
    const reply = await sendRequest(cast[role], row.route, request);
    assertAnswered(reply, reply.asked);
    const wrote = reply.status < 300 && !row.route.startsWith('GET');
    if (wrote) {
      unused.clear();
      cast.lastId = reply.body.id ?? cast.lastId;
      if (reply.body.id) await readRecord(cast[role], row.route, reply.body.id);
    }
    if (reply.status === 429) await renew();
    else if (wrote && row.fresh) cast = await makeCast(server);
  };
}

let salt = 0;
for (const [feature, { default: rows }] of features) {
  for (const row of rows) {
    const places = placesOf(paths, row.route);
    // Each success of a `fresh` row costs a new cast.
    const settings = seeded(1 + places.length * (row.fresh ? 2 : RUNS_PER_PLACE), (salt += 1));
    test(`${feature}: ${row.route} answers or refuses odd input`, async () => {
      const send = senderFor(row);
      for (const changes of worstChanges(places)) await send(row.allow[0], changes);
      const changes = changesAt(places.length > 0 ? places : UNEXPECTED);
      const property = fc.asyncProperty(fc.constantFrom(...row.allow), changes, send);
      await fc.assert(property, { ...settings, ...ON_A_SERVER });
    });
  }

  test(`${feature}: lists and timed jobs still work on what was accepted`, async () => {
    await assertJobsWork();
    await retireCast();
  });
}
