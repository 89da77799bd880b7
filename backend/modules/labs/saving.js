import { randomUUID } from 'node:crypto';
import { readLabReport } from '../../../domain/labReport.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso } from '../../database/queries.js';
import { assertValid, notFound } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { lockPatient } from '../accounts/queries.js';
import { attachFiles, detachFiles } from '../files/attachments.js';
import { replaceItems } from './items.js';
import { describeReports, FILE_USE, findReport, itemsOfReports } from './reports.js';

// Today's date in the time zone that is furthest ahead.
const latestDate = () => nowIso(14 * 3_600_000).slice(0, 10);

function readValid(typed) {
  const { report, fields } = readLabReport(typed, latestDate());
  assertValid(fields);
  return report;
}

/** Creatinine is judged against the other reports, so a patient's writes take turns. */
function writeInTurn(app, patient, work) {
  return app.write(async (trx) => {
    await lockPatient(trx, patient.id);
    publish(trx, [patient.id, patient.adviserId], { type: 'changed', refresh: ['labs'] });
    return work(trx);
  });
}

async function findOwnReport(trx, patient, id) {
  const row = await findReport(trx, id);
  if (row?.patientId !== patient.id) throw notFound();
  return row;
}

const setFiles = (trx, { id, patientId }, keys) =>
  attachFiles(trx, { type: FILE_USE, id, ownerId: patientId, keys });

const describe = async (trx, row) => (await describeReports(trx, [row]))[0];

export function createReport(app, patient, body) {
  const { items, attachmentKeys, ...columns } = readValid(body);
  return writeInTurn(app, patient, async (trx) => {
    const id = body.id ?? randomUUID();
    const values = { ...columns, id, patientId: patient.id, createdAt: nowIso() };
    const { created, row } = await insertOnce(trx, 'labReports', values, 'patientId');
    if (created) {
      await setFiles(trx, row, attachmentKeys);
      await replaceItems(trx, row, items, []);
    }
    return { created, report: await describe(trx, row) };
  });
}

export function editReport(app, patient, id, changes) {
  return writeInTurn(app, patient, async (trx) => {
    const before = await describe(trx, await findOwnReport(trx, patient, id));
    const { items, attachmentKeys, ...columns } = readValid({ ...before, ...changes });
    const row = { ...before, ...columns };
    await trx.updateTable('labReports').set(columns).where('id', '=', id).execute();
    await setFiles(trx, row, attachmentKeys);
    await replaceItems(trx, row, items, before.items);
    return describe(trx, row);
  });
}

export function deleteReport(app, patient, id) {
  return writeInTurn(app, patient, async (trx) => {
    const row = await findOwnReport(trx, patient, id);
    await replaceItems(trx, row, [], await itemsOfReports(trx, [id]));
    await detachFiles(trx, FILE_USE, [id]);
    await trx.deleteFrom('labReports').where('id', '=', id).execute();
  });
}
