import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { boundPair, highPressure, potassiumReport } from '../../testing/criticalValues.js';
import { useOutboxStore } from '../services/outbox';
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
const UNSENT = /^Dr .+ has not been told yet$/;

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
  await screen.findByText(/^Sent to Dr .+ Do not wait for a reply$/);
  const [alert] = (await doctor.must.get('/alerts')).items;
  await doctor.must.post(`/alerts/${alert.id}/acknowledge`);
  await screen.findByText(`Seen by ${doctor.displayName}`);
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

async function editOnlyReading(change) {
  await tap(/^Edit or delete/);
  await change();
}

async function correctTo(systolic) {
  await type('Systolic', systolic);
  await type('Diastolic', '80');
  await tap('Save reading');
}

const outboxIsEmpty = () => waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));

test.each([
  ['corrected', () => correctTo('120'), [120]],
  ['deleted', () => tap('Delete reading').then(() => tap('Delete')), []],
])('a critical reading that is %s offline never reaches the doctor', async (_, change, stored) => {
  const { patient, doctor } = await boundPair(people);
  await openLive(patient, '/health');
  setOnline(false);
  await enterHighPressure();
  await screen.findByText(UNSENT);
  await editOnlyReading(change);
  await waitFor(() => expect(screen.queryByText(UNSENT)).toBeNull());

  await launchApp('/health');
  await waitFor(() => expect(useOutboxStore.getState().entries).toHaveLength(1));
  setOnline(true);
  await outboxIsEmpty();
  expect((await patient.must.get('/vitals')).items.map((each) => each.systolic)).toEqual(stored);
  expect((await doctor.must.get('/alerts')).items).toEqual([]);
});

test('a sent alert that is corrected offline turns calm, and says that the doctor does not know', async () => {
  const { patient, doctor } = await boundPair(people, {}, { displayName: 'Dr Osei' });
  await patient.must.post('/vitals', highPressure());
  await openLive(patient, '/trends?type=bp');
  await screen.findByText(SEEK_CARE);
  await screen.findByRole('button', { name: /^Edit or delete/ });
  setOnline(false);
  await editOnlyReading(() => correctTo('130'));
  await screen.findByText('Dr Osei has not been told of this change yet');
  expect(screen.queryByText(SEEK_CARE)).toBeNull();

  setOnline(true);
  await screen.findByText('Dr Osei can see this change');
  expect((await doctor.must.get('/alerts')).items[0].correctedValue).toBe('130/80 mmHg');
});

test('an unsent reading does not cover an emergency', async () => {
  const { patient } = await boundPair(people);
  await patient.must.post('/labs', potassiumReport(6.9));
  await openLive(patient, '/health');
  await screen.findByText('Go to emergency care now');
  setOnline(false);
  await enterHighPressure();
  await screen.findByText('190/100 mmHg is kept here, and will be sent.');
  expect(screen.getByText('1 more alert')).toBeOnTheScreen();
  expect(screen.getByText('Go to emergency care now')).toBeOnTheScreen();
});

test('when the session ends with a critical reading unsent, sign-in says so, after a restart too', async () => {
  const { patient } = await boundPair(people);
  await openLive(patient, '/health');
  setOnline(false);
  await enterHighPressure();
  await screen.findByText(UNSENT);
  await patient.must.post('/auth/sign-out', {});
  setOnline(true);
  await screen.findByText('Your doctor has not been told');

  await launchApp();
  await screen.findByText(/A critical reading is still on this device/);
  expect(screen.queryByText(/190/)).toBeNull();
});

test('when the session ends with a critical value in the form, sign-in says that it was not saved', async () => {
  const { patient } = await boundPair(people);
  await openLive(patient, '/health');
  await tap('Add blood pressure');
  await type('Systolic', '190');
  await type('Diastolic', '100');
  await patient.must.post('/auth/sign-out', {});
  await screen.findByText(/A critical value was not saved/);
});
