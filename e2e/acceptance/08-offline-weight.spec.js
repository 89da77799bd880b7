import { expect, people, test, text } from '../support/app.js';
import { logReading, readingCards, storedReadings } from '../support/vitals.js';

test('Check 8: a weight logged offline is pending, then reaches the server', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/health');
  await expect(text(page, 'Add your first reading')).toBeVisible();
  await page.context().setOffline(true);

  await logReading(page, 'weight', { Weight: '93,5' });
  await expect(readingCards(page)).toContainText([/93\.5 kg.*Waiting to send/]);
  expect(await storedReadings(patient)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(readingCards(page)).toContainText(['93.5 kg']);
  expect(await storedReadings(patient)).toMatchObject([{ type: 'weight', value: 93.5 }]);
});
