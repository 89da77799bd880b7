import { sql } from 'kysely';
import { CALCULATED_EGFR } from '../../../domain/egfr.js';
import { labTest } from '../../../domain/labCatalog.js';
import { placeInRange, standardRange } from '../../../domain/labRanges.js';
import { changeBetween, summariseResults } from '../../../domain/labTrend.js';
import { thinSeries } from '../../../domain/series.js';
import { paginate } from '../../database/queries.js';
import { notFound } from '../../http/errors.js';
import { describeItem, egfrOf } from './reports.js';

const MOST_POINTS = 150;
const EGFR_RANGE = standardRange({ code: 'egfr' });

const isCalculated = (testKey) => testKey === CALCULATED_EGFR.code;

const rowsOfTest = (db, patient, testKey) =>
  db
    .selectFrom('labItems')
    .selectAll()
    .where('patientId', '=', patient.id)
    .where('testKey', '=', isCalculated(testKey) ? 'creatinine' : testKey);

const measured = (item) => ({
  ...item,
  value: item.standardValue ?? item.value,
  typed: { value: item.value, unit: item.unit },
  category: null,
});

const calculated = ({ id, reportId, date, egfr }) => ({
  id,
  reportId,
  date,
  ...egfr,
  sign: null,
  typed: null,
  critical: false,
  level: 'none',
  note: null,
  place: placeInRange(egfr, EGFR_RANGE),
});

function toResults(testKey, rows, patient) {
  const items = rows.map((row) => describeItem(row, patient));
  if (!isCalculated(testKey)) return items.map(measured);
  return items.filter((item) => item.egfr).map(calculated);
}

/** `results` are oldest first. */
function summaryOf(testKey, results) {
  const latest = results.at(-1) ?? null;
  const test = labTest(testKey);
  const named = isCalculated(testKey) ? CALCULATED_EGFR : (test ?? latest);
  if (!named) throw notFound('There are no results for this test.');
  return {
    testKey,
    name: named.name,
    unit: named.defaultUnit ?? named.unit,
    checked: Boolean(test) || isCalculated(testKey),
    latest,
    change: latest && changeBetween(results.at(-2), latest),
  };
}

async function bandOf(db, patient, testKey) {
  if (isCalculated(testKey)) return EGFR_RANGE;
  const lastPrinted = await rowsOfTest(db, patient, testKey)
    .where((eb) => eb('refLow', 'is not', null).or('refHigh', 'is not', null))
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return standardRange(lastPrinted ?? { code: testKey }, patient.sex);
}

/** Reads only the columns that a curve needs, since reading the rows is most of its cost. */
async function plottedRows(db, patient, testKey) {
  const all = rowsOfTest(db, patient, testKey)
    .clearSelect()
    .select(['id', 'date', 'sign', 'standardValue'])
    .orderBy('sequence');
  if (!isCalculated(testKey)) return all.select(['value', 'level']).execute();
  const creatinines = await all.select(['stage', 'dialysisType']).execute();
  return creatinines.flatMap((row) => {
    const egfr = egfrOf(row, patient);
    return egfr ? [{ id: row.id, date: row.date, sign: null, value: egfr.value }] : [];
  });
}

const rowsById = async (db, ids) =>
  ids.length === 0
    ? []
    : db.selectFrom('labItems').selectAll().where('id', 'in', ids).orderBy('sequence').execute();

function toPoint({ date, sign, level, standardValue, value: typedValue }) {
  const value = standardValue ?? typedValue;
  return {
    date,
    sign,
    value,
    critical: level === 'critical',
    time: Date.parse(date),
    values: [value],
  };
}

export async function loadSeries(db, patient, testKey) {
  const [plotted, range] = await Promise.all([
    plottedRows(db, patient, testKey),
    bandOf(db, patient, testKey),
  ]);
  const lastTwo = await rowsById(
    db,
    plotted.slice(-2).map(({ id }) => id),
  );
  const points = plotted.map(toPoint);
  return {
    ...summaryOf(testKey, toResults(testKey, lastTwo, patient)),
    range,
    count: points.length,
    statistics: summariseResults(points),
    points: thinSeries(points, MOST_POINTS),
  };
}

export async function listResults(db, patient, query) {
  const rows = await paginate(rowsOfTest(db, patient, query.test), query, ['sequence']);
  return { ...rows, items: toResults(query.test, rows.items, patient) };
}

/** Hops along the index from test to test, so that the cost does not grow with the history. */
function testsWithLastTwo(db, patient) {
  const ofPatient = sql`from "labItems" where "patientId" = ${patient.id}`;
  const next = (after) =>
    sql`(select "testKey" ${ofPatient} and "testKey" > ${after} order by "testKey" limit 1)`;
  const newest = (skip) =>
    sql`(select "id" ${ofPatient} and "testKey" = "tests"."key"
      order by "sequence" desc limit 1 offset ${sql.lit(skip)})`;
  return db
    .withRecursive(
      'tests(key)',
      () => sql`(select ${next('')} union all
        select ${next(sql.ref('tests.key'))} from "tests" where "key" is not null)`,
    )
    .selectFrom('tests')
    .select(['key', newest(0).as('latestId'), newest(1).as('previousId')])
    .where('key', 'is not', null);
}

/** The patient's tests. Creatinine brings the calculated eGFR with it. */
export async function listTests(db, patient, query) {
  const tests = await paginate(testsWithLastTwo(db, patient), query, ['key'], 'asc');
  const ids = tests.items.flatMap((test) => [test.latestId, test.previousId]).filter(Boolean);
  const rows = await rowsById(db, ids);
  const items = tests.items.flatMap(({ key }) => {
    const lastTwo = rows.filter((row) => row.testKey === key);
    return (key === 'creatinine' ? [key, CALCULATED_EGFR.code] : [key]).flatMap((testKey) => {
      const results = toResults(testKey, lastTwo, patient);
      return results.length > 0 ? [summaryOf(testKey, results)] : [];
    });
  });
  return { ...tests, items };
}
