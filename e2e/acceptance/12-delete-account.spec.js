import { addLabReport } from '../../testing/posts.js';
import {
  answerDialog,
  button,
  expect,
  openTab,
  people,
  signInByHand,
  test,
  text,
} from '../support/app.js';

test('Check 12: after deletion, sign-in fails and the former adviser no longer sees the patient', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  await addLabReport(patient);
  const doctorPage = await open(doctor, '/patients');
  await expect(text(doctorPage, patient.displayName)).toBeVisible();

  const page = await open(patient);
  await openTab(page, 'Me');
  await button(page, 'Delete my account').click();
  await expect(text(page, 'Dose reminders and alerts stop')).toBeVisible();
  await button(page, 'Delete my account').click();
  await answerDialog(page, 'Delete for good');

  await signInByHand(page, patient.identity);
  await expect(text(page, 'This account was deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(patient.id);
  await expect(text(doctorPage, patient.displayName)).toBeHidden();
  expect((await doctor.get(`/labs?patientId=${patient.id}`)).status).toBe(403);
});
