import { AppState, Platform } from 'react-native';

function onAppState(wanted, listener) {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === wanted && listener(),
  );
  return () => subscription.remove();
}

export const onForeground = (listener) => onAppState('active', listener);

// iOS stops an app soon after it is left. Android and browsers let it go on hearing its socket.
export const onSuspend = (listener) =>
  onAppState('background', () => Platform.OS === 'ios' && listener());
