import { Buffer } from 'node:buffer';
import { randomInt, randomUUID } from 'node:crypto';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor } from './client.js';

/** Several, because a new code replaces the last and test workers sign in at the same time. */
export const MODERATORS = Array.from({ length: 20 }, (_, n) => `moderator${n || ''}@example.org`);
export const CODE_LINE = /^sign-in code for (\S+): (\d{6})$/gm;

export const newIdentity = (label = 'person') =>
  `${label}-${randomUUID().slice(0, 13)}@example.org`;

function codesIn(logFile) {
  const codes = new Map();
  let offset = 0;
  function readNewLines() {
    const file = openSync(logFile);
    const bytes = Buffer.alloc(fstatSync(file).size - offset);
    readSync(file, bytes, 0, bytes.length, offset);
    closeSync(file);
    offset += bytes.lastIndexOf('\n') + 1;
    for (const [, identity, code] of bytes.toString().matchAll(CODE_LINE))
      codes.set(identity, code);
  }
  return async (identity) => {
    for (let tries = 0; tries < 200; tries += 1) {
      readNewLines();
      if (codes.has(identity)) return codes.get(identity);
      await sleep(50);
    }
    throw new Error(`No code was printed for ${identity}.`);
  };
}

/** Makes people through the HTTP API of a server that prints its sign-in codes. */
export function peopleOn({ url, logFile, codeFor = codesIn(logFile), moderators = MODERATORS }) {
  const anonymous = clientFor(url);
  let verifier;

  async function signIn(typed = newIdentity()) {
    const { identity } = await anonymous.must.post('/auth/request-code', { identity: typed });
    const code = await codeFor(identity);
    const { token, user } = await anonymous.must.post('/auth/verify-code', { identity, code });
    return {
      id: user.id,
      identity,
      token,
      displayName: user.displayName,
      ...clientFor(url, token),
    };
  }

  async function moderator(triesLeft = 5) {
    try {
      return await signIn(moderators[randomInt(moderators.length)]);
    } catch (error) {
      if (triesLeft === 0) throw error;
      return moderator(triesLeft - 1);
    }
  }

  async function setUp(person, role, profile) {
    await person.must.put('/me/role', { role });
    const { displayName } = await person.must.put(`/me/${role}-profile`, profile);
    return { ...person, displayName, profile };
  }

  async function patient({ identity = newIdentity('patient'), ...overrides } = {}) {
    return setUp(await signIn(identity), 'patient', {
      displayName: `Pat ${randomUUID().slice(0, 6)}`,
      birthYear: 1960,
      sex: 'female',
      stage: 'ckd3',
      disclaimerAccepted: true,
      ...overrides,
    });
  }

  async function doctor({ identity = newIdentity('doctor'), verified = true, ...overrides } = {}) {
    const { licence, ...profile } = overrides;
    const account = await signIn(identity);
    const person = await setUp(account, 'doctor', {
      displayName: `Dr ${randomUUID().slice(0, 6)}`,
      hospital: 'Example General Hospital',
      department: 'Nephrology',
      licenseFileKey: (await account.must.upload(licence)).key,
      ...profile,
    });
    if (verified) {
      const { must } = await (verifier ??= moderator());
      await must.post(`/moderation/doctors/${person.id}/verification`, { state: 'verified' });
    }
    return person;
  }

  async function bind(patient, doctor) {
    const body = { doctorId: doctor.id, message: 'Please be my supervising doctor.' };
    const { id } = await patient.must.post('/adviser-applications', body);
    return doctor.must.post(`/adviser-applications/${id}/accept`);
  }

  return { anonymous, signIn, codeFor, patient, doctor, moderator: () => moderator(), bind };
}
