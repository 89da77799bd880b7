import { boundPair } from '../../testing/criticalValues.js';
import { button, expect, field, people, shownNotifications, test, text } from '../support/app.js';
import { openLive } from '../support/liveFeed.js';

test('Check 3: BP 190/100 warns the patient, and reaches the adviser as a push and an open alert', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people, { displayName: 'Mei Chen' });
  const { page: desk } = await openLive(open, doctor, '/patients');
  await expect(text(desk, 'No open alerts.')).toBeVisible();

  const home = await open(patient, '/health');
  await button(home, 'Add blood pressure').click();
  await field(home, 'Systolic').fill('190');
  await field(home, 'Diastolic').fill('100');
  await button(home, 'Save reading').click();

  await expect(text(home, /^Sent to Dr .+ Do not wait for a reply$/)).toBeVisible();
  await expect(
    text(home, 'Seek care promptly; this app is not an emergency service.'),
  ).toBeVisible();
  await expect
    .poll(() => shownNotifications(desk))
    .toMatchObject([{ title: 'A patient has a critical result', body: 'Open the app to see it.' }]);
  await expect(text(desk, 'Open alerts (1)')).toBeVisible();
  await expect(text(desk, 'Blood pressure 190/100 mmHg')).toBeVisible();
  await expect(button(desk, 'Mei Chen')).toBeVisible();
  const { items } = await doctor.must.get('/alerts');
  expect(items).toMatchObject([{ state: 'open', patientId: patient.id }]);
});
