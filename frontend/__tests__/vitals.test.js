import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bp, hoursAgo } from '../../testing/readings.js';
import { launchApp, openAppAs, people, phone, setOnline, tap, type } from '../testing/app';

const stored = async (patient) => (await patient.must.get('/vitals')).items;
const expectStored = (patient, readings) =>
  waitFor(async () => expect(await stored(patient)).toMatchObject(readings));

async function log(name, values) {
  await tap(`Add ${name}`);
  for (const [label, typed] of Object.entries(values)) await type(label, typed);
  await tap('Save reading');
}

test('a second blood pressure is saved and draws the chart', async () => {
  const patient = await people.patient();
  await patient.must.post('/vitals', bp(120, 80, hoursAgo(30)));
  await openAppAs(patient, '/health');
  await log('blood pressure', { Systolic: '134', Diastolic: '86' });

  const layout = { width: 320, height: 230 };
  fireEvent(await screen.findByTestId('time-chart'), 'layout', { nativeEvent: { layout } });
  expect(screen.getByLabelText(/First 120\/80 mmHg, latest 134\/86 mmHg/)).toBeTruthy();
  expect(screen.getAllByTestId('chart-point-0')).toHaveLength(2);
  await expectStored(patient, [{ systolic: 134 }, { systolic: 120 }]);
});

test('a diastolic above the systolic is refused at the field and the digits stay', async () => {
  const patient = await people.patient();
  await openAppAs(patient, '/health');
  await log('blood pressure', { Systolic: '120', Diastolic: '130' });

  await screen.findByText(/Diastolic must be lower than systolic/);
  expect(screen.getByLabelText('Diastolic')).toHaveDisplayValue('130');
  expect(await stored(patient)).toEqual([]);
});

test('a critical reading logged offline warns at once, survives a restart and then alerts', async () => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  phone.online = false;
  await openAppAs(patient, '/health');
  await log('heart rate', { 'Heart rate': '135' });
  await screen.findByText(/^Dr .+ has not been told yet$/);

  await launchApp('/health');
  await screen.findByText('Waiting to send');
  await screen.findByText(/^Dr .+ has not been told yet$/);
  expect(await stored(patient)).toEqual([]);

  setOnline(true);
  await screen.findByText(/^Sent to Dr /);
  await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());
  expect((await doctor.must.get('/alerts')).items).toMatchObject([
    { summary: 'Heart rate 135 bpm' },
  ]);
});

test('an offline edit of a reading deleted elsewhere is refused and can be discarded', async () => {
  const patient = await people.patient();
  const { id } = await patient.must.post('/vitals', bp(120, 80, hoursAgo(30)));
  await openAppAs(patient, '/trends');
  await tap(/Edit or delete 120\/80/);
  setOnline(false);
  await type('Systolic', '125');
  await tap('Save reading');
  await screen.findByText('Waiting to send');

  await patient.must.delete(`/vitals/${id}`);
  setOnline(true);
  await screen.findByText(/This reading has been deleted/);
  await tap('Discard');
  await screen.findByText('Discard this entry?');
  await tap('Discard');
  await screen.findByText('No blood pressure readings yet.');
  await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
});
