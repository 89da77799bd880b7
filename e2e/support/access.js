import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function expectAccessible(page) {
  // The app has no frames, so axe needs no second page in which to join their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.withTags(WCAG_22_AA).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

export const SMALL_PHONE = { width: 320, height: 640 };

// The hardest case that we promise: 320 px wide with the browser's text size doubled.
export async function squeeze(page) {
  await page.setViewportSize(SMALL_PHONE);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
}

function clippedTexts() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"]'),
    )
    .filter((element) => element.innerText && !scrollsSideways(element.parentElement))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.innerText);
}

export const expectNothingClipped = (page) =>
  expect.poll(() => page.evaluate(clippedTexts)).toEqual([]);

// Numbers, and words of ordinary length, that a narrow box has split across two lines.
function brokenWords() {
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    for (const { 0: word, index } of node.data.matchAll(
      /(?<!\S)([A-Za-z]{2,11}|[\d./]{2,7})(?!\S)/g,
    )) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

export const expectWordsWhole = (page) => expect.poll(() => page.evaluate(brokenWords)).toEqual([]);
