import { publishItem } from '../../../testing/content.js';
import { addLabReport, answer, ask, consult, report, say } from '../../../testing/posts.js';
import { nowIso } from '../../database/queries.js';
import { eventually } from './server.js';
import { clip } from './videos.js';

const day = (offset) => nowIso(offset * 86_400_000).slice(0, 10);
const fileOf = async (person) => (await person.must.upload()).key;

export async function readyVideo(doctor) {
  const { key } = await doctor.must.upload(clip('index-first.mp4'));
  await eventually(async () => (await doctor.must.get(`/videos/${key}`)).state === 'ready', 60_000);
  return key;
}

async function fillRecord(patient, doctor) {
  const reading = { type: 'bp', systolic: 190, diastolic: 100, measuredAt: nowIso() };
  await patient.must.post('/vitals', reading);
  await patient.must.post('/history', { kind: 'biopsy', date: day(-9), title: 'Biopsy' });
  const order = { patientId: patient.id, name: 'Tacrolimus', dose: 1, unit: 'mg', frequency: 'qd' };
  const { id, version } = await doctor.must.post('/medications', {
    ...order,
    times: ['00:00'],
    startDate: day(-1),
  });
  await patient.must.put(`/doses/${id}/${day(0)}/00:00`, { state: 'taken' });
  await doctor.must.patch(`/medications/${id}`, { version, dose: 2 });
  return addLabReport(patient, { attachmentKeys: [await fileOf(patient)] });
}

async function fillLibrary(patient, doctor) {
  const article = await publishItem(doctor, {
    tags: ['potassium'],
    coverKey: await fileOf(doctor),
  });
  await publishItem(doctor, { kind: 'course', lessonIds: [article.id] });
  const video = await publishItem(doctor, { kind: 'video', videoKey: await readyVideo(doctor) });
  const draft = await doctor.must.post('/content', {
    kind: 'video',
    title: 'Draft',
    videoKey: await readyVideo(doctor),
  });
  await doctor.must.post(`/content/${article.id}/recommendations`, {
    patientIds: [patient.id],
    note: 'For you',
  });
  await patient.must.put(`/content/${article.id}/saved`);
  await patient.must.post('/content', {
    kind: 'experience',
    title: 'Draft',
    coverKey: await fileOf(patient),
  });
  return { article, video, draft, story: await publishItem(patient, { kind: 'experience' }) };
}

/** A patient and their adviser, who between them have used every feature. */
export async function fullAccounts(people) {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  await doctor.must.post('/schedule', { date: day(3), period: 'am', location: 'Room 4' });
  const labReport = await fillRecord(patient, doctor);
  const library = await fillLibrary(patient, doctor);

  const thread = await consult(patient, doctor, {
    contentId: library.article.id,
    labReportIds: [labReport.id],
    attachmentKeys: [await fileOf(patient)],
  });
  const threadFiles = { patient: await fileOf(patient), doctor: await fileOf(doctor) };
  await say(patient, thread, 'A photo', { attachmentKeys: [threadFiles.patient] });
  await say(doctor, thread, 'A letter', { attachmentKeys: [threadFiles.doctor] });

  const question = await ask(patient, { imageKeys: [await fileOf(patient)] });
  await answer(patient, question);
  const advice = await answer(doctor, question);
  await patient.must.put(`/questions/${question.id}/answers/${advice.id}/helpful`);
  await report(patient, 'answer', advice);
  await fileOf(patient);
  return { patient, doctor, thread, threadFiles, question, ...library };
}
