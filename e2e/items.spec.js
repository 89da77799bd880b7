import { publishItem } from '../testing/content.js';
import { boundPair } from '../testing/criticalValues.js';
import { answerDialog, button, choose, expect, people, test, text } from './support/app.js';
import { longBody } from './support/learn.js';

test('Share copies a link that opens the item for someone else', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const { id } = await publishItem(doctor, { title: 'Worth passing on' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(patient, `/learn/${id}`, { permissions });
  await button(page, 'Share').click();
  await answerDialog(page, 'Copy the link');
  await expect(button(page, 'Link copied')).toBeVisible();

  const friend = await open(await people.patient(), '/me');
  await friend.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(text(friend, 'Worth passing on')).toBeVisible();
});

test('a story is reported from its own page, and the moderator hides it from there', async ({
  open,
}) => {
  const title = `My cure ${Date.now()}`;
  const { id } = await publishItem(await people.patient(), { kind: 'experience', title });
  const page = await open(await people.patient(), `/learn/${id}`);
  await button(page, 'Report').click();
  await choose(page, 'Unsafe or wrong advice');
  await answerDialog(page, 'Send report');
  await answerDialog(page, 'Done');

  const desk = await open(await people.moderator(), '/reports');
  const card = desk.getByRole('article').filter({ hasText: title });
  await expect(card).toContainText('Unsafe or wrong advice');
  await button(card, 'Open the full post').click();
  await button(desk, 'Hide now').click();
  await expect(text(desk, 'This was reported. Others cannot see it.')).toBeVisible();
  await expect(button(desk, 'Hide now')).toBeHidden();
  await page.reload();
  await expect(text(page, 'We could not find this')).toBeVisible();
});

test('Continue leaves out what was only opened, and what is recommended above it', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  const at = new Date();
  const read = async (title, progress) => {
    const item = await publishItem(doctor, { title, body: longBody });
    await patient.must.put(`/content/${item.id}/progress`, { at, ...progress });
    return item;
  };
  await read('Only opened', { position: 0, watched: [] });
  await read('Half read', { position: 19 });
  const { id } = await read('Sent to me', { position: 19 });
  await doctor.must.post(`/content/${id}/recommendations`, { patientIds: [patient.id] });

  const page = await open(patient, '/learn');
  const cards = (title) => page.getByRole('button', { name: title });
  await expect(cards('Half read')).toHaveCount(2);
  await expect(cards('Sent to me')).toHaveCount(2);
  await expect(cards('Only opened')).toHaveText([/Opened/]);
});
