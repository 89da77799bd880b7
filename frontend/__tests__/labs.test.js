import { screen, waitFor } from '@testing-library/react-native';
import { SEEK_CARE } from '../../domain/alertWords.js';
import { addReport, labItem } from '../../testing/labs.js';
import { searchTests } from '../modules/labs/testSearch';
import { openAppAs, people, phone, setOnline, tap, type } from '../testing/app';

async function boundPatient() {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  return { patient, doctor };
}

test('a critical result warns at once, then reaches the doctor', async () => {
  const { patient, doctor } = await boundPatient();
  await openAppAs(patient, '/labs');
  await tap('Add report');
  await tap('Add Potassium');
  await type('Potassium result', '6,5');
  expect(await screen.findByText('Go to emergency care now')).toBeOnTheScreen();
  expect(screen.getByText(/^Dr .+ has not been told yet$/)).toBeOnTheScreen();

  await tap('Save report');
  await screen.findByText('Your report is saved.');
  expect(await screen.findByText(/^Sent to Dr .+ Do not wait for a reply$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask a doctor about this report' })).toBeOnTheScreen();
  expect((await doctor.must.get('/alerts')).items).toMatchObject([
    { summary: 'Potassium 6.5 mmol/L' },
  ]);
  await waitFor(() => expect(phone.shown).toHaveLength(1));
});

test('offline, a doubled creatinine warns from what the phone holds, and the form is kept', async () => {
  const { patient, doctor } = await boundPatient();
  await addReport(patient, 30, [labItem('creatinine', 100)]);
  await openAppAs(patient, '/labs');
  await screen.findByText('1 result');

  setOnline(false);
  await tap('Add report');
  await tap('Same tests as last time');
  await type('Creatinine result', '210');
  await tap('Save report');
  expect(
    await screen.findByText(/needs a connection\. What you entered is kept/),
  ).toBeOnTheScreen();
  expect(screen.getByText(SEEK_CARE)).toBeOnTheScreen();
  expect(screen.getByText(/^Dr .+ has not been told yet$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Creatinine result')).toHaveDisplayValue('210');
  expect((await doctor.must.get('/alerts')).items).toEqual([]);

  setOnline(true);
  await tap('Try again');
  await screen.findByText('Your report is saved.');
  expect((await doctor.must.get('/alerts')).items).toHaveLength(1);
});

test('the form warns of a graft’s doubled creatinine, though earlier results were on dialysis', async () => {
  const patient = await people.patient({ stage: 'dialysis' });
  await addReport(patient, 120, [labItem('creatinine', 800)]);
  await patient.must.put('/me/patient-profile', { ...patient.profile, stage: 'postTransplant' });
  await addReport(patient, 30, [labItem('creatinine', 100)]);
  await openAppAs(patient, '/labs');
  await tap('Add report');
  await tap('Same tests as last time');
  await type('Creatinine result', '210');
  expect(await screen.findByText(SEEK_CARE)).toBeOnTheScreen();
});

test.each([
  ['K', 'potassium'],
  ['potasium', 'potassium'],
  ['hemoglobin', 'hemoglobin'],
  ['血红', 'hemoglobin'],
  ['他克', 'tacrolimus'],
  ['creat', 'creatinine'],
  ['vitamin d', 'vitamin_d'],
])('searching for %s puts %s first', (typed, code) => {
  expect(searchTests(typed)[0].code).toBe(code);
});
