export { default as Session } from './SignedIn';

// A phone has the whole app in one bundle.
export function preloadSession() {}
