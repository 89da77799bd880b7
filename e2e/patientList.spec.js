import { highPressure } from '../testing/criticalValues.js';
import { button, expect, field, people, test, text } from './support/app.js';

const COUNT = 60;
const NAMES = Array.from({ length: COUNT }, (_, n) => `Patient ${10 + n}`);
const isFirstPage = (url) => url.pathname === '/patients' && !url.searchParams.has('cursor');
const isLaterPage = (url) => url.pathname === '/patients' && url.searchParams.has('cursor');
const rows = (page) => page.getByRole('button', { name: /born 1960/ }).getByText(/^Patient \d+$/);

async function doctorWithPatients() {
  const doctor = await people.doctor();
  const patients = await Promise.all(NAMES.map((displayName) => people.patient({ displayName })));
  await Promise.all(patients.map((patient) => people.bind(patient, doctor)));
  return { doctor, patients };
}

test('every patient is listed, in a browser that is never idle and after a live alert', async ({
  open,
}) => {
  const { doctor, patients } = await doctorWithPatients();
  const page = await open(doctor, '/me');
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto('/app/patients');
  await expect(rows(page)).toHaveText(NAMES.slice(0, 50));

  await text(page, 'Patient 59').scrollIntoViewIfNeeded();
  await expect(rows(page)).toHaveText(NAMES);
  await patients.at(-1).must.post('/vitals', highPressure());
  await expect(rows(page)).toHaveText([NAMES.at(-1), ...NAMES.slice(0, -1)]);
  await expect(rows(page).first().locator('..')).toContainText('1 open alert');

  await rows(page).last().click();
  await expect(text(page, 'Latest vitals')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page).last()).toBeInViewport();
  await field(page, 'Search patients').fill('63');
  await expect(rows(page)).toHaveText(['Patient 63']);
});

test('a failed page says so at the end of the list, and a failed refresh at its top', async ({
  open,
}) => {
  const { doctor, patients } = await doctorWithPatients();
  const page = await open(doctor, '/patients', { viewport: { width: 1280, height: 800 } });
  await expect(rows(page)).toHaveCount(50);
  const warning = text(page, 'This may be out of date');

  await page.route(isLaterPage, (route) => route.abort());
  await text(page, 'Patient 59').scrollIntoViewIfNeeded();
  await expect(warning).toBeVisible();
  await page.unroute(isLaterPage);
  await button(page, 'Show more').click();
  await expect(rows(page)).toHaveCount(COUNT);

  await field(page, 'Search patients').scrollIntoViewIfNeeded();
  await page.route(isFirstPage, (route) => route.abort());
  await patients[0].must.post('/vitals', highPressure());
  await expect(warning).toBeInViewport();
  await expect(rows(page)).toHaveCount(COUNT);
});

test('on a small phone, a search shows its results at once, and Send needs no scrolling', async ({
  open,
}) => {
  const { doctor, patients } = await doctorWithPatients();
  for (const patient of patients.slice(0, 3)) await patient.must.post('/vitals', highPressure());
  const page = await open(doctor, '/patients', { viewport: { width: 320, height: 640 } });
  await expect(button(page, 'Acknowledge')).toHaveCount(3);
  await expect(field(page, 'Search patients')).toBeInViewport();
  await field(page, 'Search patients').fill('63');
  await expect(rows(page)).toHaveText(['Patient 63']);
  await expect(rows(page)).toBeInViewport();
  await expect(text(page, 'Open alerts (3)')).toBeInViewport();

  await page.context().setOffline(true);
  await field(page, 'Search patients').fill('64');
  await expect(text(page, 'This will load when you are back online')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await page.context().setOffline(false);

  await page.goto('/app/recommend');
  await expect(button(page, 'Choose these 50')).toBeVisible();
  await expect(button(page, 'Send')).toBeInViewport();
  await button(page, 'Send').click();
  await expect(page.getByText(/^Choose (at least|what to)/).last()).toBeInViewport();
});

test('a patient who moves down between the loads of two pages is listed once', async ({ open }) => {
  const { doctor, patients } = await doctorWithPatients();
  const page = await open(doctor, '/patients');
  await expect(rows(page)).toHaveCount(50);
  const moved = await doctor.must.get(`/patients/${patients[0].id}`);
  await page.route(isLaterPage, async (route) => {
    const { items, ...rest } = await (await route.fetch()).json();
    await route.fulfill({ json: { ...rest, items: [...items, moved] } });
  });
  await text(page, 'Patient 59').scrollIntoViewIfNeeded();
  await expect(rows(page)).toHaveText(NAMES);
});
