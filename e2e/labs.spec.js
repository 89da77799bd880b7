import { addReport, labItem } from '../testing/labs.js';
import { answerDialog, button, choose, expect, field, people, test, text } from './support/app.js';

async function patientWithResults() {
  const patient = await people.patient();
  await addReport(patient, 60, [labItem('creatinine', 1, { unit: 'mg/dL' })]);
  await addReport(patient, 30, [labItem('creatinine', 88.4)]);
  const report = await addReport(patient, 0, [
    labItem('creatinine', 100.4),
    labItem('potassium', 6.4),
  ]);
  return { patient, report };
}

test('a test has a curve in one unit, a band, statistics and the last change', async ({ open }) => {
  const page = await open((await patientWithResults()).patient, '/labs');
  await choose(page, 'Tests and trends');
  await page.getByRole('button', { name: /^Creatinine/ }).click();

  await expect(page.getByTestId('chart-point-0')).toHaveCount(3);
  const heights = await page
    .getByTestId('chart-point-0')
    .evaluateAll((dots) => dots.map((dot) => Number(dot.getAttribute('cy'))));
  expect(heights[0]).toBe(heights[1]);
  expect(heights[2]).toBeLessThan(heights[1]);
  for (const words of [
    'Healthy adults: 45 to 90 µmol/L',
    'Up 12 µmol/L since',
    '92.4',
    '1 mg/dL',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Calculated eGFR/ }).click();
  await expect(text(page, 'CKD-EPI 2021')).toBeVisible();
  await expect(page.getByTestId('chart-point-0')).toHaveCount(3);
});

test('a corrected and then deleted report leaves its alert, marked', async ({ open }) => {
  const { patient, report } = await patientWithResults();
  const page = await open(patient, `/labs/${report.id}`);
  await button(page, 'Edit report').click();
  await field(page, 'Potassium result').fill('4.6');
  await button(page, 'Save report').click();
  await expect(text(page, 'Your report is saved.')).toBeVisible();
  await expect(text(page, 'value corrected')).toBeVisible();

  await button(page, 'Delete report').click();
  await answerDialog(page, 'Delete');
  await expect(page.getByRole('button', { name: /\d results?/ })).toHaveCount(2);
  await expect(text(page, 'reading deleted')).toBeVisible();
});

test('the adviser sees a new report arrive, read-only', async ({ open }) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  const page = await open(doctor, `/labs?patientId=${patient.id}`);
  await expect(text(page, 'has not entered any lab results')).toBeVisible();
  await expect(button(page, 'Add report')).toHaveCount(0);

  await addReport(patient, 0, [
    labItem('potassium', 6.4),
    { name: 'BK 病毒', value: 9, unit: 'IU/mL' },
  ]);
  await text(page, 'Critical: Potassium 6.4 mmol/L').click();
  await expect(text(page, 'This result is very high.')).toBeVisible();
  await expect(button(page, 'Edit report')).toHaveCount(0);
  await page.getByRole('button', { name: /^BK 病毒/ }).click();
  await text(page, 'need more data').waitFor();
  await page.reload();
  await expect(text(page, '9 IU/mL')).toBeVisible();
});
