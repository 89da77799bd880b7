import { spanText } from './articleSpans.js';

const CHINESE = /[\u3400-\u9fff\uf900-\ufaff]/g;
// Slower than the usual 238 words and 260 characters, for readers who are tired.
const WORDS_PER_MINUTE = 180;
const CHINESE_CHARACTERS_PER_MINUTE = 220;
const MAX_UTTERANCE = 200;

function tableLines({ header, rows }) {
  const labels = header.map(spanText);
  if (rows.length === 0) return [labels.join(', ')];
  return rows.map((row) => row.map((cell, at) => `${labels[at]}: ${spanText(cell)}`).join(', '));
}

/** A block as plain text: one line for each list item or table row. */
export function blockText(block) {
  if (block.type === 'picture') return block.description;
  if (block.type === 'list') return block.items.map((item) => spanText(item.spans)).join('\n');
  if (block.type === 'table') return tableLines(block).join('\n');
  return spanText(block.spans);
}

export function contentsOf(blocks) {
  return blocks.flatMap((block, index) =>
    block.type === 'heading' ? [{ index, level: block.level, title: blockText(block) }] : [],
  );
}

function countWords(text) {
  const words = text.replace(CHINESE, ' ').split(/[\s\u3000-\u303f\uff00-\uffef]+/);
  return { chinese: text.match(CHINESE)?.length ?? 0, other: words.filter(Boolean).length };
}

export function readingMinutes(blocks) {
  const { chinese, other } = countWords(blocks.map(blockText).join('\n'));
  const minutes = other / WORDS_PER_MINUTE + chinese / CHINESE_CHARACTERS_PER_MINUTE;
  return Math.max(1, Math.round(minutes));
}

function sentencesOf(text) {
  // A full stop ends a sentence only before a space, so "5.5 mmol/L" is spoken whole.
  const sentences = text.replace(/([.!?] |[。！？；])/g, '$1\n').split('\n');
  const piece = new RegExp(`.{1,${MAX_UTTERANCE}}(?=[ ，、]|$)|.{1,${MAX_UTTERANCE}}`, 'g');
  return sentences.flatMap((sentence) => sentence.match(piece) ?? []);
}

/**
 * What to read aloud, a sentence at a time, each with its block's index. Android cannot pause a
 * voice and Chrome cuts off a long utterance, so pausing means stopping and repeating one sentence.
 */
export function speechOf(blocks) {
  return blocks.flatMap((block, index) => {
    const text = blockText(block);
    const { chinese, other } = countWords(text);
    const language = chinese > other ? 'zh-CN' : 'en-GB';
    const prefix = block.type === 'picture' && language === 'en-GB' ? 'Picture: ' : '';
    return sentencesOf(prefix + text)
      .map((sentence) => ({ index, language, text: sentence.trim() }))
      .filter((utterance) => utterance.text !== '');
  });
}
