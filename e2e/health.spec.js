import { publishItem } from '../testing/content.js';
import { boundPair, highPressure } from '../testing/criticalValues.js';
import { answerDialog, button, expect, field, people, test, text } from './support/app.js';
import { logReading } from './support/vitals.js';

test('a reading is confirmed as kept while offline, and as saved once it is sent', async ({
  open,
}) => {
  const page = await open(await people.patient());
  await expect(text(page, 'Add your first reading')).toBeVisible();
  await page.context().setOffline(true);
  await logReading(page, 'heart rate', { 'Heart rate': '72' });
  await expect(text(page, '72 bpm is kept here, and will be sent.')).toBeInViewport();
  await page.context().setOffline(false);
  await expect(text(page, '72 bpm is saved.')).toBeInViewport();
});

test('a stored critical reading is called unsaved once changed, and can still be deleted', async ({
  open,
}) => {
  const patient = await people.patient();
  const { id } = await patient.must.post('/vitals', highPressure());
  const page = await open(patient, `/vitals/new?type=bp&id=${id}`);
  await expect(text(page, 'This blood pressure is very high.')).toBeVisible();
  await expect(text(page, 'not saved yet')).toBeHidden();
  await field(page, 'Systolic').fill('195');
  await expect(text(page, 'not saved yet')).toBeVisible();
  await button(page, 'Delete reading').click();
  await answerDialog(page, 'Delete');
  await expect(text(page, 'No blood pressure readings yet.')).toBeVisible();
});

test('the doctor’s lesson on an alert shows on Health, once on Trends and not among labs', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  await publishItem(doctor, { title: 'Why pressure matters', tags: ['bp'] });
  await patient.must.post('/vitals', highPressure());
  const page = await open(patient);
  const lessons = page.getByRole('button', { name: /Why pressure matters/ });
  await expect(lessons).toHaveCount(1);
  await page.getByRole('button', { name: /^Trends/ }).click();
  await expect(text(page, 'All readings')).toBeVisible();
  await expect(lessons).toHaveCount(1);
  await page.goBack();
  await page.getByRole('button', { name: /^Lab results/ }).click();
  await expect(button(page, 'Add report')).toBeInViewport();
  await expect(lessons).toHaveCount(0);
});

test('each box of a blood pressure has its own message', async ({ open }) => {
  const page = await open(await people.patient());
  await logReading(page, 'blood pressure', { Systolic: '270' });
  await expect(page.getByRole('alert')).toHaveText(
    /^Systolic must be.*\sDiastolic: Enter a number/,
  );
});

test('one “Try again” reloads every card that failed', async ({ open }) => {
  const page = await open(await people.patient(), '/me');
  const reads = ({ pathname }) => ['/vitals/latest', '/medications'].includes(pathname);
  await page.route(reads, (route) => route.abort());
  await page.goto('/app/health');
  await page.waitForLoadState('networkidle');
  await expect(button(page, 'Try again')).toHaveCount(2);
  await page.unroute(reads);
  await button(page, 'Try again').first().click();
  await expect(text(page, 'Add your first reading')).toBeVisible();
  await expect(button(page, 'Try again')).toHaveCount(0);
});
