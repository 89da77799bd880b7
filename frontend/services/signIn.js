import { api } from './api';
import { startSession } from './session';

export const requestCode = (identity) => api.post('/auth/request-code', { identity });

export async function verifyCode(identity, code) {
  await startSession(await api.post('/auth/verify-code', { identity, code }));
}
