// Building a query costs more than running a short one, so the busiest are built only once.
import { dispatch } from './transaction.js';

const placeholders = new Proxy({}, { get: (_, name) => Symbol(name) });

/** Gives `(db) => compiled query`, and calls `build(db)` once for each engine. */
export function compiledOnce(build) {
  const byEngine = new Map();
  return (db) => {
    const engine = db.getExecutor().adapter.constructor;
    if (!byEngine.has(engine)) byEngine.set(engine, build(db).compile());
    return byEngine.get(engine);
  };
}

/** `build(db, {name})` places each value in a query. Gives `(db, {name}) => compiled query`. */
function template(build) {
  const compile = compiledOnce((db) => build(db, placeholders));
  return (db, values) => {
    const query = compile(db);
    const parameters = query.parameters.map((each) =>
      typeof each === 'symbol' ? values[each.description] : each,
    );
    return { ...query, parameters };
  };
}

/** Gives `(db, {name}) => {rows, numAffectedRows}`. */
export function prepared(build) {
  const fill = template(build);
  return (db, values) => db.executeQuery(fill(db, values));
}

/** The same, giving only the first row. */
export function preparedRow(build) {
  const run = prepared(build);
  return async (db, values) => (await run(db, values)).rows[0];
}

/** For a change whose outcome nobody reads. Gives `(trx, {name})`, which dispatches it. */
export function preparedChange(build) {
  const fill = template(build);
  return (trx, values) => dispatch(trx, fill(trx, values));
}
