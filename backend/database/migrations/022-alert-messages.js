// The message that an adviser is owed moves onto the alert, and past results become history.
// Numbers and limits are written out, so that what this leaves behind never changes.
import { sql } from 'kysely';

const DAY_MS = 86_400_000;
const iso = (ms) => new Date(ms).toISOString();

async function addColumns({ schema }, table, { texts, counts }) {
  const alter = schema.alterTable(table);
  for (const name of texts) await alter.addColumn(name, 'text').execute();
  for (const name of counts)
    await alter.addColumn(name, 'integer', (column) => column.notNull().defaultTo(0)).execute();
}

// A doctor who had edited their details was cut off from their patients. The approved details were
// written over, so the new ones stand until a moderator has decided on them.
async function linkPausedDoctors(db) {
  const accepted = sql`from "adviserApplications" where state = 'accepted'`;
  await sql`update "doctorProfiles" set "verifyState" = 'verified', "newHospital" = hospital,
      "newLicenseFileKey" = "licenseFileKey",
      "newDisplayName" = (select "displayName" from users where id = "userId")
    where "verifyState" = 'pending' and "userId" in (select "doctorId" ${accepted})`.execute(db);
  for (const [table, column] of Object.entries({
    patientProfiles: 'userId',
    alerts: 'patientId',
  })) {
    const patient = sql.ref(`${table}.${column}`);
    await sql`update ${sql.table(table)} set "adviserDoctorId" =
        (select "doctorId" ${accepted} and "adviserApplications"."patientId" = ${patient})
      where "adviserDoctorId" is null`.execute(db);
  }
}

// Steps are 0 for the first message, 1 for the first reminder and 3 for the daily one.
async function keepWaitingMessages(db) {
  const now = iso(Date.now());
  const rows = sql`from "alertMessages" as message
    where message."batchId" = alerts."batchId" and message."doctorId" = alerts."adviserDoctorId"`;
  const neverSent = sql`("toEscalate" is not null or exists (select 1 ${rows} and kind != 'reminder'))`;
  const reminderAt = sql`(select "dueAt" ${rows} and kind = 'reminder')`;
  await sql`update alerts set
      "messageStep" = case when "routineHaemodialysis" = 1 then 3 when ${neverSent} then 0
        when ${reminderAt} is not null then 1 else 3 end,
      "messageDueAt" = case when ${neverSent} then ${now} else coalesce(${reminderAt}, ${now}) end
    where state = 'open' and "adviserDoctorId" is not null
      and "pastResult" + "valueCorrected" + "sourceDeleted" = 0`.execute(db);
}

async function closeHistory(db) {
  const longAgo = iso(Date.now() - 90 * DAY_MS);
  const ofPatient = sql`later."patientId" = alerts."patientId" and later.id != alerts."sourceId"`;
  // An alert that was reopened as a past result may have been raised while current.
  const stored = await sql`select id, "createdAt", "measuredAt" from alerts
    where "pastResult" = 1 and "createdAt" != "raisedAt"`.execute(db);
  await sql`update alerts set "raisedCurrent" = 1 - "pastResult"`.execute(db);
  for (const { id, createdAt, measuredAt } of stored.rows) {
    if (Date.parse(createdAt) - Date.parse(measuredAt) > 8 * DAY_MS) continue;
    await sql`update alerts set "raisedCurrent" = 1 where id = ${id}`.execute(db);
  }
  await sql`update alerts set history = 1, state = 'acknowledged', priority = 0
    where "raisedCurrent" = 0 and case when "sourceType" = 'lab'
      then "measuredAt" < ${longAgo.slice(0, 10)} or exists (select 1 from "labItems" as later
        where ${ofPatient} and later."testKey" = alerts.tag and later.date > alerts."measuredAt")
      else "measuredAt" < ${longAgo} or exists (select 1 from vitals as later
        where ${ofPatient} and later.type = alerts.tag and later."deletedAt" is null
          and later."measuredAt" > alerts."measuredAt") end`.execute(db);
  await sql`update "patientProfiles" set "alertPlace" =
    (select coalesce(-max(priority), 0) from alerts where "patientId" = "userId")`.execute(db);
}

// A patient has one binding at a time, and a notification was stored just after its alerts.
const describeAlerts = (db) =>
  sql`update alerts set
    rank = case when history = 1 then 0 when "valueCorrected" + "sourceDeleted" > 0 then 1
      when "pastResult" = 1 then 2 when emergency = 1 then 5
      when "routineHaemodialysis" = 1 then 3 else 4 end,
    "doctorAckBy" = (select "doctorId" from "adviserApplications" as binding
      where binding."patientId" = alerts."patientId" and binding.state in ('accepted', 'ended')
        and binding."createdAt" <= alerts."doctorAckAt"
      order by binding."createdAt" desc limit 1),
    "batchId" = coalesce((select told.id from notifications as told
      where told."userId" = alerts."adviserDoctorId" and told."aboutUserId" = alerts."patientId"
        and told.kind = 'alert' and told."createdAt" >= alerts."raisedAt"
        and replace(told.body, alerts.summary, '') != told.body
      order by told."createdAt" limit 1), "batchId")`.execute(db);

export async function up(db) {
  const { schema } = db;
  await addColumns(db, 'alerts', {
    texts: ['messageDueAt', 'messagedAt', 'doctorAckBy'],
    counts: ['messageStep', 'history', 'raisedCurrent', 'rank'],
  });
  await addColumns(db, 'doctorProfiles', {
    texts: [
      ...['quietUntil', 'emergencyQuietUntil', 'unreachableSince'],
      ...['newDisplayName', 'newHospital', 'newLicenseFileKey'],
    ],
    counts: ['messageFailures'],
  });
  await linkPausedDoctors(db);
  await keepWaitingMessages(db);
  await closeHistory(db);
  await describeAlerts(db);

  await schema.dropTable('presence').execute();
  await schema.dropTable('alertMessages').execute();
  await schema.dropIndex('alertsToEscalate').execute();
  await schema.alterTable('alerts').dropColumn('toEscalate').execute();
  await schema.alterTable('alerts').renameColumn('batchId', 'notificationId').execute();
  const index = (name, table, columns) => schema.createIndex(name).on(table).columns(columns);
  const whereSet = (name, table, column) =>
    index(name, table, [column]).where(column, 'is not', null);
  await whereSet('alertsOwedAMessage', 'alerts', 'messageDueAt').execute();
  await index('pastResultsOfPatient', 'alerts', ['patientId', 'raisedCurrent']).execute();
  await index('alertPrioritiesOfPatient', 'alerts', ['patientId', 'priority']).execute();
  await index('doctorsWaiting', 'doctorProfiles', ['submittedAt', 'userId'])
    .where(sql`"verifyState" = 'pending' or "newDisplayName" is not null`)
    .execute();
  await whereSet('unreachableDoctors', 'doctorProfiles', 'unreachableSince').execute();
}
