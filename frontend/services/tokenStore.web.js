import { onOtherTabWrite } from './otherTabs';

const KEY = 'session-token';

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
  watch: (listener) => onOtherTabWrite((key, token) => key === KEY && listener(token)),
};
