// People and records that fill every screen, with long names and Chinese text.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { publishItem } from '../../testing/content.js';
import { boundPair, daysAgo, highPressure } from '../../testing/criticalValues.js';
import { biopsy, clinicSession, dueNow, tacrolimus } from '../../testing/dailyCare.js';
import { addReport, labItem } from '../../testing/labs.js';
import { answer, ask, consult, report, say } from '../../testing/posts.js';
import { bp, vital } from '../../testing/readings.js';
import { publishVideo } from '../../testing/videos.js';
import { publishRichArticle } from '../support/learn.js';

const HOSPITAL = '上海交通大学医学院附属仁济医院 Renji Hospital';
const NOTE = '早上起床后头晕，脚踝有点肿。Dizzy on getting up.';
const sample = (ending) =>
  fileURLToPath(
    new URL(`../../demo/library/videos/blood-pressure-at-home.${ending}`, import.meta.url),
  );

async function addRecord(patient, doctor) {
  const { must } = patient;
  await must.post('/vitals', bp(85, 55, daysAgo(2)));
  await must.post('/vitals', vital('weight', 104.35));
  await must.post('/vitals', vital('urineOutput', 1500, daysAgo(1)));
  const corrected = await must.post('/vitals', highPressure({ measuredAt: daysAgo(9) }));
  await must.patch(`/vitals/${corrected.id}`, { systolic: 130 });
  await addReport(patient, 40, [labItem('potassium', 4.8), labItem('creatinine', 188)]);
  const ownTest = { name: '抗中性粒细胞胞浆抗体', value: 12.5, unit: 'RU/mL' };
  const items = [labItem('potassium', 6.7), labItem('creatinine', 236), ownTest];
  const ownMedicine = tacrolimus({ name: 'Hydrochlorothiazide', dose: 12.5, unit: 'micrograms' });
  await must.post('/medications', dueNow({ name: '碳酸氢钠片' }));
  return {
    reading: await must.post('/vitals', highPressure({ note: NOTE })),
    labReport: await addReport(patient, 0, items, {
      hospital: HOSPITAL,
      attachmentKeys: [(await must.upload()).key],
    }),
    event: await must.post('/history', biopsy({ notes: NOTE })),
    medicine: await must.post('/medications', ownMedicine),
    order: await doctor.must.post('/medications', tacrolimus({ patientId: patient.id })),
  };
}

async function addLibrary(patient, doctor) {
  const article = await publishRichArticle(doctor);
  const video = await publishVideo(doctor, sample('mp4'), {
    captions: readFileSync(sample('vtt')),
  });
  const course = await publishItem(doctor, {
    kind: 'course',
    title: '慢性肾脏病的自我管理 First steps',
    lessonIds: [article.id, video.id],
  });
  await doctor.must.post(`/content/${article.id}/recommendations`, { patientIds: [patient.id] });
  return { article, video, course };
}

// A full practice, in which one patient in ten has an open alert.
async function addPractice(people, doctor) {
  for (let n = 1; n < 200; n += 1) {
    const patient = await people.patient({ displayName: `Patient ${n}` });
    await people.bind(patient, doctor);
    if (n % 10 === 0) await patient.must.post('/vitals', highPressure());
  }
}

export async function makeCast(people) {
  const { patient, doctor } = await boundPair(
    people,
    { displayName: 'Margarethe Featherstonehaugh-Okonkwo' },
    { displayName: 'Dr 欧阳明华 Ouyang Minghua', hospital: HOSPITAL, bio: NOTE },
  );
  await addPractice(people, doctor);
  const record = await addRecord(patient, doctor);
  const session = await doctor.must.post('/schedule', clinicSession());
  const consultation = await consult(patient, doctor, { labReportIds: [record.labReport.id] });
  await doctor.must.patch(`/schedule/${session.id}`, { period: 'pm' });
  await say(doctor, consultation, NOTE);
  const question = await ask(patient, { channel: 'specialist', title: '腹膜透析可以洗澡吗？' });
  await answer(doctor, question);

  const applicant = await people.patient();
  await applicant.must.post('/adviser-applications', { doctorId: doctor.id, message: NOTE });
  await report(patient, 'question', await ask(applicant, { title: 'Who wants kidney tea?' }));
  return {
    ...record,
    ...(await addLibrary(patient, doctor)),
    ...{ patient, doctor, applicant, session, consultation, question },
    unverified: await people.doctor({ verified: false, hospital: HOSPITAL }),
    moderator: await people.moderator(),
  };
}
