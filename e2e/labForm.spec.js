import { TINY_PNG } from '../testing/client.js';
import { addReport, labItem } from '../testing/labs.js';
import {
  answerDialog,
  button,
  choose,
  expect,
  field,
  people,
  pickFiles,
  test,
  text,
} from './support/app.js';
import { addTest, entry } from './support/labs.js';

const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF');

const latestItems = async (patient) => (await patient.must.get('/labs')).items[0].items;

async function save(page) {
  await button(page, 'Save report').click();
  await expect(text(page, 'Your report is saved.')).toBeVisible();
}

test('a photo and a PDF saved with a report open again after a reload', async ({ open }) => {
  const page = await open(await people.patient(), '/labs/new');
  await pickFiles(page, 'Photos', { name: 'page.png', mimeType: 'image/png', buffer: TINY_PNG });
  await button(page, 'Open page.jpg').waitFor();
  await pickFiles(page, 'PDF', { name: 'panel.pdf', mimeType: 'application/pdf', buffer: PDF });
  await button(page, 'Open panel.pdf').waitFor();
  await save(page);
  await page.reload();

  await button(page, 'Open page.jpg').click();
  const photo = page.getByRole('dialog').locator('img').first();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBe(1);
  await button(page, 'Close').click();

  const requested = page
    .context()
    .waitForEvent(
      'request',
      (request) =>
        request.method() === 'GET' &&
        request.url().includes('ticket=') &&
        request.isNavigationRequest(),
    );
  await button(page, 'Open panel.pdf').click();
  expect(await (await page.request.get((await requested).url())).body()).toEqual(PDF);
});

test('“Same tests as last time” leaves only the numbers to type', async ({ open }) => {
  const patient = await people.patient();
  const panel = [
    labItem('hemoglobin', 10.5, { unit: 'g/dL', refLow: 11, refHigh: 15 }),
    { name: 'BK virus', value: 300, unit: 'IU/mL' },
  ];
  await addReport(patient, 30, panel, { hospital: 'Example General' });
  const page = await open(patient, '/labs/new');
  await button(page, 'Same tests as last time').click();
  await expect(field(page, 'Hospital (optional)')).toHaveValue('Example General');
  await expect(field(page, 'Haemoglobin result')).toBeFocused();
  await page.keyboard.type('11,2\n');
  await expect(field(page, 'BK virus result')).toBeFocused();
  await page.keyboard.type('250');
  await save(page);
  expect(await latestItems(patient)).toMatchObject([
    { code: 'hemoglobin', value: 11.2, unit: 'g/dL', standardValue: 112, refLow: 11 },
    { name: 'BK virus', value: 250, unit: 'IU/mL' },
  ]);
});

test('a test is found by a typo or in Chinese, and its unit is remembered', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/labs/new');
  await addTest(page, 'Creatinine', '1.0', { search: 'creatnine', unit: 'mg/dL' });
  await save(page);
  await expect(text(page, 'Calculated eGFR')).toBeVisible();

  await page.goto('/app/labs/new');
  await button(page, 'Same tests as last time').waitFor();
  await addTest(page, 'Creatinine', '1.1', { search: '血肌酐' });
  await expect(entry(page, 'Creatinine')).toContainText('mg/dL');
});

test('a slip and an unclear comma are asked about before saving', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/labs/new');
  await addTest(page, 'Haemoglobin', '9.5');
  await addTest(page, 'Ferritin', '1,200');
  await addTest(page, 'Potassium', '39');
  await button(page, 'Save report').click();
  await answerDialog(page, 'Go back and change it');
  await button(page, 'Save report').click();
  await answerDialog(page, 'No, it is 9.5 g/dL');
  await answerDialog(page, '1200 µg/L');
  await answerDialog(page, 'Yes, it is 39 mmol/L');
  await expect(text(page, 'Your report is saved.')).toBeVisible();
  expect(await latestItems(patient)).toMatchObject([
    { standardValue: 95, critical: false },
    { value: 1200 },
    { value: 39, critical: true },
  ]);
});

test('free text is not checked until the patient takes the offered test', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/labs/new');
  await field(page, 'Search tests').fill('K+');
  await button(page, 'Add “K+” as my own test').click();
  await field(page, 'K+ result').fill('6.2');
  await field(page, 'Unit').fill('meq/l');
  await expect(text(page, 'Not checked for critical values')).toBeVisible();
  await button(page, 'Use Potassium').click();
  await expect(text(page, 'Seek care promptly')).toBeVisible();
  await save(page);
  expect(await latestItems(patient)).toMatchObject([
    { code: 'potassium', unit: 'mEq/L', critical: true },
  ]);
});

test('bad input is explained at its field, and a sign and a range are saved', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/labs/new');
  await button(page, 'Save report').click();
  await expect(text(page, 'Add a result, or a photo of the report.')).toBeVisible();
  await addTest(page, 'Sodium', '140');
  await addTest(page, 'C-reactive protein', '6.4.1', { search: 'crp' });
  await button(page, 'Remove Sodium').click();
  await button(page, 'Save report').click();
  await expect(entry(page, 'C-reactive protein')).toContainText('one decimal point at most');

  await field(page, 'C-reactive protein result').fill('3');
  await button(page, 'Range or sign').click();
  await choose(page, '< less than');
  await field(page, 'To').fill('8');
  await save(page);
  await expect(text(page, '<3 mg/L')).toBeVisible();
  await expect(text(page, 'Range on the report: up to 8 mg/L')).toBeVisible();
});

test('a reply lost on the way neither doubles the report nor drops a correction', async ({
  open,
}) => {
  const patient = await people.patient();
  const page = await open(patient, '/labs/new');
  await addTest(page, 'Potassium', '4.6');
  await page.route(
    (url) => url.pathname === '/labs' && !url.search,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Save report').click();
  await button(page, 'Try again').waitFor();
  await field(page, 'Potassium result').fill('6.4');
  await button(page, 'Try again').click();
  await expect(text(page, 'Your report is saved.')).toBeVisible();
  expect((await patient.must.get('/labs')).items).toMatchObject([{ items: [{ value: 6.4 }] }]);
});

test('a save that fails brings the emergency line and the reason into view', async ({ open }) => {
  const page = await open(await people.patient(), '/labs/new');
  await addTest(page, 'Potassium', '6,7');
  await page.context().setOffline(true);
  await button(page, 'Save report').click();
  const wholly = { ratio: 1 };
  await expect(text(page, 'What you entered is kept')).toBeInViewport(wholly);
  await expect(text(page, 'Go to emergency care now')).toBeInViewport(wholly);
  await expect(button(page, 'Try again')).toBeInViewport(wholly);
});
