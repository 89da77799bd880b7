import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { biopsy, tacrolimus } from '../../testing/dailyCare.js';
import { openAppAs, people, phone, setOnline, tap, type } from '../testing/app';

const triggers = () => [...phone.scheduled.values()].map(({ trigger }) => trigger);
const daily = (hour, minute) => ({ type: 'daily', hour, minute, channelId: 'reminders' });
const expectTriggers = (...wanted) => waitFor(() => expect(triggers()).toEqual(wanted));

test('Check 6: a doctor’s change reaches the list, the history and the triggers', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  const order = tacrolimus({ patientId: patient.id, times: ['08:00', '16:00'] });
  const { id } = await doctor.must.post('/medications', order);
  await openAppAs(patient, `/medications/${id}`);
  await expectTriggers(daily(8, 0), daily(16, 0));

  await doctor.must.patch(`/medications/${id}`, {
    version: 1,
    dose: 1.5,
    times: ['08:00', '17:50'],
  });
  await expectTriggers(daily(8, 0), daily(17, 50));
  expect(await screen.findByText('Dose: now 1.5 mg (was 2 mg)')).toBeOnTheScreen();
  expect(screen.getByText('Ordered by doctor')).toBeOnTheScreen();
  expect(JSON.stringify([...phone.scheduled.values()])).not.toMatch(/tacrolimus|mg/i);
});

test('Check 7: with notifications denied, a medicine saves and the banner shows', async () => {
  phone.permission = 'denied';
  await openAppAs(await people.patient(), '/medications/edit');
  await type('Name', 'Amlodipine');
  await type('Dose', '5');
  await type('Unit', 'mg');
  await tap('Once daily', 'radio');
  await tap('Save');

  expect(await screen.findByText('Amlodipine 5 mg')).toBeOnTheScreen();
  expect(screen.getByText('Enable notifications')).toBeOnTheScreen();
  await expectTriggers(daily(8, 0));
});

test('reminders stay while the list has not loaded', async () => {
  const patient = await people.patient();
  await patient.must.post('/medications', tacrolimus());
  await openAppAs(patient, '/medications');
  await expectTriggers(daily(8, 0), daily(20, 0));

  setOnline(false);
  await screen.unmountAsync();
  await AsyncStorage.clear();
  await openAppAs(patient, '/medications');
  await screen.findAllByText('This will load when you are back online.');
  expect(triggers()).toHaveLength(2);
});

test('a dose taken offline shows as taken, and is sent on reconnection', async () => {
  const patient = await people.patient();
  const slot = new Date().toTimeString().slice(0, 5);
  await patient.must.post('/medications', tacrolimus({ frequency: 'qd', times: [slot] }));
  await openAppAs(patient, '/medications');
  await screen.findByText('Due now');
  setOnline(false);
  await tap(`Taken: Tacrolimus, ${slot}`);
  await screen.findByText('Waiting to send');
  expect(screen.queryByText('Due now')).toBeNull();

  setOnline(true);
  await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());
  expect((await patient.must.get('/doses')).items).toMatchObject([{ state: 'taken', slot }]);
});

test('a history event edited offline is marked, and is sent on reconnection', async () => {
  const patient = await people.patient();
  await patient.must.post('/history', biopsy());
  await openAppAs(patient, '/history');
  await tap(/Kidney biopsy/);
  setOnline(false);
  await type('Title', 'First biopsy');
  await tap('Save');
  await screen.findByText('Waiting to send');

  setOnline(true);
  await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());
  expect((await patient.must.get('/history')).items).toMatchObject([{ title: 'First biopsy' }]);
});
