import { notFound } from '../../http/errors.js';
import { findHead, maySee } from '../content/visibility.js';
import { findVerifiedDoctor } from '../doctors/queries.js';
import { maySeeRecord } from '../doctors/recordAccess.js';
import { attachmentsOf } from '../files/attachments.js';
import { loadLabReports } from '../labs/reports.js';

const SIDES = { patient: 'patientId', doctor: 'doctorId' };

/** The one rule for a thread: its patient, and its doctor for as long as they are verified. */
export const consultationsOf = (db, user) =>
  db
    .selectFrom('consultations')
    .innerJoin('users as patient', 'patient.id', 'consultations.patientId')
    .innerJoin('users as doctor', 'doctor.id', 'doctorId')
    .selectAll('consultations')
    .select(['patient.displayName as patientName', 'doctor.displayName as doctorName'])
    .where((eb) => (SIDES[user.role] ? eb(SIDES[user.role], '=', user.id) : eb.lit(false)));

export const findConsultation = (db, user, id) =>
  consultationsOf(db, user).where('consultations.id', '=', id).executeTakeFirst();

export async function requireConsultation(db, user, id) {
  const consultation = await findConsultation(db, user, id);
  if (!consultation) throw notFound('We could not find this consultation.');
  return consultation;
}

export const findConsultationLinking = (db, user, labReportId) =>
  consultationsOf(db, user)
    .innerJoin('consultationReports', 'consultationId', 'consultations.id')
    .where('labReportId', '=', labReportId)
    .executeTakeFirst();

async function linkedReports(db, user, { id, patientId }) {
  const links = db.selectFrom('consultationReports').select('labReportId');
  const rows = await links.where('consultationId', '=', id).execute();
  const reports = await loadLabReports(
    db,
    rows.map((row) => row.labReportId),
  );
  if (await maySeeRecord(db, user, patientId)) return reports;
  // Creatinine's note quotes earlier results, which were not shared.
  const unquoted = (item) => (item.code === 'creatinine' ? { ...item, note: null } : item);
  return reports.map((report) => ({ ...report, items: report.items.map(unquoted) }));
}

export const withFiles = (record, attachments) => ({
  ...record,
  attachments,
  attachmentKeys: attachments.map(({ key }) => key),
});

const NO_ITEM = { contentId: null, contentKind: null, contentTitle: null, contentQuote: null };

async function itemOf(db, user, { contentId }) {
  const item = contentId && (await findHead(db, contentId));
  return item && maySee(user, item)
    ? { contentKind: item.kind, contentTitle: item.title }
    : NO_ITEM;
}

export async function loadConsultation(db, user, id) {
  const row = await requireConsultation(db, user, id);
  const labReports = await linkedReports(db, user, row);
  return {
    ...withFiles(row, (await attachmentsOf(db, 'consultation', [id])).get(id)),
    ...(await itemOf(db, user, row)),
    doctorAvailable: Boolean(await findVerifiedDoctor(db, row.doctorId)),
    labReports,
    labReportIds: labReports.map((report) => report.id),
  };
}
