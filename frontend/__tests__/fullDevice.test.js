import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { hoursAgo, vital } from '../../testing/readings.js';
import { openLive, people, phone, setOnline, tap, type } from '../testing/app';

const write = AsyncStorage.setItem.getMockImplementation();
const fillDevice = () => AsyncStorage.setItem.mockRejectedValue(new Error('disk is full'));
afterEach(() => AsyncStorage.setItem.mockImplementation(write));

const expectStored = (person, url, items) =>
  waitFor(async () => expect((await person.must.get(url)).items).toMatchObject(items));

test('a full phone says that it cannot keep a reading, and sends it once it can', async () => {
  const patient = await people.patient();
  await openLive(patient, '/health');
  await tap('Add heart rate');
  await type('Heart rate', '70');
  fillDevice();
  const { route } = phone;
  phone.route = () => Promise.reject(new Error('Network Error'));
  await tap('Save reading');
  await screen.findByText(/This device is full/);

  phone.route = route;
  await tap('Try again');
  await screen.findByText('70 bpm is saved.');
  await expectStored(patient, '/vitals', [{ value: 70 }]);
});

test('on a full phone, an edit does not overtake an earlier one that is waiting', async () => {
  const patient = await people.patient();
  await patient.must.post('/vitals', vital('heartRate', 70, hoursAgo(1)));
  await openLive(patient, '/trends?type=heartRate');
  await tap(/Edit or delete 70/);
  setOnline(false);
  await type('Heart rate', '71');
  await tap('Save reading');
  await tap(/Edit or delete 71/);
  await type('Heart rate', '72');
  fillDevice();
  await tap('Save reading');
  await screen.findByText(/This device is full/);

  setOnline(true);
  await expectStored(patient, '/vitals', [{ value: 71 }]);
  await tap('Try again');
  await expectStored(patient, '/vitals', [{ value: 72 }]);
});

test('on a full device, a doctor’s draft still reaches the server', async () => {
  const doctor = await people.doctor();
  await openLive(doctor, '/publish');
  await tap('New article');
  await screen.findByLabelText('Title');
  fillDevice();
  await type('Title', 'Less salt');
  await expectStored(doctor, '/content?mine=true', [{ title: 'Less salt' }]);
});
