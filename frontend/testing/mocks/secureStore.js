import { phone } from '../phone';

export const getItemAsync = async (key) => phone.keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => phone.keychain.set(key, value);
export const deleteItemAsync = async (key) => phone.keychain.delete(key);
