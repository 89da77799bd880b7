import { answerDialog, button, expect, people, test, text } from './support/app.js';
import { logReading, readingCards, storedReadings } from './support/vitals.js';

async function secondTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(`/app${path}`);
  return tab;
}

test('a reading left unsent by a closed tab is shown and sent by the other', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/trends?type=heartRate');
  await expect(text(page, 'No heart rate readings yet.')).toBeVisible();
  const tab = await secondTab(page, '/health');
  await expect(button(tab, 'Add heart rate')).toBeVisible();
  await page.context().setOffline(true);
  await logReading(tab, 'heart rate', { 'Heart rate': '135' });
  await expect(readingCards(tab)).toHaveText([/135 bpm.*Waiting/]);
  await tab.close();

  await expect(readingCards(page)).toHaveText([/135 bpm.*Waiting/]);
  await page.context().setOffline(false);
  await expect.poll(() => storedReadings(patient)).toMatchObject([{ value: 135 }]);
});

test('a tab does not keep an entry that the other has sent', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/health');
  const cutWrites = (each) => each.route('**/vitals', (route) => route.abort());
  await cutWrites(page);
  await logReading(page, 'heart rate', { 'Heart rate': '70' });
  await expect(readingCards(page)).toHaveText([/70 bpm.*Waiting/]);

  await secondTab(page, '/health');
  await expect.poll(() => storedReadings(patient)).toMatchObject([{ value: 70 }]);
  await expect(readingCards(page)).toHaveText([/^(?!.*Waiting)70 bpm/]);
});

test('signing out with no connection signs the other tab out too', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/me');
  const tab = await secondTab(page, '/me');
  await expect(text(page, patient.displayName)).toBeVisible();
  await tab.route('**/auth/sign-out', (route) => route.abort());
  await button(tab, 'Sign out').click();
  await answerDialog(tab, 'Sign out');

  await expect(text(page, 'Sign in or join')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(patient.id);
});
