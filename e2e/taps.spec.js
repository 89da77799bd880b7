import { boundPair, highPressure, potassiumReport } from '../testing/criticalValues.js';
import { ask, report } from '../testing/posts.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import { button, expect, field, people, test, text } from './support/app.js';
import { fingerOn, middleOf, TOUCH, untilTappable } from './support/finger.js';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const first = (page, name) => button(page, name).first();
const outcome = (page, words) => page.getByRole('status').filter({ hasText: words });
const openAlerts = async (doctor) => (await doctor.must.get('/alerts?state=open')).items;
const applicants = async (doctor) =>
  (await doctor.must.get('/adviser-applications?state=pending')).items;

async function doctorOfTwo() {
  const { patient, doctor } = await boundPair(people);
  const other = await people.patient();
  await people.bind(other, doctor);
  return { doctor, patient, other };
}

async function twoOpenAlerts() {
  const cast = await doctorOfTwo();
  for (const each of [cast.patient, cast.other]) await each.must.post('/vitals', highPressure());
  return cast;
}

async function apply(doctor) {
  const applicant = await people.patient();
  await applicant.must.post('/adviser-applications', { doctorId: doctor.id, message: 'Hello' });
  return applicant;
}

// The second tap comes 300 ms after the first has had its reply and the list has come back.
async function doubleTap(page, control, list) {
  const finger = await fingerOn(page, control);
  let refetched = false;
  page.on('requestfinished', (call) => {
    refetched ||= call.method() === 'GET' && call.url().includes(list);
  });
  await finger.tap();
  await finger.until({ isVisible: () => refetched });
  for (let step = 0; step < 10; step += 1) await finger.wait(30);
  await finger.tap();
  return finger;
}

for (const [place, path, options] of [
  ['a phone', '/patients', TOUCH],
  ['a desktop', '/patients', DESKTOP],
  ['the Alerts screen', '/alerts', TOUCH],
]) {
  test(`two taps 300 ms apart on Acknowledge close one alert, on ${place}`, async ({ open }) => {
    const { doctor } = await twoOpenAlerts();
    const page = await open(doctor, path, options);
    const finger = await doubleTap(page, first(page, 'Acknowledge'), '/alerts');
    await finger.lift();
    await expect(outcome(page, 'Acknowledged')).toBeHidden();
    await expect(button(page, 'Acknowledge')).toHaveCount(1);
    await untilTappable(button(page, 'Acknowledge'));
    expect(await openAlerts(doctor)).toHaveLength(1);
  });
}

test('an emergency that arrived 0.4 s before the tap stays open, until a later tap', async ({
  open,
}) => {
  const { doctor, patient, other } = await doctorOfTwo();
  await patient.must.post('/vitals', highPressure());
  const page = await open(doctor, '/patients', TOUCH);
  const finger = await fingerOn(page, first(page, 'Acknowledge'));
  await other.must.post('/labs', potassiumReport(7.2));
  await finger.until(text(page, /Potassium 7.2/));
  await finger.wait(400);
  const point = await middleOf(first(page, 'Acknowledge'));
  await finger.tap(point);
  await finger.wait(400);
  await untilTappable(text(page, /Potassium 7.2/));
  expect(await openAlerts(doctor)).toHaveLength(2);

  await untilTappable(first(page, 'Acknowledge'));
  await finger.tap(point);
  await expect.poll(() => openAlerts(doctor)).toMatchObject([{ patientId: patient.id }]);
});

test('a double tap on Accept takes on one patient', async ({ open }) => {
  const doctor = await people.doctor();
  await apply(doctor);
  await apply(doctor);
  const page = await open(doctor, '/patients', TOUCH);
  const finger = await doubleTap(page, first(page, 'Accept'), '/adviser-applications');
  await finger.lift();
  await expect(outcome(page, 'Accepted')).toBeHidden();
  await expect(button(page, 'Accept')).toHaveCount(1);
  await untilTappable(button(page, 'Accept'));
  expect(await applicants(doctor)).toHaveLength(1);
});

