import { button, choose, expect, field, people, test, text } from '../support/app.js';

test('Check 7: with notifications denied, a medicine saves and the banner shows', async ({
  open,
}) => {
  const patient = await people.patient();
  const page = await open(patient, '/medications', { notifications: 'denied' });
  await button(page, 'Add a medicine').click();
  await field(page, 'Name').fill('Amlodipine');
  await field(page, 'Dose').fill('0');
  await choose(page, 'mg');
  await choose(page, 'Once daily');
  await expect(page.getByRole('checkbox', { name: 'Remind me' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a dose above zero.')).toBeVisible();
  await field(page, 'Dose').fill('5');
  await button(page, 'Save').click();

  await expect(text(page, 'Amlodipine 5 mg')).toBeVisible();
  await expect(text(page, 'Enable notifications')).toBeVisible();
  await expect(text(page, 'only while this page is open')).toBeVisible();
  expect((await patient.must.get('/medications')).items).toMatchObject([{ reminderOn: true }]);
});
