import { consult } from '../../testing/posts.js';
import {
  button,
  expect,
  field,
  openTab,
  people,
  shownNotifications,
  test,
  text,
} from '../support/app.js';

test('Check 10: a doctor’s reply appears in realtime with the disclaimer label', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const { id, question } = await consult(patient, doctor);
  const patientPage = await open(patient, `/consultations/${id}`);
  await expect(text(patientPage, 'Waiting for the doctor')).toBeVisible();

  const doctorPage = await open(doctor);
  await openTab(doctorPage, 'Inbox');
  await text(doctorPage, question).click();
  await field(doctorPage, 'Your message').fill('Please repeat the test next week.');
  await button(doctorPage, 'Send').click();

  const reply = patientPage.getByRole('article');
  await expect(reply).toContainText('Please repeat the test next week.');
  await expect(reply).toContainText('Online advice does not replace an in-person visit');
  await expect(reply).toBeInViewport();
  await expect(text(patientPage, 'Answered')).toBeVisible();
  await expect(field(doctorPage, 'Your message')).toHaveValue('');
  expect(await shownNotifications(patientPage)).toMatchObject([
    { title: 'New message in a consultation' },
  ]);
});
