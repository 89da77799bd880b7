import { SIGNED_IN } from '../support/cast.js';

const licencePath = ({ adviser }) => `/files/${adviser.profile.licenseFileKey}`;

export default [
  { route: 'POST /files', allow: SIGNED_IN, request: () => ({ file: {} }) },
  {
    route: 'GET /files/:key',
    allow: ['patient'],
    request: async ({ patient }) => ({ path: `/files/${(await patient.must.upload()).key}` }),
  },
  {
    route: 'GET /files/:key',
    allow: ['adviser', 'moderator'],
    request: (cast) => ({ path: licencePath(cast) }),
  },
  {
    route: 'POST /files/:key/ticket',
    allow: ['adviser', 'moderator'],
    request: (cast) => ({ path: `${licencePath(cast)}/ticket` }),
  },
];
