import { useEffect } from 'react';
import { useSession } from '../../../services/session';

// A session that ends takes an open form with it. The sign-in screen then says what was lost.
export function useTellIfLost(holdsCriticalValue) {
  useEffect(() => {
    if (!holdsCriticalValue) return undefined;
    return () => {
      if (!useSession.getState().token) useSession.setState({ lostCriticalValue: true });
    };
  }, [holdsCriticalValue]);
}
