import { clinicSession } from '../../testing/dailyCare.js';
import {
  answerDialog,
  button,
  expect,
  people,
  shownNotifications,
  test,
  text,
} from '../support/app.js';
import { openLive } from '../support/liveFeed.js';

test('Check 9: a cancelled session shows its badge to a follower, who is notified', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const { location } = await doctor.must.post('/schedule', clinicSession());
  await patient.must.put(`/doctors/${doctor.id}/follow`);
  const { page: home } = await openLive(open, patient, '/schedule');
  await expect(text(home, location)).toBeVisible();

  const desk = await open(doctor, '/schedule');
  await text(desk, location).click();
  await button(desk, 'Cancel this session').click();
  await answerDialog(desk, 'Cancel this session');

  await expect(text(home, /^Cancelled$/)).toBeVisible();
  await expect
    .poll(() => shownNotifications(home))
    .toMatchObject([{ title: 'A clinic session was cancelled' }]);
});
