import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { boundPair, highPressure } from '../../testing/criticalValues.js';
import { tacrolimus } from '../../testing/dailyCare.js';
import { pushChannel } from '../services/pushChannel';
import { queryClient } from '../services/queries';
import { launchApp, openLive, people, phone, tap, type } from '../testing/app';

async function expireSession(person) {
  await person.must.post('/auth/sign-out');
  await screen.findByText(/Your session has ended/);
}

async function signIn() {
  const identity = `next-${Math.random().toString(36).slice(2)}@example.org`;
  await type('Phone number or e-mail', identity);
  await tap('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', await people.codeFor(identity));
  await tap('Sign in');
  await screen.findByText('I am a patient');
}

test('a question that was open when the session ended is not put to the next account', async () => {
  const patient = await people.patient();
  await openLive(patient, '/me');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await expireSession(patient);

  await signIn();
  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('reminders outlast an ended session, but stop when someone else signs in', async () => {
  const patient = await people.patient();
  await patient.must.post('/medications', tacrolimus());
  await openLive(patient, '/medications');
  await waitFor(() => expect(phone.scheduled.size).toBe(2));
  await expireSession(patient);
  await launchApp();
  expect(phone.scheduled.size).toBe(2);

  Image.clearDiskCache.mockClear();
  await signIn();
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('a doctor’s copy of a record goes even if the binding ended while the link was down', async () => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/vitals', highPressure());
  await openLive(doctor, '/patients');
  await tap(patient.displayName);
  await screen.findByText('Latest vitals');
  const cached = () => JSON.stringify(queryClient.getQueriesData({}).map(([, data]) => data));
  await waitFor(() => expect(cached()).toContain('"systolic":190'));

  pushChannel.rest();
  const [binding] = (await patient.must.get('/adviser-applications')).items;
  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  pushChannel.wake();
  await screen.findByText(/You do not have access/);
  await waitFor(() => expect(cached()).not.toMatch(/"systolic":190|birthYear/));
});
