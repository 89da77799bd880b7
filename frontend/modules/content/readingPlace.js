// Scroll events that follow our own scroll or a change of layout are not the reader's doing.
const SETTLING_MS = 300;
export const TOP = -1;

// Keeps the reader on one block while text size, pictures and the window change around it.
// It adds up heights, because on web onLayout reports a change of size but not of position.
export function createReadingPlace({ start, scrollTo, onMove }) {
  const heights = new Map();
  let anchor = { index: start, within: 0 };
  let [offset, viewport, settledAt] = [0, 0, 0];

  const heightOf = (index) => heights.get(index) ?? 0;
  function topOf(index) {
    let top = 0;
    for (let above = TOP; above < index; above += 1) top += heightOf(above);
    return top;
  }
  function locate(y) {
    let [index, top] = [TOP, 0];
    while (heights.has(index + 1) && top + heightOf(index) <= y + 1) top += heightOf(index++);
    return { index, within: Math.min(1, Math.max(0, y - top) / (heightOf(index) || 1)) };
  }
  const hold = () => (settledAt = Date.now() + SETTLING_MS);
  function restore() {
    if (anchor.index === TOP && anchor.within === 0 && offset === 0) return;
    hold();
    offset = topOf(anchor.index) + anchor.within * heightOf(anchor.index);
    scrollTo(offset);
  }
  function goTo(index) {
    anchor = { index, within: 0 };
    restore();
    onMove(Math.max(index, 0));
  }

  return {
    hold,
    goTo,
    index: () => Math.max(anchor.index, 0),
    visible: () => [Math.max(locate(offset).index, 0), locate(offset + viewport - 2).index + 1],
    reveal(index) {
      if (topOf(index) < offset || topOf(index + 1) > offset + viewport) goTo(index);
    },
    setViewport: (height) => (viewport = height || viewport),
    measure(index, height) {
      // A screen that is covered by another measures zero.
      if (height === 0 || height === heights.get(index)) return;
      heights.set(index, height);
      if (index <= anchor.index || Date.now() < settledAt) restore();
    },
    scrolled(y) {
      const moved = Math.abs(y - offset) > 1;
      offset = y;
      if (!moved || Date.now() < settledAt) return;
      const before = anchor.index;
      anchor = locate(y);
      if (anchor.index !== before) onMove(Math.max(anchor.index, 0));
    },
  };
}
