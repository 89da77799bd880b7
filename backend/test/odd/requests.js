// A request as `{params, query, body}`, so that one place in it can be changed before it is sent.
import { placesIn } from './changes.js';
import { expand } from './values.js';

/** The places that the API's description gives a route such as `GET /labs/:id`. */
export function placesOf(paths, route) {
  const [method, pattern] = route.split(' ');
  const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const body = operation.requestBody?.content['application/json']?.schema;
  return [
    ...(operation.parameters ?? []).map(({ in: part, name, schema }) => [
      [part === 'path' ? 'params' : 'query', name],
      schema,
    ]),
    ...(body ? placesIn(body, ['body']) : []),
  ];
}

/** The request that a row of the access table gives. */
export async function validRequest(row, cast, caller) {
  const pattern = row.route.split(' ')[1];
  const { path = pattern, body, file } = (await row.request?.(cast, caller)) ?? {};
  const { pathname, searchParams } = new URL(path, 'http://localhost');
  const params = new RegExp(pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')).exec(pathname).groups;
  return { params: { ...params }, query: Object.fromEntries(searchParams), body, file };
}

function inUrl(value) {
  const isText = typeof value === 'string' && !value.startsWith('@raw:');
  const text = (isText ? value : expand(JSON.stringify(value))).slice(0, 6000);
  // Half an emoji has no UTF-8 form, so it goes as the bytes that a careless client would send.
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%BD';
}

export async function sendRequest(caller, route, { params, query, body, file }) {
  const [method, pattern] = route.split(' ');
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${inUrl(name)}=${inUrl(value)}`),
  );
  const pathname = pattern.replace(/:(\w+)/g, (_, name) => inUrl(params[name] ?? ''));
  const path = `${pathname}?${pairs.join('&')}`;
  const json = body === undefined ? undefined : expand(JSON.stringify(body));
  const reply = file
    ? await caller.upload({ ...file, path, method })
    : await caller.send(method, path, 'application/json', json && Buffer.from(json));
  return { ...reply, asked: `${method} ${path} ${json ?? ''}` };
}
