import { phone } from '../phone';

export default {
  get currentState() {
    return phone.appState;
  },
  addEventListener(event, listener) {
    if (event === 'change') phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  },
};
