// Each takes { text, start, end } and returns the same, with what was changed selected.

function replace({ text }, from, to, inserted, [skipStart, skipEnd] = [0, 0]) {
  return {
    text: text.slice(0, from) + inserted + text.slice(to),
    start: from + skipStart,
    end: from + inserted.length - skipEnd,
  };
}

export const wrapWith = (mark, sample) => (state) => {
  // Markdown ignores a mark beside a space, and a double tap often selects one.
  const [, lead, words] = /^(\s*)([\s\S]*)$/.exec(state.text.slice(state.start, state.end));
  const start = state.start + lead.length;
  const end = start + words.trimEnd().length;
  const chosen = state.text.slice(start, end);
  if (chosen && state.text.endsWith(mark, start) && state.text.startsWith(mark, end)) {
    return replace(state, start - mark.length, end + mark.length, chosen);
  }
  const marked = (chosen || sample).replace(/\S(.*\S)?/g, (line) => mark + line + mark);
  return replace(state, start, end, marked, [mark.length, mark.length]);
};

// Puts `block` between empty lines, which is what makes it a block in Markdown.
function replaceWithBlock(state, from, to, block, skip = 0) {
  const before = state.text.slice(0, from).replace(/\n+$/, '');
  const after = state.text.slice(to).replace(/^\n+/, '');
  const lead = before ? '\n\n' : '';
  return replace(state, before.length, state.text.length - after.length, `${lead}${block}\n\n`, [
    lead.length + skip,
    2,
  ]);
}

const LINE_MARK = /^(#{1,6}|[-*>]|\d+\.) +/;

export const markLines = (markOf, sample) => (state) => {
  const from = state.text.slice(0, state.start).lastIndexOf('\n') + 1;
  const to = `${state.text}\n`.indexOf('\n', Math.max(state.start, state.end - 1));
  const lines = state.text
    .slice(from, to)
    .split('\n')
    .filter((line) => line.trim());
  const bare = lines.length > 0 ? lines.map((line) => line.replace(LINE_MARK, '')) : [sample];
  const marked = bare.map((line, index) => markOf(index) + line);
  if (marked.join() === lines.join()) return replace(state, from, to, bare.join('\n'));
  return replaceWithBlock(state, from, to, marked.join('\n'), markOf(0).length);
};

export const insertBlock = (block) => (state) => {
  const { text, end } = replaceWithBlock(state, state.end, state.end, block);
  return { text, start: end + 2, end: end + 2 };
};

export const insertLink =
  ({ words, address }) =>
  (state) => {
    const label = words.trim().replace(/[\\[\]]/g, '\\$&');
    const link = `[${label}](<${address.replace(/[<>\s]/g, encodeURIComponent)}>)`;
    return replace(state, state.start, state.end, link, [link.length, 0]);
  };

// Rows are typed one to a line, with cells apart by tabs (as pasted from a spreadsheet) or semicolons.
export function tableMarkdown(typed) {
  const lines = typed.split(/\r?\n/).filter((line) => line.trim());
  const rows = lines.map((line) => line.split(line.includes('\t') ? '\t' : /[;；]/));
  const columns = Math.max(...rows.map((cells) => cells.length));
  const draw = (cells) =>
    `| ${Array.from({ length: columns }, (_, at) => (cells[at] ?? '').trim().replace(/\|/g, '\\|')).join(' | ')} |`;
  return [rows[0], Array(columns).fill('---'), ...rows.slice(1)].map(draw).join('\n');
}
