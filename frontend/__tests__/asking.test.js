import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ask, consult, say } from '../../testing/posts.js';
import { openLink } from '../navigation/links';
import { openAppAs, people, phone, setOnline, tap, type } from '../testing/app';

test('a message waits out being offline, and the doctor’s reply arrives with its label', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const thread = await consult(patient, doctor);
  await openAppAs(patient, `/consultations/${thread.id}`);
  await type('Your message', 'My ankles are swollen.');
  setOnline(false);
  await tap('Send');
  await screen.findByText(/Sending needs a connection/);

  setOnline(true);
  await tap('Try again');
  await screen.findByText('My ankles are swollen.');
  await say(doctor, thread, 'Please come in today.');
  await screen.findByText('Please come in today.');
  expect(screen.getByText('Online advice does not replace an in-person visit')).toBeOnTheScreen();
});

test('a link to another consultation leaves a half-written message in place', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const first = await consult(patient, doctor);
  const second = await consult(patient, doctor, { question: 'May I travel?' });
  await openAppAs(patient, `/consultations/${first.id}`);
  await type('Your message', 'Half a thought');
  act(() => openLink(`/consultations/${second.id}`));
  await screen.findByText('May I travel?');

  await tap('Back');
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a patient answers a community question and reports it', async () => {
  const { id } = await ask(await people.patient());
  await openAppAs(await people.patient(), `/questions/${id}`);
  await type('Your answer', 'Ice chips help.');
  await tap('Post answer');
  await screen.findByText('Not a doctor');

  await tap('Report');
  await tap('Advert or spam', 'radio');
  await tap('Send report');
  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const patient = await people.patient();
  await openAppAs(patient, '/me/delete');
  await screen.findByText('Dose reminders and alerts stop');
  await tap('Delete my account');
  await tap('Delete for good');

  await screen.findByText('Sign in or join');
  const stored = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).not.toContain(patient.id));
  expect(phone.keychain.size).toBe(0);
});
