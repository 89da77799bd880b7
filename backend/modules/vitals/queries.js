import { sql } from 'kysely';
import { pointOf, rangeStart, trendOf } from '../../../domain/vitalTrends.js';
import { VITAL_TYPES, VITALS } from '../../../domain/vitals.js';
import { paginate } from '../../database/queries.js';
import { reading } from './schemas.js';

// The patient and the unit are known already, and reading columns is most of a long page's cost.
const READ = Object.keys(reading.omit({ patientId: true, unit: true }).shape);

function readingsOf(db, patientId, type) {
  const all = db.selectFrom('vitals').where('patientId', '=', patientId);
  if (type) return all.where('type', '=', type).where('deletedAt', 'is', null);
  // A plain test would tempt PostgreSQL to take the partial index by type, and sort every row.
  return all.where(sql`coalesce("deletedAt" is null, false)`);
}

export async function listReadings(db, patientId, query) {
  const matching = readingsOf(db, patientId, query.type).select(READ);
  const found = await paginate(matching, query, ['measuredAt', 'id']);
  for (const row of found.items) {
    row.patientId = patientId;
    row.unit = VITALS[row.type].unit;
  }
  return found;
}

export async function latestReadings(db, patientId) {
  const pages = VITAL_TYPES.map((type) => listReadings(db, patientId, { type, limit: 1 }));
  return { items: (await Promise.all(pages)).flatMap(({ items }) => items), nextCursor: null };
}

export async function readTrend(db, patientId, { type, days }) {
  const all = readingsOf(db, patientId, type)
    .select(['id', 'measuredAt', 'critical', ...VITALS[type].fields.map(({ name }) => name)])
    .orderBy('measuredAt')
    .orderBy('id');
  const inRange = days
    ? all.where('measuredAt', '>=', new Date(rangeStart(days, Date.now())).toISOString())
    : all;
  return trendOf((await inRange.execute()).map((row) => pointOf(row, type)));
}

/** Finds deleted readings too. */
export const findOwnReading = (db, patientId, id) =>
  db
    .selectFrom('vitals')
    .selectAll()
    .where('id', '=', id)
    .where('patientId', '=', patientId)
    .executeTakeFirst();

export const updateReading = (trx, id, columns) =>
  trx.updateTable('vitals').set(columns).where('id', '=', id).execute();

// Weights measured at the same instant keep the order in which they were entered.
const ORDER = ['measuredAt', 'createdAt', 'id'];

function nearestWeight(db, row, comparison, direction) {
  const columns = sql`(${sql.join(ORDER.map((name) => sql.ref(name)))})`;
  const place = sql`(${sql.join(ORDER.map((name) => row[name]))})`;
  const beyond = readingsOf(db, row.patientId, 'weight')
    .selectAll()
    .where('measuredAt', `${comparison}=`, row.measuredAt)
    .where(columns, comparison, place)
    .where('id', '!=', row.id);
  return ORDER.reduce((query, name) => query.orderBy(name, direction), beyond)
    .limit(1)
    .executeTakeFirst();
}

export const weightBefore = (db, row) => nearestWeight(db, row, '<', 'desc');
export const weightAfter = (db, row) => nearestWeight(db, row, '>', 'asc');
