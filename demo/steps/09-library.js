import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { publishItem } from '../../testing/content.js';
import { uploadVideo } from '../../testing/videos.js';
import { ARTICLES } from '../library/articles/index.js';

const SAMPLE = '> A model-written sample. No clinician has reviewed it.';
const inLibrary = (path) => fileURLToPath(new URL(`../library/${path}`, import.meta.url));

const VIDEOS = {
  'caring-for-your-fistula': {
    title: 'Caring for your fistula',
    topic: 'dialysis',
    keyPoints: [
      'Feel for the buzz twice a day.',
      'No cuffs or needles on that arm, apart from dialysis.',
    ],
    whatToDo: 'Call your dialysis unit at once if the buzz is weak or gone.',
  },
  'blood-pressure-at-home': {
    title: 'Measuring your blood pressure at home',
    topic: 'bloodPressure',
    tags: ['bp'],
    keyPoints: ['Rest for five minutes first.', 'Take two readings, a minute apart.'],
    whatToDo: 'Measure in the morning and the evening, and save each reading.',
  },
};

async function publishArticle(doctor, name) {
  const upload = async (drawing) =>
    (
      await doctor.must.upload({
        bytes: readFileSync(inLibrary(`articles/pictures/${drawing}.png`)),
      })
    ).key;
  const { cover, ...fields } = ARTICLES[name];
  let body = readFileSync(inLibrary(`articles/${name}.md`), 'utf8');
  for (const [target, drawing] of body.matchAll(/\]\((\w+)\)/g)) {
    body = body.replace(target, `](/files/${await upload(drawing)})`);
  }
  return publishItem(doctor, {
    ...fields,
    coverKey: await upload(cover),
    body: `${SAMPLE}\n\n${body}`,
  });
}

async function publishVideo(doctor, name) {
  const { key } = await uploadVideo(doctor, inLibrary(`videos/${name}.mp4`));
  const { id } = await publishItem(doctor, {
    ...VIDEOS[name],
    kind: 'video',
    videoKey: key,
    body: SAMPLE,
  });
  const bytes = readFileSync(inLibrary(`videos/${name}.vtt`));
  return doctor.must.upload({
    bytes,
    name: `${name}.vtt`,
    method: 'PUT',
    path: `/content/${id}/captions`,
  });
}

export default async function addLibrary(cast) {
  const { doctor, otherDoctor, patient, dialysisPatient, transplantPatient } = cast;
  const library = (cast.library = {});

  await publishItem(transplantPatient, {
    kind: 'experience',
    title: 'What got me through the first month with my new kidney',
    topic: 'transplant',
    body: 'The tablets frightened me more than the operation. There were fourteen a day.\n\nMy daughter and I filled the pill box together every Sunday, and by the third week it was just another chore, like the washing.\n\n(A model-written sample.)',
  });
  for (const name of Object.keys(ARTICLES)) {
    library[name] = await publishArticle(
      name === 'transplant-medicines' ? otherDoctor : doctor,
      name,
    );
  }
  for (const name of Object.keys(VIDEOS)) library[name] = await publishVideo(doctor, name);
  await publishItem(doctor, {
    kind: 'course',
    title: 'Looking after your kidneys: the first steps',
    topic: 'general',
    body: `Four short lessons on what you can do at home.\n\n${SAMPLE}`,
    lessonIds: ['egfr', 'blood-pressure', 'blood-pressure-at-home', 'salt-and-fluid'].map(
      (name) => library[name].id,
    ),
  });

  await doctor.must.post(`/content/${library.potassium.id}/recommendations`, {
    patientIds: [patient.id, dialysisPatient.id],
    note: 'Your potassium has crept up. Please read this before our next visit.',
  });
  const read = (name, position) =>
    patient.must.put(`/content/${library[name].id}/progress`, {
      position,
      at: new Date().toISOString(),
    });
  await read('egfr', library.egfr.length);
  await patient.must.put(`/content/${library.egfr.id}/understood`);
  await read('blood-pressure', 5);
}
