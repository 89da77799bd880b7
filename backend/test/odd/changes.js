import fc from 'fast-check';
import { ODD_NAMES, oddValue, worstValues } from './values.js';

/** Every place in a value that its schema names, as `[path, schema]`. */
export function placesIn(schema, path = []) {
  const inner = (schema.anyOf ?? [schema]).flatMap(({ properties = {}, items, prefixItems }) =>
    Object.entries(prefixItems ?? (items ? [items] : properties)),
  );
  return [[path, schema], ...inner.flatMap(([key, field]) => placesIn(field, [...path, key]))];
}

/** One or two `[path, value]` changes: mostly at named places, at times under an odd new name. */
export function changesAt(places) {
  const named = places.map(([path, schema]) => {
    const name = path.findLast((key) => !/^\d$/.test(key)) ?? '';
    return { weight: 4, arbitrary: fc.tuple(fc.constant(path), oddValue(schema, name)) };
  });
  const beside = fc
    .tuple(fc.constantFrom(...places), fc.constantFrom(...ODD_NAMES))
    .map(([[path], name]) => [...path.slice(0, Math.max(1, path.length - 1)), name]);
  const change = fc.oneof(...named, { weight: 1, arbitrary: fc.tuple(beside, oddValue({}, '')) });
  return fc.oneof(fc.tuple(change), fc.tuple(change, change));
}

export const worstChanges = (places) =>
  places.flatMap(([path, schema]) => worstValues(schema).map((value) => [[path, value]]));

function setAt(holder, [key, ...rest], value) {
  if (key === undefined) return value;
  const changed = setAt(holder?.[key], rest, value);
  if (!/^\d$/.test(key)) return { ...holder, [key]: changed };
  return Object.assign(Array.isArray(holder) ? [...holder] : [], { [key]: changed });
}

export const applyChanges = (valid, changes) =>
  changes.reduce((changed, [path, value]) => setAt(changed, path, value), valid);
