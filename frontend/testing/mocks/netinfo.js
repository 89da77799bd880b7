import { phone } from '../phone';

const state = () => {
  const type = phone.online === false ? 'none' : phone.linkType;
  return { type, isConnected: !['none', 'unknown'].includes(type) };
};

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    phone.networkListeners.add(listener);
    listener(state());
    return () => phone.networkListeners.delete(listener);
  },
  refresh: async () => phone.networkListeners.forEach((listener) => listener(state())),
};
