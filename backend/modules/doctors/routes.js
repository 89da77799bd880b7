import { z } from 'zod';
import { containsWords, paginate } from '../../database/queries.js';
import { notFound } from '../../http/errors.js';
import { idParams, page } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { applicationRoutes } from './applicationRoutes.js';
import {
  findVerifiedDoctor,
  follow,
  followedIds,
  openApplicationsOf,
  verifiedDoctors,
} from './queries.js';
import { doctor, doctorDetail, doctorsQuery } from './schemas.js';

const members = { roles: ['patient', 'doctor', 'moderator'] };
const followRoute = {
  config: { roles: ['patient'] },
  schema: { params: idParams, response: { 200: z.object({ following: z.boolean() }) } },
};
const followChanged = { type: 'changed', refresh: ['doctors', 'schedule'] };
const noSuchDoctor = () => notFound('We could not find this doctor.');

export default async function doctors(app) {
  await app.register(applicationRoutes);

  const seenBy = (user) =>
    verifiedDoctors(app.db)
      .leftJoin('follows', (join) =>
        join.onRef('doctorId', '=', 'users.id').on('patientId', '=', user.id),
      )
      .select('follows.createdAt as following');

  app.get(
    '/doctors',
    { config: members, schema: { querystring: doctorsQuery, response: { 200: page(doctor) } } },
    async ({ user, query }) => {
      const followed = query.following && (await followedIds(app.db, user.id));
      if (followed?.length === 0) return { items: [], nextCursor: null };
      const matching = seenBy(user)
        .select(['sortName', 'userId'])
        .$if(Boolean(followed), (all) => all.where('userId', 'in', followed))
        .$if(Boolean(query.q), (all) => all.where(containsWords('searchText', query.q)));
      const found = await paginate(matching, query, ['sortName', 'userId'], 'asc');
      const items = found.items.map((row) => ({ ...row, isAdviser: row.id === user.adviserId }));
      return { ...found, items };
    },
  );

  app.get(
    '/doctors/:id',
    { config: members, schema: { params: idParams, response: { 200: doctorDetail } } },
    async ({ user, params }) => {
      const row = await seenBy(user).where('users.id', '=', params.id).executeTakeFirst();
      if (!row) throw noSuchDoctor();
      const isPatient = user.role === 'patient';
      const [open = null] = isPatient ? await openApplicationsOf(app.db, user.id) : [];
      const isAdviser = row.id === user.adviserId;
      return { ...row, isAdviser, canApply: isPatient && !open, application: open };
    },
  );

  app.put('/doctors/:id/follow', followRoute, ({ user, params }) =>
    app.write(async (trx) => {
      if (!(await findVerifiedDoctor(trx, params.id))) throw noSuchDoctor();
      await follow(trx, user.id, params.id);
      publish(trx, [user.id], followChanged);
      return { following: true };
    }),
  );

  app.delete('/doctors/:id/follow', followRoute, ({ user, params }) =>
    app.write(async (trx) => {
      const mine = trx.deleteFrom('follows').where('patientId', '=', user.id);
      await mine.where('doctorId', '=', params.id).execute();
      publish(trx, [user.id], followChanged);
      return { following: false };
    }),
  );
}
