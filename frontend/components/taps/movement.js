import { TARGET } from '../../theme';

// After a smaller shift, a tap at a control's middle still lands on it.
const SHIFT = TARGET / 2;

const watched = new Set();
let checkIsDue = false;

// Offsets, which browsers and React Native both give, leave out scrolling and screen transitions.
// `page` is the tallest view around this one: what scrolls, if anything does.
function placeOf(view, known) {
  if (!view) return { top: 0, page: null, pageHeight: 0 };
  if (!known.has(view)) {
    const outer = placeOf(view.offsetParent, known);
    const height = view.offsetHeight;
    known.set(view, {
      ...outer,
      top: outer.top + view.offsetTop,
      ...(height > outer.pageHeight && { page: view, pageHeight: height }),
    });
  }
  return known.get(view);
}

// A page that gets shorter while it is scrolled to its end slides down, with no offset changed.
function slidDown({ page, pageHeight }) {
  const scroller = page?.offsetParent;
  if (!scroller || pageHeight - page.offsetHeight < SHIFT) return false;
  return scroller.scrollTop + scroller.clientHeight > page.offsetHeight - SHIFT;
}

const hasMoved = (before, now) => Math.abs(now.top - before.top) >= SHIFT || slidDown(before);

// A browser skips the layout of a long list's far rows, and measuring each would force it.
const isLaidOut = (view) => view?.checkVisibility?.({ contentVisibilityAuto: true }) ?? true;
const FAR_AWAY = { top: Infinity };

function check() {
  checkIsDue = false;
  const known = new Map();
  for (const each of watched) {
    const before = each.place;
    each.place = isLaidOut(each.view) ? placeOf(each.view, known) : FAR_AWAY;
    if (before && each.place !== FAR_AWAY && hasMoved(before, each.place)) each.onMove();
  }
}

// No event tells a view that something above it grew, so pages and lists call this as they change.
export function checkForMovement() {
  if (checkIsDue) return;
  checkIsDue = true;
  Promise.resolve().then(check);
}

export function watchMovement(view, onMove) {
  const entry = { view, onMove };
  watched.add(entry);
  checkForMovement();
  return () => {
    watched.delete(entry);
    checkForMovement();
  };
}
