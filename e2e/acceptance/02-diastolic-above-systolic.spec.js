import { expect, field, people, test, text } from '../support/app.js';
import { logReading, storedReadings } from '../support/vitals.js';

test('Check 2: 120 over 130 is blocked with an error on diastolic', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/health');
  await logReading(page, 'blood pressure', { Systolic: '120', Diastolic: '130' });

  await expect(text(page, 'Diastolic must be lower than systolic')).toBeVisible();
  await expect(field(page, 'Diastolic')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Systolic')).toHaveAttribute('aria-invalid', 'false');
  await expect(field(page, 'Diastolic')).toHaveValue('130');
  expect(await storedReadings(patient)).toEqual([]);
});
