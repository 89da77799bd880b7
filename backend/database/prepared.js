// Building a query costs more than running a short one, so the busiest are built only once.

const placeholders = new Proxy({}, { get: (_, name) => Symbol(name) });

/** `build(db, {name})` places each value in a query. Gives `(db, {name}) => {rows, …}`. */
export function prepared(build) {
  const byEngine = new WeakMap();
  return (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byEngine.has(adapter)) byEngine.set(adapter, build(db, placeholders).compile());
    const query = byEngine.get(adapter);
    const parameters = query.parameters.map((each) =>
      typeof each === 'symbol' ? values[each.description] : each,
    );
    return db.executeQuery({ ...query, parameters });
  };
}

/** The same, giving only the first row. */
export function preparedRow(build) {
  const run = prepared(build);
  return async (db, values) => (await run(db, values)).rows[0];
}
