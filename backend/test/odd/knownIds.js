// A made-up id is only ever "not found". These are real, by the name of the field that takes them.
import { publishItem } from '../../../testing/content.js';
import { tacrolimus } from '../../../testing/dailyCare.js';
import { addLabReport, ask } from '../../../testing/posts.js';

const idOf = async (pending) => (await pending).id;
const upload = async (_cast, caller) => (await caller.must.upload()).key;
const article = ({ adviser }) => idOf(publishItem(adviser));

export const KNOWN_IDS = {
  patientId: ({ patient }) => patient.id,
  patientIds: ({ patient }) => patient.id,
  doctorId: ({ adviser }) => adviser.id,
  authorId: ({ otherDoctor }) => otherDoctor.id,
  attachmentKeys: upload,
  imageKeys: upload,
  coverKey: upload,
  licenseFileKey: upload,
  contentId: article,
  lessonIds: article,
  labReportIds: ({ patient }) => idOf(addLabReport(patient)),
  replacesIds: ({ patient }) => idOf(patient.must.post('/medications', tacrolimus())),
  targetId: ({ otherPatient }) => idOf(ask(otherPatient)),
};

/** Puts real ids in place of their names. `id` is the record that was last written. */
export async function withKnownIds(value, cast, caller) {
  const json = JSON.stringify(value);
  const known = (cast.knownIds ??= new Map());
  const owner = caller.token ? caller : cast.patient;
  const ids = { id: cast.lastId ?? cast.binding.id };
  for (const [, name] of json.matchAll(/@known:(\w+)/g)) {
    const key = `${owner.id} ${name}`;
    if (name !== 'id' && !known.has(key)) known.set(key, await KNOWN_IDS[name](cast, owner));
    ids[name] ??= known.get(key);
  }
  return JSON.parse(json.replace(/@known:(\w+)/g, (_, name) => ids[name]));
}
