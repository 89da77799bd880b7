import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, openAppAs, people, phone, setOnline, tap, type } from '../testing/app';

test('a new patient signs in, sets up a profile and is asked for notification permission', async () => {
  const identity = `new-${Math.random().toString(36).slice(2)}@example.org`;
  await launchApp('/me');
  await type('Phone number or e-mail', identity);
  await tap('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', await people.codeFor(identity));
  await tap('Sign in');
  await tap('I am a patient', 'radio');
  await tap('Continue');
  await type('Name', 'Ada Example');
  await type('Year of birth', '1951');
  await tap('Female', 'radio');
  await tap('CKD stage 4', 'radio');
  await tap('I understand and accept', 'checkbox');
  await tap('Start');

  expect(await screen.findByText('CKD stage 4 · Born 1951')).toBeOnTheScreen();
  await waitFor(() => expect(phone.permission).toBe('granted'));
  expect(phone.keychain.size).toBe(1);
});

test('the app starts signed in with no connection', async () => {
  const patient = await people.patient();
  await openAppAs(patient, '/me');
  await screen.findByText(patient.displayName);

  setOnline(false);
  await launchApp('/me');
  expect(await screen.findByText(patient.displayName)).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('signing out wipes the token and the cached data', async () => {
  const patient = await people.patient();
  const cachedKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(patient.id));
  await openAppAs(patient, '/me');
  await waitFor(async () => expect(await cachedKeys()).not.toEqual([]));

  await tap('Sign out');
  await screen.findByText('Sign out?');
  await tap('Sign out');

  await screen.findByText('Sign in or join');
  await waitFor(async () => expect(await cachedKeys()).toEqual([]));
  expect(phone.keychain.size).toBe(0);
});
