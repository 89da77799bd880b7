import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { boundPair, highPressure } from '../../testing/criticalValues.js';
import { tacrolimus } from '../../testing/dailyCare.js';
import { useOutboxStore } from '../services/outbox';
import { useLiveStatus } from '../services/pushChannel';
import {
  openAppAs,
  openLive,
  people,
  phone,
  setAppState,
  setOnline,
  tap,
  type,
} from '../testing/app';

const lose = (config) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
const mendNetwork = () => (phone.route = (config, send) => send(config));
const stored = async (person, url) => (await person.must.get(url)).items;

async function logPulse(pulse) {
  await tap('Add heart rate');
  await type('Heart rate', pulse);
  await tap('Save reading');
}

test('a Wi-Fi sign-in page that answers every call is not taken for the server', async () => {
  const { patient } = await boundPair(people);
  await openLive(patient, '/health');
  await screen.findByText('Add your first reading');
  phone.route = async (config) => ({ config, status: 200, headers: {}, data: '<h1>Wi-Fi</h1>' });
  await logPulse('135');
  await screen.findAllByText(/The server cannot be reached/);
  expect(screen.getByText(/^Dr .+ has not been told yet$/)).toBeOnTheScreen();

  mendNetwork();
  await screen.findByText(/^Sent to Dr /);
  expect(await stored(patient, '/vitals')).toMatchObject([{ value: 135 }]);
});

test('a sent reading and its banner stay on show until the lists can be read again', async () => {
  const { patient } = await boundPair(people);
  await openLive(patient, '/health');
  await screen.findByText('Add your first reading');
  phone.route = (config, send) => (config.method === 'get' ? lose(config) : send(config));
  await logPulse('135');
  await waitFor(async () => expect(await stored(patient, '/alerts')).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());
  await new Promise((resolve) => setTimeout(resolve, 300));
  expect(screen.getByText(/^Sent to Dr /)).toBeOnTheScreen();
  expect(screen.getAllByTestId('reading')).toHaveLength(1);

  mendNetwork();
  setAppState('active');
  await screen.findByText('I have read this');
  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
});

test('a saved critical result keeps its warning though the alerts cannot be read', async () => {
  const { patient } = await boundPair(people);
  await openLive(patient, '/labs');
  await tap('Add report');
  await tap('Add Potassium');
  await type('Potassium result', '6.5');
  phone.route = (config, send) => (config.method === 'get' ? lose(config) : send(config));
  await tap('Save report');
  await screen.findByText('Your report is saved.');
  await screen.findByText(/^Sent to Dr /);
  expect(screen.getByText('Go to emergency care now')).toBeOnTheScreen();

  mendNetwork();
  setAppState('active');
  await tap('I have read this');
  await waitFor(() => expect(screen.queryByText('Go to emergency care now')).toBeNull());
});

test('a dose that is corrected after a lost reply is saved as corrected', async () => {
  const patient = await people.patient();
  await openLive(patient, '/medications/edit');
  await type('Name', 'Tacrolimus');
  await type('Dose', '5');
  await type('Unit', 'mg');
  await tap('Once daily', 'radio');
  phone.route = (config, send) =>
    send(config).then((reply) => (config.method === 'post' ? lose(config) : reply));
  await tap('Save');
  await screen.findByText(/The server cannot be reached/);

  mendNetwork();
  await type('Dose', '0.5');
  await tap(/^(Save|Try again)$/);
  await screen.findByText('Tacrolimus 0.5 mg');
  expect(await stored(patient, '/medications')).toMatchObject([{ dose: 0.5 }]);
});

test('offline, a medicine’s page shows the dose that its list shows', async () => {
  const { patient, doctor } = await boundPair(people);
  const { id } = await doctor.must.post('/medications', tacrolimus({ patientId: patient.id }));
  await openLive(patient, '/medications');
  await tap(/^Tacrolimus 2 mg/);
  await screen.findByText(/^Added: /);
  await tap('Back');
  await waitFor(() =>
    expect(screen.queryByText(/^Added: /, { includeHiddenElements: true })).toBeNull(),
  );
  await doctor.must.patch(`/medications/${id}`, { version: 1, dose: 1.5 });
  await screen.findByText('Tacrolimus 1.5 mg');

  setOnline(false);
  await tap(/^Tacrolimus 1.5 mg/);
  await screen.findByText(/^Added: /);
  expect(screen.queryByText(/^(Tacrolimus )?2 mg/)).toBeNull();
});

test('an app that was opened with no link announces the alerts that it could not show', async () => {
  const { patient, doctor } = await boundPair(people);
  const PhoneSocket = global.WebSocket;
  global.WebSocket = class extends PhoneSocket {
    send() {
      this.close();
    }
  };
  try {
    await openAppAs(doctor, '/patients');
    await waitFor(() => expect(useLiveStatus.getState().status).toBe('lost'));
    await patient.must.post('/vitals', highPressure());
  } finally {
    global.WebSocket = PhoneSocket;
  }
  await screen.findByText('Blood pressure 190/100 mmHg');
  await waitFor(() => expect(JSON.stringify(phone.shown)).toMatch(/critical result/));
});