test('a double tap on Restore publishes one post', async ({ open }) => {
  const author = await people.patient();
  const posts = [await ask(author), await ask(author)];
  const readers = [await people.patient(), await people.patient(), await people.patient()];
  for (const post of posts) for (const reader of readers) await report(reader, 'question', post);
  const page = await open(await people.moderator(), '/me', TOUCH);
  // Other tests' reports share the queue.
  await page.route('**/reports?*', async (route) => {
    const { items } = await (await route.fetch()).json();
    const ours = items.filter(({ targetId }) => posts.some(({ id }) => id === targetId));
    await route.fulfill({ json: { items: ours, nextCursor: null } });
  });
  await page.goto('/app/reports');

  const finger = await doubleTap(page, first(page, 'Restore'), '/reports?');
  await finger.lift();
  await expect(outcome(page, 'Post restored')).toBeHidden();
  await expect(button(page, 'Restore')).toHaveCount(1);
  await untilTappable(button(page, 'Restore'));
  const now = await Promise.all(posts.map(({ id }) => author.must.get(`/questions/${id}`)));
  expect(now.filter(({ hidden }) => hidden)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a double tap on "Save reading" does not dismiss the warning on the next screen', async ({
  open,
}) => {
  const { patient } = await boundPair(people);
  const page = await open(patient, '/health', TOUCH);
  await button(page, 'Add blood pressure').click();
  await field(page, 'Systolic').fill('190');
  await field(page, 'Diastolic').fill('100');
  const finger = await fingerOn(page, button(page, 'Save reading'));
  await finger.tap();
  const read = button(page, 'I have read this');
  await finger.until(read);
  await finger.wait(300);
  // Whether the two buttons share a place depends on the phone, so this takes the worst case.
  await finger.tap(await middleOf(read));
  await finger.lift();
  await untilTappable(read);
  expect((await patient.must.get('/alerts')).items).toMatchObject([{ patientAckAt: null }]);
});

test('a double tap on "I have read this" leaves the next alert unread', async ({ open }) => {
  const { patient } = await boundPair(people);
  await patient.must.post('/vitals', highPressure());
  await patient.must.post('/labs', potassiumReport(6.7));
  const page = await open(patient, '/health', TOUCH);
  const read = button(page, 'I have read this');
  const finger = await fingerOn(page, read);
  await finger.tap();
  await finger.until(page.getByRole('alert').getByText(/Blood pressure 190/));
  await finger.wait(300);
  await finger.tap(await middleOf(read));
  await finger.lift();
  await untilTappable(read);
  expect((await patient.must.get('/alerts?unseen=true')).items).toHaveLength(1);
});

test('a button that a section above has pushed under the finger ignores the tap', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  await apply(doctor);
  const page = await open(doctor, '/patients', { viewport: { width: 390, height: 1200 } });
  const finger = await fingerOn(page, button(page, 'Accept'));
  await patient.must.post('/vitals', highPressure());
  await finger.until(button(page, 'Acknowledge'));
  await finger.wait(400);
  await finger.tap(await middleOf(button(page, 'Accept')));
  await finger.lift();
  await untilTappable(button(page, 'Accept'));
  expect(await applicants(doctor)).toHaveLength(1);
});

test('a patient who has just moved up the list is not opened by a tap meant for another', async ({
  open,
}) => {
  const { doctor, patient, other } = await doctorOfTwo();
  const page = await open(doctor, '/patients', DESKTOP);
  const cards = page.getByRole('button').filter({ hasText: /born|CKD|female/i });
  const finger = await fingerOn(page, cards.first());
  const lower = (await cards.last().innerText()).includes(other.displayName) ? other : patient;
  await lower.must.post('/vitals', highPressure());
  await finger.until(cards.first().getByText(lower.displayName));
  await finger.wait(400);
  await finger.tap();
  await finger.lift();
  await untilTappable(cards.first());
  await expect(page).toHaveURL(/patients$/);
});

test('a dialog ignores a second tap or Enter, and so does the page that it uncovers', async ({
  open,
}) => {
  const doctor = await people.doctor();
  await apply(doctor);
  const page = await open(doctor, '/patients');
  const accept = button(page, 'Accept');
  const finger = await fingerOn(page, button(page, 'Decline'));
  const under = await middleOf(accept);
  await finger.tap();
  const dialog = page.getByRole('dialog');
  await finger.until(dialog);
  await finger.wait(300);
  await finger.tap(await middleOf(button(dialog, 'Decline')));
  await finger.tap(await middleOf(button(dialog, 'Cancel')));
  await button(dialog, 'Decline').press('Enter');
  await finger.wait(300);

  await button(dialog, 'Cancel').click();
  await finger.until(accept);
  await finger.wait(300);
  await finger.tap(under);
  await accept.press('Enter');
  await finger.lift();
  await untilTappable(accept);
  expect(await applicants(doctor)).toHaveLength(1);
});

