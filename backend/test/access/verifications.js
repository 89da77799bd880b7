export default [
  { route: 'GET /moderation/doctors', allow: ['moderator'] },
  {
    route: 'POST /moderation/doctors/:id/verification',
    allow: ['moderator'],
    request: ({ pendingDoctor }) => ({
      path: `/moderation/doctors/${pendingDoctor.id}/verification`,
      body: { state: 'verified' },
    }),
  },
];
