import {
  expectAccessible,
  expectNothingClipped,
  expectWordsWhole,
  SMALL_PHONE,
  squeeze,
} from '../support/access.js';
import { button, expect, people, test } from '../support/app.js';
import { makeCast } from './cast.js';
import { addressOf, webRoutes } from './routes.js';
import { stopsFor } from './stops.js';

const DESKTOP = { width: 1280, height: 800 };
const routes = await webRoutes();
let cast;

test.describe.configure({ mode: 'parallel' });
test.beforeAll(async () => {
  cast = await makeCast(people);
});

async function inspect(page) {
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(button(page, 'Try again')).toHaveCount(0);
  await expectNothingClipped(page);
  await expectAccessible(page);
  await page.setViewportSize(SMALL_PHONE);
  await expectWordsWhole(page);
  await squeeze(page);
  await expectWordsWhole(page);
  await expectNothingClipped(page);
  await expectAccessible(page);
}

for (const role of ['patient', 'doctor', 'moderator']) {
  for (const route of routes.filter(({ roles }) => !roles || roles.includes(role))) {
    test(`${route.name} is accessible and unclipped for a ${role}`, async ({ open }) => {
      for (const params of stopsFor(role, cast)[route.name] ?? [{}]) {
        const address = addressOf(route, params);
        const page = await open(cast[role], address, { viewport: DESKTOP });
        await inspect(page);
        // The app answers an address that it does not know with its first tab.
        expect(new URL(page.url()).pathname).toBe(`/app${address.split('?')[0]}`);
      }
    });
  }
}

test('sign-in and each step of set-up are accessible and unclipped', async ({ open }) => {
  async function newcomer(role) {
    const person = await people.signIn();
    if (role) await person.must.put('/me/role', { role });
    return person;
  }
  const newcomers = [await newcomer(), await newcomer('patient'), await newcomer('doctor')];
  for (const person of [null, ...newcomers, cast.unverified])
    await inspect(await open(person, '/', { viewport: DESKTOP }));
});
