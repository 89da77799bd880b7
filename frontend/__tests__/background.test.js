import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { boundPair, highPressure } from '../../testing/criticalValues.js';
import { tacrolimus } from '../../testing/dailyCare.js';
import { openLive, people, phone, setAppState, setOnline, tap, type } from '../testing/app';

const titles = () => phone.shown.map(({ content }) => content.title);
const ALERT = 'A patient has a critical result';

// The first connection notes what was waiting, and only what comes after it is announced.
async function openSettled(person) {
  await openLive(person, '/me');
  await person.must.get('/notifications');
}

test('a doctor who leaves the app hears of an alert: on Android at once, on iOS at return', async () => {
  const { patient, doctor } = await boundPair(people);
  await openSettled(doctor);
  const { socket } = phone;
  setAppState('background');
  await waitFor(() =>
    expect(socket.readyState).toBe(Platform.OS === 'ios' ? socket.CLOSED : socket.OPEN),
  );
  await patient.must.post('/vitals', highPressure());
  if (Platform.OS === 'ios') setAppState('active');
  await waitFor(() => expect(titles()).toEqual([ALERT]));
});

test('a link that died unnoticed is replaced at return, well before the regular ping', async () => {
  const { patient, doctor } = await boundPair(people);
  await openSettled(doctor);
  phone.socket.pause();
  await patient.must.post('/vitals', highPressure());
  setAppState('active');
  await waitFor(() => expect(titles()).toEqual([ALERT]));
});

test('a reading is sent at return, though the phone never said that its link was back', async () => {
  const patient = await people.patient();
  await openLive(patient, '/health');
  setOnline(false);
  await tap('Add weight');
  await type('Weight', '70');
  await tap('Save reading');
  await screen.findAllByText('Waiting to send');

  setAppState('background');
  Object.assign(phone, { online: true, linkType: 'unknown' });
  setAppState('active');
  await waitFor(async () =>
    expect((await patient.must.get('/vitals')).items).toMatchObject([{ value: 70 }]),
  );
});

test('at return, reminders that the system dropped are set again with what changed', async () => {
  const patient = await people.patient();
  await patient.must.post('/medications', tacrolimus());
  await openLive(patient, '/me');
  await waitFor(() => expect(phone.scheduled.size).toBe(2));

  setAppState('background');
  phone.scheduled.clear();
  const added = tacrolimus({ name: 'Amlodipine', frequency: 'qd', times: ['12:00'] });
  await patient.must.post('/medications', added);
  setAppState('active');
  await waitFor(() => expect(phone.scheduled.size).toBe(3));
});
