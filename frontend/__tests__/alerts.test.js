import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { boundPair, highPressure } from '../../testing/criticalValues.js';
import {
  launchApp,
  openLive,
  people,
  phone,
  setOnline,
  tap,
  tapNotification,
  type,
} from '../testing/app';

const SEEK_CARE = 'Seek care promptly; this app is not an emergency service.';
const UNSENT = 'Your doctor has not been told yet';

async function enterHighPressure() {
  await tap('Add blood pressure');
  await type('Systolic', '190');
  await type('Diastolic', '100');
  await tap('Save reading');
}

test('a doctor’s phone sounds with no name or value, and a tap leads to the alert', async () => {
  const { patient, doctor } = await boundPair(people, { displayName: 'Mei Chen' });
  await openLive(doctor, '/me');
  await patient.must.post('/vitals', highPressure());

  await waitFor(() => expect(phone.shown).toHaveLength(1));
  const [{ content, trigger }] = phone.shown;
  expect(content.title).toBe('A patient has a critical result');
  expect(JSON.stringify(content)).not.toMatch(/Mei|Chen|190|pressure/);
  expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'alerts' } : null);

  tapNotification(phone.shown[0]);
  await screen.findByText('Blood pressure 190/100 mmHg');
  await tap('Acknowledge');
  await screen.findByText('Acknowledged');
  expect((await patient.must.get('/alerts')).items[0].state).toBe('acknowledged');
});

test('offline, the banner shows at once, outlives a restart and stays true as it is sent', async () => {
  const { patient, doctor } = await boundPair(people);
  await openLive(patient, '/health');
  setOnline(false);
  await enterHighPressure();
  await screen.findByText(UNSENT);
  expect(screen.getByText(SEEK_CARE)).toBeOnTheScreen();

  await launchApp('/health');
  await screen.findByText(UNSENT);
  expect((await doctor.must.get('/alerts')).items).toEqual([]);

  setOnline(true);
  await screen.findByText('Sent to your doctor. Do not wait for a reply');
  const [alert] = (await doctor.must.get('/alerts')).items;
  await doctor.must.post(`/alerts/${alert.id}/acknowledge`);
  await screen.findByText('Seen by your doctor');
  expect(screen.queryByText(/more alert/)).toBeNull();

  await tap('I have read this');
  await waitFor(() => expect(screen.queryByText(SEEK_CARE)).toBeNull());
});

test('a patient with no doctor is told so, on the screen and by a notification', async () => {
  await openLive(await people.patient(), '/health');
  await enterHighPressure();
  await screen.findByText('No doctor is linked to you. Contact your clinic yourself');
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  expect(phone.shown[0].content.title).toBe('Critical result. Seek care promptly');
});
