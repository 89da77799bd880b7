import { z } from 'zod';
import { perAddress } from '../../http/addressLimits.js';
import { invalid } from '../../http/errors.js';
import { done } from '../../http/schemas.js';
import { saveDoctorProfile } from './doctorDetails.js';
import { normaliseIdentity } from './identity.js';
import { chooseRole, savePatientProfile } from './profiles.js';
import { loadMe } from './queries.js';
import * as schemas from './schemas.js';
import { endSessions } from './sessions.js';
import { forgetExpired, requestCode, verifyCode } from './signIn.js';

// Each route counts apart. A clinic of 100 on one network could all use every try in one minute.
const signInConfig = { public: true, rateLimit: perAddress(1200) };
const codeSent = z.object({ identity: z.string() });
const signedIn = z.object({ token: z.string(), user: schemas.me });

export default async function accounts(app) {
  app.jobs.every('forget expired sign-ins', 3_600_000, () => forgetExpired(app));
  app.media.allow('licence', (user) => user.role === 'moderator');

  function identityIn(body) {
    const { identity, problem } = normaliseIdentity(body.identity, app.settings.defaultCountry);
    if (problem) throw invalid({ identity: problem });
    return identity;
  }

  app.post(
    '/auth/request-code',
    { config: signInConfig, schema: { body: schemas.identityBody, response: { 200: codeSent } } },
    async ({ body, ip }) => {
      const identity = identityIn(body);
      await requestCode(app, identity, ip);
      return { identity };
    },
  );

  app.post(
    '/auth/verify-code',
    { config: signInConfig, schema: { body: schemas.codeBody, response: { 200: signedIn } } },
    async ({ body }) => {
      const { token, userId } = await verifyCode(app, identityIn(body), body.code);
      return { token, user: await loadMe(app, userId) };
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { body: z.object({ everywhere: z.boolean().optional() }), response: { 200: done } } },
    async ({ user, body }) => {
      await app.write((trx) => endSessions(trx, user.id, body.everywhere ? null : user.sessionId));
      return {};
    },
  );

  const response = { 200: schemas.me };
  app.get('/me', { schema: { response } }, ({ user }) => loadMe(app, user.id));

  const putMe = (part, bodySchema, save) =>
    app.put(`/me/${part}`, { schema: { body: bodySchema, response } }, async ({ user, body }) => {
      await app.write((trx) => save(trx, user, body));
      return loadMe(app, user.id);
    });

  putMe('role', schemas.roleBody, (trx, user, { role }) => chooseRole(trx, user, role));
  putMe('patient-profile', schemas.patientProfileBody, savePatientProfile);
  putMe('doctor-profile', schemas.doctorProfileBody, (...args) => saveDoctorProfile(app, ...args));
  putMe('time-zone', schemas.timeZoneBody, (trx, user, { timeZone }) =>
    trx.updateTable('patientProfiles').set({ timeZone }).where('userId', '=', user.id).execute(),
  );
}
