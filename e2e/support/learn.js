import { readFileSync } from 'node:fs';
import { pictureMarkdown } from '../../domain/article.js';
import { publishItem } from '../../testing/content.js';

export const longBody = Array.from(
  { length: 40 },
  (_, n) => `Paragraph ${n + 1}. ${'Salt makes the body hold on to water. '.repeat(4)}`,
).join('\n\n');

/** An article with one of every kind of block. */
export async function publishRichArticle(doctor) {
  const bytes = readFileSync(new URL('../../demo/licence.png', import.meta.url));
  const { key } = await doctor.must.upload({ bytes });
  const body = [
    'Potassium keeps your **heartbeat** steady. <b>Too much</b> is a danger &amp; gives no warning.',
    '## Foods to swap',
    '| Instead of | Try | Why |\n|-|-|-|\n| Banana | Apple | Less potassium |\n| Crisps | Popcorn | Less salt |',
    pictureMarkdown(key, 'A printed card'),
    '## In the kitchen',
    '1. Peel the potatoes\n   - and cut them small\n2. Boil them in plenty of water',
    '> Small changes add up.',
    'See [the food list](https://example.org/foods), not [this](javascript:alert(1)).',
  ].join('\n\n');
  return publishItem(doctor, {
    title: 'Keeping potassium in range',
    topic: 'diet',
    keyPoints: ['Boil vegetables.', 'Avoid salt substitutes.'],
    body,
    whatToDo: '- Read food labels\n- Bring your questions to clinic',
  });
}
