import { DOCTORS } from '../support/cast.js';
import { clip } from '../support/videos.js';

export default [
  { route: 'POST /videos', allow: DOCTORS, request: () => ({ file: clip('index-first.mp4') }) },
  {
    route: 'GET /videos/:key',
    allow: ['adviser'],
    request: async (cast) => {
      cast.unpublishedVideo ??= await cast.adviser.must.upload(clip('index-first.mp4'));
      return { path: `/videos/${cast.unpublishedVideo.key}` };
    },
  },
];
