import { Buffer } from 'node:buffer';
import { TINY_PNG } from '../testing/client.js';
import { publishItem } from '../testing/content.js';
import { addLabReport, consult, say } from '../testing/posts.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import {
  answerDialog,
  button,
  expect,
  field,
  people,
  pickFiles,
  test,
  text,
} from './support/app.js';

const photo = (name) => ({ name, mimeType: 'image/png', buffer: TINY_PNG });
const pair = async () => [await people.patient(), await people.doctor()];

async function send(page, words) {
  await field(page, 'Your message').fill(words);
  await button(page, 'Send').click();
}

test('a patient sends a report and a photo to a followed doctor, who replies and closes', async ({
  open,
}) => {
  const [patient, doctor] = await pair();
  await patient.must.put(`/doctors/${doctor.id}/follow`);
  const report = await addLabReport(patient, { hospital: 'Shared Hospital' });
  await addLabReport(patient, { hospital: 'Private Clinic' });

  const page = await open(patient, `/labs/${report.id}`);
  await page.getByRole('button', { name: /^(Ask|Consult).* doctor/ }).click();
  await expect(text(page, 'Not for emergencies')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Shared Hospital/ })).toBeChecked();
  await button(page, 'Send to the doctor').click();
  await expect(text(page, 'Write your question.')).toBeVisible();
  await field(page, 'Your question').fill('Is my potassium too high?');
  await pickFiles(page, 'Photos', photo('ankle.png'));
  await expect(page.getByRole('button', { name: /^Remove ankle/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send to the doctor').click();
  await expect(text(page, 'Waiting for the doctor')).toBeVisible();

  const inbox = await open(doctor, '/consultations');
  await text(inbox, 'Is my potassium too high?').click();
  await expect(text(inbox, '5.1 mmol/L')).toBeVisible();
  await expect(inbox.getByRole('button', { name: /^Open ankle/ })).toBeVisible();
  await expect(text(inbox, 'Private Clinic')).toBeHidden();
  await button(inbox, 'Add a photo or PDF').click();
  await pickFiles(inbox, 'Photos', photo('diet.png'));
  await expect(inbox.getByRole('button', { name: /^Remove diet/ })).toBeVisible();
  await send(inbox, 'Here is a diet sheet.');
  await expect(page.getByRole('button', { name: /^Open diet/ })).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Your message').fill('One more thing');
  await button(inbox, 'Close consultation').click();
  await answerDialog(inbox, 'Close consultation');
  await expect(field(inbox, 'Your message')).toBeHidden();
  await expect(text(page, 'This consultation is closed.')).toBeVisible();
  await expect(field(page, 'Your message')).toHaveValue('One more thing');
  await squeeze(page);
  await expectNothingClipped(page);
});

test('a patient who follows nobody is sent to find a doctor', async ({ open }) => {
  const page = await open(await people.patient(), '/consultations');
  await button(page, 'New consultation').click();
  await button(page, 'Find a doctor').click();
  await expect(page).toHaveURL(/\/doctors$/);
});

test('offline, sending is blocked with a notice and the text is kept', async ({ open }) => {
  const [patient, doctor] = await pair();
  const page = await open(patient, `/consultations/${(await consult(patient, doctor)).id}`);
  await field(page, 'Your message').waitFor();
  await page.context().setOffline(true);
  await send(page, 'Are you there?');
  await expect(text(page, 'Sending needs a connection.')).toBeVisible();
  await expect(field(page, 'Your message')).toHaveValue('Are you there?');

  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByRole('article')).toContainText('Are you there?');
});

test('after a drop, a resent message appears once and a missed reply is caught up', async ({
  open,
}) => {
  const [patient, doctor] = await pair();
  const thread = await consult(patient, doctor);
  const page = await open(patient, `/consultations/${thread.id}`);
  const sentIds = [];
  await page.routeWebSocket('**/ws', (app) => {
    const server = app.connectToServer();
    app.onMessage(async (frame) => {
      const { type, id } = JSON.parse(frame);
      const isFirstTry = type === 'send' && sentIds.push(id) === 1;
      if (!isFirstTry) return server.send(frame);
      // The server gets the message, but from here on the app hears nothing.
      const stored = new Promise((resolve) => server.onMessage(resolve));
      server.send(frame);
      await stored;
      await say(doctor, thread, 'A reply during the drop');
      await app.close();
    });
  });
  await page.reload();

  await send(page, 'Sent just before the drop');
  await expect(field(page, 'Your message')).toHaveValue('');
  await expect(page.getByRole('article')).toHaveText([/just before the drop/, /during the drop/]);
  expect(sentIds).toEqual([sentIds[0], sentIds[0]]);
});

test('a question about an article shows the doctor the place, and links to it', async ({
  open,
}) => {
  const [patient, doctor] = await pair();
  const body = Array.from({ length: 60 }, (_, n) => `Advice number ${n + 1}.`).join('\n\n');
  const { id } = await publishItem(doctor, { body });
  const page = await open(patient, `/consultations/new?contentId=${id}&contentPosition=39`);
  await field(page, 'Your question').fill('Does this apply to me?');
  await button(page, 'Send to the doctor').click();
  await expect(text(page, 'Waiting for the doctor')).toBeVisible();

  const inbox = await open(doctor, '/consultations');
  await text(inbox, 'Does this apply to me?').click();
  await expect(text(inbox, '“Advice number 40.”')).toBeVisible();
  await text(inbox, 'Article, paragraph 40').click();
  await expect(text(inbox, /^Advice number 40\.$/)).toBeInViewport();
});

test('a PDF is sent in a thread, and its tab opens at the tap, however slow the link', async ({
  open,
}) => {
  const [patient, doctor] = await pair();
  const path = `/consultations/${(await consult(patient, doctor)).id}`;
  const pdf = {
    name: '化验单.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n'),
  };
  const [page, inbox] = [await open(patient, path), await open(doctor, path)];
  await button(page, 'Add a photo or PDF').click();
  await pickFiles(page, 'PDF', pdf);
  await expect(button(page, `Remove ${pdf.name}`)).toBeVisible();
  await button(page, 'Send').click();

  const held = [];
  await inbox.route('**/ticket', (route) => held.push(route));
  async function tapPdf() {
    const opening = inbox.context().waitForEvent('page');
    await button(inbox, `Open ${pdf.name}`).click();
    const tab = await opening;
    await expect.poll(() => held.length).toBe(1);
    return { tab, ticket: held.pop() };
  }
  const failed = await tapPdf();
  await failed.ticket.abort();
  await expect(inbox.getByRole('alert')).toBeVisible();
  await expect.poll(() => failed.tab.isClosed()).toBe(true);

  const { tab, ticket } = await tapPdf();
  const asked = tab.waitForRequest(/\?ticket=/);
  await ticket.continue();
  const reply = await fetch((await asked).url());
  expect(reply.headers.get('content-type')).toBe(pdf.mimeType);
  expect(Buffer.from(await reply.arrayBuffer())).toEqual(pdf.buffer);
});
