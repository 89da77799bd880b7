import { lazy, Suspense } from 'react';
import { Loading } from '../components/EmptyState';

// One chunk apart from sign-in. Split further, a screen not yet visited would not open offline.
const SignedIn = lazy(() => import('./SignedIn'));

export const preloadSession = () => import('./SignedIn').catch(() => {});

export function Session() {
  return (
    <Suspense fallback={<Loading />}>
      <SignedIn />
    </Suspense>
  );
}
