import { button, expect, people, shownNotifications, test, text } from '../support/app.js';
import { addTest } from '../support/labs.js';

test('Check 4: potassium 6.4 with no adviser alerts the patient and no doctor', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await patient.must.put(`/doctors/${doctor.id}/follow`);
  const doctorPage = await open(doctor, '/notifications');
  const page = await open(patient, '/labs');

  await button(page, 'Add report').click();
  await addTest(page, 'Potassium', '6.4');
  await button(page, 'Save report').click();

  await expect(text(page, 'Your report is saved.')).toBeVisible();
  await expect(
    text(page, 'Seek care promptly; this app is not an emergency service.'),
  ).toBeVisible();
  await expect(text(page, 'No doctor is linked to you')).toBeVisible();
  await expect.poll(() => shownNotifications(page)).toHaveLength(1);
  expect((await patient.must.get('/alerts')).items).toMatchObject([
    { summary: 'Potassium 6.4 mmol/L', state: 'open' },
  ]);

  const { items } = await doctor.must.get('/notifications');
  expect(items.filter(({ kind }) => kind === 'alert')).toEqual([]);
  expect((await doctor.must.get('/alerts')).items).toEqual([]);
  expect(await shownNotifications(doctorPage)).toEqual([]);
});
