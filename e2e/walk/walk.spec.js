import {
  expectAccessible,
  expectNothingClipped,
  expectWordsWhole,
  SMALL_PHONE,
  squeeze,
} from '../support/access.js';
import { button, expect, people, test, text } from '../support/app.js';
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

const spinners = (page) => page.getByRole('progressbar', { name: 'Loading' });

async function expectSettled(page) {
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await expect(spinners(page)).toHaveCount(0);
  await expect(button(page, 'Try again')).toHaveCount(0);
}

// The app answers an address that it does not know with its first tab.
const expectStillAt = (page, address) =>
  expect(new URL(page.url()).pathname).toBe(`/app${address.split('?')[0]}`);

async function inspect(page) {
  await expectSettled(page);
  await expectNothingClipped(page);
  await expectAccessible(page);
  await page.setViewportSize(SMALL_PHONE);
  await expectWordsWhole(page);
  await squeeze(page);
  await expectWordsWhole(page);
  await expectNothingClipped(page);
  await expectAccessible(page);
}

async function reachOffline(page, address) {
  await expectSettled(page);
  await page.context().setOffline(true);
  await expect(text(page, 'You are offline')).toBeVisible();
  // Moves as the Forward button does, since the page itself cannot be fetched again.
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${address}`);
  await expect(spinners(page)).toHaveCount(0);
  await expectAccessible(page);
}

async function reconnectSlowly(page) {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route('**', (route) => answered.then(() => route.continue()));
  await page.context().setOffline(false);
  await expect(text(page, /You are offline|when you are back online/)).toBeHidden();
  await expectAccessible(page);
  answer();
  await expectSettled(page);
}

for (const role of ['patient', 'doctor', 'moderator']) {
  for (const route of routes.filter(({ roles }) => !roles || roles.includes(role))) {
    const addresses = () =>
      (stopsFor(role, cast)[route.name] ?? [{}]).map((params) => addressOf(route, params));

    test(`${route.name} is accessible and unclipped for a ${role}`, async ({ open }) => {
      for (const address of addresses()) {
        const page = await open(cast[role], address, { viewport: DESKTOP });
        await inspect(page);
        expectStillAt(page, address);
      }
    });

    test(`${route.name} opens offline and loads by itself later for a ${role}`, async ({
      open,
    }) => {
      for (const address of addresses()) {
        const page = await open(cast[role], '/me');
        await reachOffline(page, address);
        await reconnectSlowly(page);
        expectStillAt(page, address);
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
