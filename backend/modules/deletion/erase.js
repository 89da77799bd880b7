import { eraseContentOf } from '../content/store.js';
import { detachFiles } from '../files/attachments.js';
import { FILE_USE as LAB_REPORT_FILES } from '../labs/reports.js';
import { COVER_USE } from '../videos/preparation.js';

// Rows that hang from these go with them by cascade. test/deletion.test.js checks every table.
const TABLES_BY_OWNER = {
  patientId: [
    ...['consultations', 'alerts', 'vitals', 'labReports', 'medications'],
    ...['historyEvents', 'adviserApplications', 'follows'],
  ],
  doctorId: ['clinicSessions', 'follows'],
  userId: ['notifications', 'patientProfiles', 'doctorProfiles'],
};

async function detachPrivateFiles(trx, userId) {
  const own = (table) => trx.selectFrom(table).select('id').where('patientId', '=', userId);
  const messages = trx.selectFrom('messages').select('id');
  await detachFiles(trx, 'message', messages.where('consultationId', 'in', own('consultations')));
  await detachFiles(trx, 'consultation', own('consultations'));
  await detachFiles(trx, LAB_REPORT_FILES, own('labReports'));
  await detachFiles(trx, 'licence', [userId]);

  const videosNotPublished = trx
    .selectFrom('files')
    .leftJoin('fileUses', 'fileKey', 'key')
    .select('key')
    .where('ownerId', '=', userId)
    .where('fileKey', 'is', null);
  await detachFiles(trx, COVER_USE, videosNotPublished);
}

/** The files that doctors sent into a patient's threads, which are about that patient. */
export async function fileKeysInThreadsOf(trx, patientId) {
  const rows = await trx
    .selectFrom('consultations')
    .innerJoin('messages', 'consultationId', 'consultations.id')
    .innerJoin('fileUses', (join) =>
      join.onRef('useId', '=', 'messages.id').on('useType', '=', 'message'),
    )
    .select('fileKey')
    .where('patientId', '=', patientId)
    .execute();
  return rows.map(({ fileKey }) => fileKey);
}

/** Erases all that is private, and leaves a tombstone for public posts. It can be repeated. */
export async function eraseRecordsOf(trx, userId) {
  await eraseContentOf(trx, userId);
  await detachPrivateFiles(trx, userId);
  for (const [column, tables] of Object.entries(TABLES_BY_OWNER)) {
    for (const table of tables) await trx.deleteFrom(table).where(column, '=', userId).execute();
  }
  await trx
    .updateTable('users')
    .set({ email: null, phone: null, displayName: 'deleted user' })
    .where('id', '=', userId)
    .execute();
}
