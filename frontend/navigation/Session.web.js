import { lazy, Suspense } from 'react';
import { Text } from '../components/Text';

// One chunk apart from sign-in. Split further, a screen not yet visited would not open offline.
const SignedIn = lazy(() => import('./SignedIn'));

export const preloadSession = () => import('./SignedIn').catch(() => {});

// The same as index.html shows, so that a slow link sees one steady line.
const starting = (
  <Text role="status" center style={{ margin: 'auto' }}>
    Kidney Care is loading…
  </Text>
);

export function Session() {
  return (
    <Suspense fallback={starting}>
      <SignedIn />
    </Suspense>
  );
}
