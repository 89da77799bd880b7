import { useSyncExternalStore } from 'react';

const DEFAULT_ROOT_SIZE = 16;

// In rem, so that the browser's own text size setting applies.
export const scalable = (size) => `${size / DEFAULT_ROOT_SIZE}rem`;

const measure = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;
const listeners = new Set();
let scale = measure();

// A box of 1rem changes size exactly when the setting does.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position:fixed;width:1rem;visibility:hidden';
new ResizeObserver(() => {
  scale = measure();
  listeners.forEach((listener) => listener());
}).observe(ruler);

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useTextScale = () => useSyncExternalStore(subscribe, () => scale);
