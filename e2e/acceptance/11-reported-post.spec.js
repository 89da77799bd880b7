import { ask } from '../../testing/posts.js';
import {
  answerDialog,
  button,
  choose,
  expect,
  openTab,
  people,
  test,
  text,
} from '../support/app.js';

test('Check 11: three reports hide a community post and put it in the moderator console', async ({
  open,
}) => {
  const author = await people.patient();
  const { title } = await ask(author, { title: `Buy my herbs, says ${author.displayName}` });
  const reasons = ['Advert or spam', 'Unsafe or wrong advice', 'Rude or hurtful'];

  let page;
  for (const reason of reasons) {
    page = await open(await people.patient(), '/ask');
    await choose(page, 'Community');
    await text(page, title).click();
    await button(page, 'Report').click();
    await choose(page, reason);
    await answerDialog(page, 'Send report');
    await answerDialog(page, 'Done');
  }
  await expect(text(page, 'This question is no longer shown.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Ask a question')).toBeVisible();
  await expect(text(page, title)).toBeHidden();

  const consolePage = await open(await people.moderator());
  await openTab(consolePage, 'Reports');
  const card = consolePage.getByRole('article').filter({ hasText: title });
  for (const words of ['Hidden', '3 reports', ...reasons]) await expect(card).toContainText(words);

  await button(card, 'Restore').click();
  await expect(card).toBeHidden();
  await openTab(page, 'Me');
  await openTab(page, 'Ask');
  await expect(text(page, title)).toBeVisible();
});
