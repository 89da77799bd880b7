import { phone } from '../phone';

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    phone.networkListeners.add(listener);
    listener({ isConnected: phone.online });
    return () => phone.networkListeners.delete(listener);
  },
};
