import { expect, people, test, text } from '../support/app.js';
import { logReading } from '../support/vitals.js';

test('Check 1: Trends needs more data until two blood pressures make a chart', async ({ open }) => {
  const page = await open(await people.patient(), '/health');
  await expect(text(page, 'Add your first reading')).toBeVisible();
  await page.getByRole('button', { name: /^Trends/ }).click();
  await expect(text(page, 'need more data')).toBeVisible();

  await logReading(page, 'blood pressure', { Systolic: '128', Diastolic: '82' });
  await expect(text(page, '1 reading in the last 30 days')).toBeVisible();
  await expect(text(page, 'need more data')).toBeVisible();

  await logReading(page, 'blood pressure', { Systolic: '134', Diastolic: '86' });
  await expect(page.getByRole('img', { name: /^Blood pressure chart/ })).toBeVisible();
  await expect(page.getByTestId('chart-point-0')).toHaveCount(2);
  await expect(page.getByTestId('chart-point-1')).toHaveCount(2);
  await expect(page.getByText('need more data')).toHaveCount(0);
});