test('a screen uncovered by going back ignores a tap for a moment', async ({ open }) => {
  const { doctor } = await boundPair(people);
  const page = await open(doctor, '/patients', TOUCH);
  const all = button(page, 'All alerts');
  await all.click();
  const finger = await fingerOn(page, button(page, 'Back'));
  await finger.tap();
  await finger.until(all);
  await finger.wait(300);
  await finger.tap(await middleOf(all));
  await finger.lift();
  await untilTappable(all);
  await expect(page).toHaveURL(/patients$/);
});

test('a decided card keeps its place with its outcome, and the next can be decided at once', async ({
  open,
}) => {
  const { doctor } = await twoOpenAlerts();
  const page = await open(doctor, '/patients', DESKTOP);
  const finger = await fingerOn(page, first(page, 'Acknowledge'));
  const second = await middleOf(button(page, 'Acknowledge').last());
  await finger.tap();
  await finger.until(outcome(page, 'Acknowledged'));
  await finger.until(text(page, 'Open alerts (1)'));
  expect(await middleOf(button(page, 'Acknowledge'))).toEqual(second);
  await finger.tap(second);
  await expect.poll(() => openAlerts(doctor)).toEqual([]);
  await finger.lift();
  await expect(text(page, 'No open alerts.')).toBeVisible();
});

test('an outcome stays until a slow list has come back, and fits 320 px with text doubled', async ({
  open,
}) => {
  const { doctor } = await twoOpenAlerts();
  const page = await open(doctor, '/patients');
  await untilTappable(first(page, 'Acknowledge'));
  const slow = [];
  await page.route('**/alerts?*', (route) => slow.push(route));
  await first(page, 'Acknowledge').click();
  await expect(outcome(page, 'Acknowledged')).toBeVisible();
  await page.waitForTimeout(2000);
  await expect(outcome(page, 'Acknowledged')).toBeVisible();
  await expectAccessible(page);
  await squeeze(page);
  await expectNothingClipped(page);

  await page.unrouteAll();
  await expect(outcome(page, 'Acknowledged')).toBeHidden();
  await expect(button(page, 'Acknowledge')).toHaveCount(1);
});

test('a card that leaves because access ended names no outcome and keeps no data', async ({
  open,
}) => {
  const { patient, doctor, binding } = await boundPair(people);
  await patient.must.post('/vitals', highPressure());
  const page = await open(doctor, '/patients');
  const held = new Promise((resolve) => page.route('**/acknowledge', resolve));
  await button(page, 'Acknowledge').click();
  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  await expect(page.getByText(patient.displayName)).toHaveCount(0);
  await expect(page.getByText('190/100')).toHaveCount(0);

  const refused = page.waitForResponse('**/acknowledge');
  await (await held).continue();
  expect((await refused).ok()).toBe(false);
  expect(await page.getByText('Acknowledged').count()).toBe(0);
  await expect(text(page, 'No open alerts.')).toBeVisible();
});

test('a button that slides under the finger as the end of the page leaves ignores the tap', async ({
  open,
}) => {
  const doctor = await people.doctor();
  const asking = [];
  for (let count = 0; count < 5; count += 1) asking.push(await apply(doctor));
  const page = await open(doctor, '/patients', TOUCH);
  const accepts = button(page, 'Accept');
  await expect(accepts).toHaveCount(5);
  await text(page, 'No patients yet').evaluate((end) => end.scrollIntoView());
  const finger = await fingerOn(page, accepts.last());
  const last = (await applicants(doctor)).at(-1);
  const leaver = asking.find(({ id }) => id === last.patientId);
  await leaver.must.post(`/adviser-applications/${last.id}/withdraw`);
  await finger.until({ isVisible: async () => (await accepts.count()) === 4 });
  await finger.wait(400);
  await finger.tap();
  await finger.lift();
  await untilTappable(accepts.last());
  expect(await applicants(doctor)).toHaveLength(4);
});
