import { TINY_PNG } from '../testing/client.js';
import { publishItem } from '../testing/content.js';
import { answer, ask, report } from '../testing/posts.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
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

async function fillQuestion(page, title) {
  await field(page, 'Your question').fill(title);
  await field(page, 'Details').fill('<b>I am on stage 4.</b>');
  await choose(page, 'Food and drink');
}

test('a specialist answers from the unanswered list, and the asker marks it helpful', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const title = `May ${patient.displayName} eat bananas?`;
  const page = await open(patient, '/ask');
  await expect(text(page, 'Not for emergencies')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Ask a question').click();
  await button(page, 'Post question').click();
  await expect(text(page, 'Write your question in one line.')).toBeVisible();
  await fillQuestion(page, title);
  await pickFiles(page, 'Photos', { name: 'label.png', mimeType: 'image/png', buffer: TINY_PNG });
  await expect(page.getByRole('button', { name: /^Remove label/ })).toBeVisible();
  await button(page, 'Post question').click();
  await expect(text(page, 'We will tell you when one comes.')).toBeVisible();
  await expect(field(page, 'Your answer')).toBeHidden();

  const doctorPage = await open(doctor, '/ask');
  await text(doctorPage, title).click();
  await expect(text(doctorPage, '<b>I am on stage 4.</b>')).toBeVisible();
  await expect(doctorPage.getByRole('button', { name: /^Open label/ })).toBeVisible();
  await field(doctorPage, 'Your answer').fill('It depends on your potassium.');
  await button(doctorPage, 'Post answer').click();
  await expect(field(doctorPage, 'Your answer')).toHaveValue('');
  await button(doctorPage, 'Back').click();
  await expect(doctorPage.getByRole('checkbox', { name: 'Unanswered only' })).toBeChecked();
  await expect(text(doctorPage, title)).toBeHidden();

  const given = page.getByRole('article');
  await expect(given).toContainText('Verified doctor');
  await expect(given).toContainText('Online advice does not replace an in-person visit');
  await button(page, 'Helpful (0)').click();
  await expect(button(page, 'Helped me (1)')).toBeVisible();
  await expectAccessible(page);
  await squeeze(page);
  await expectNothingClipped(page);
});

test('the text is kept offline, and when the eleventh question in an hour is refused', async ({
  open,
}) => {
  const patient = await people.patient();
  for (let count = 0; count < 10; count += 1) await ask(patient, { channel: 'specialist' });
  const page = await open(patient, '/questions/new');
  await fillQuestion(page, 'One more');
  await page.context().setOffline(true);
  await button(page, 'Post question').click();
  await expect(text(page, 'Posting needs a connection.')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(text(page, /10 questions in an hour\. Try again in \d+ minutes/)).toBeVisible();
  await expect(field(page, 'Your question')).toHaveValue('One more');
});

test('a moderator hides a reported answer at once, and keeps a reported story hidden', async ({
  open,
}) => {
  const [author, ...readers] = await Promise.all([1, 2, 3, 4].map(() => people.patient()));
  const words = `Stop your tablets, says ${author.displayName}`;
  const { questionId } = await answer(author, await ask(readers[0]), words);
  const story = await publishItem(author, {
    kind: 'experience',
    title: `${author.displayName} is cured`,
  });
  for (const reader of readers.slice(1)) await report(reader, 'content', story);

  for (const path of [`/learn/${story.id}`, `/questions/${questionId}`]) {
    const page = await open(readers[0], path);
    await button(page, 'Report').click();
    await field(page, 'Or say it in your own words').fill('This is dangerous.');
    await answerDialog(page, 'Send report');
    await answerDialog(page, 'Done');
  }

  const page = await open(await people.moderator(), '/reports');
  const cardOf = (hasText) => page.getByRole('article').filter({ hasText });
  await expect(cardOf(words)).toContainText('This is dangerous.');
  await expectAccessible(page);
  for (const [shown, decision] of [
    [words, 'Hide now'],
    [story.title, 'Keep hidden'],
  ]) {
    await button(cardOf(shown), decision).click();
    await expect(cardOf(shown)).toBeHidden();
  }
  await choose(page, 'Decided');
  await expect(button(cardOf(words), 'Restore')).toBeVisible();
  expect((await readers[0].must.get(`/questions/${questionId}/answers`)).items).toEqual([]);
  expect((await readers[0].get(`/content/${story.id}`)).status).toBe(404);
  await squeeze(page);
  await expectNothingClipped(page);
});
