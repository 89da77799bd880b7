// What was accepted must still be readable, by its owner and by everyone whose lists hold it.
import { assertAnswered } from './replies.js';

const QUERIES = {
  '/questions': ['channel=community', 'channel=specialist'],
  '/content': ['', 'mine=true', 'q=a', 'inProgress=true'],
  '/vitals/trend': ['type=bp', 'type=weight'],
};

async function read(person, path) {
  const reply = await person.get(path);
  assertAnswered(reply, `Afterwards, GET ${path}`);
  return reply.body;
}

// A cursor is made from stored values, so an odd one could give a cursor that is then refused.
async function readPages(person, path) {
  const { nextCursor } = await read(person, `${path}&limit=1`);
  if (nextCursor) await person.must.get(`${path}&limit=1000&cursor=${nextCursor}`);
}

export function readersFor(paths) {
  const readable = Object.keys(paths).filter((path) => paths[path].get);
  const lists = readable
    .filter((path) => !path.includes('{') && path !== '/openapi.json')
    .flatMap((path) => (QUERIES[path] ?? ['']).map((query) => `${path}?${query}`));

  async function readRecord(person, route, id) {
    const start = `/${route.split('/')[1]}/{id}`;
    for (const path of readable.filter((each) => each.startsWith(start))) {
      await read(person, path.replace('{id}', id));
    }
  }

  async function readLists({ patient, adviser, moderator }) {
    const readAs = (person) =>
      Promise.all(lists.map((list) => readPages(person, `${list}&patientId=${patient.id}`)));
    await Promise.all([patient, adviser, moderator].map(readAs));
    for (const { testKey } of (await read(patient, '/labs/tests?limit=1000')).items ?? []) {
      for (const list of ['series', 'results']) {
        await read(patient, `/labs/${list}?test=${encodeURIComponent(testKey)}`);
      }
    }
  }

  return { readRecord, readLists };
}
