import { daysFromNow, tacrolimus } from '../../testing/dailyCare.js';
import { button, expect, field, people, shownNotifications, test, text } from '../support/app.js';
import { openLive } from '../support/liveFeed.js';

test('Check 6: a doctor’s change reaches Health’s list, the history and the reminders', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  const day = daysFromNow(2);
  const order = tacrolimus({
    patientId: patient.id,
    frequency: 'qd',
    times: ['16:00'],
    startDate: day,
  });
  await doctor.must.post('/medications', order);
  const { page: home } = await openLive(open, patient, '/health');

  const desk = await open(doctor, `/patients/${patient.id}`);
  await text(desk, 'Tacrolimus 2 mg').click();
  await button(desk, 'Edit').click();
  await field(desk, 'Dose').fill('1,5');
  await field(desk, 'Time').fill('17:50');
  await button(desk, 'Save').click();

  const listed = home.getByRole('button', { name: /Tacrolimus 1.5 mg/ });
  await expect(listed).toContainText(/17:50.*by doctor/);
  await listed.click();
  await expect(text(home, 'Dose: now 1.5 mg (was 2 mg)')).toBeVisible();
  await expect(text(home, `by ${doctor.displayName}`)).toBeVisible();

  const reminders = async () =>
    (await shownNotifications(home)).filter(({ title }) => title === 'Medicine reminder');
  async function turnClockTo(time) {
    await home.clock.setFixedTime(new Date(`${day}T${time}`));
    await home.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  await home.goBack();
  await turnClockTo('16:01');
  await expect(text(home, 'Nothing is due now. Next at 17:50.')).toBeVisible();
  expect(await reminders()).toEqual([]);
  await turnClockTo('17:50');
  await expect.poll(reminders).toHaveLength(1);
});
