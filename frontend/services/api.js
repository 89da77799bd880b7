import axios from 'axios';
import { SERVER_URL } from './serverUrl';
import { endSession, useSession } from './session';

const TIMEOUT_MS = 15_000;
const WORTH_RETRYING = [401, 408, 429];

// `retryable` is false only when our own server read the request and refused it.
export class ApiError extends Error {
  constructor({ response, code }) {
    const refusal = response?.data?.error?.message ? response.data.error : null;
    super(refusal?.message ?? describeSilence(response, code));
    this.status = response?.status;
    this.code = refusal?.code;
    this.fields = refusal?.fields;
    this.data = response?.data;
    this.retryable = !refusal || this.status >= 500 || WORTH_RETRYING.includes(this.status);
  }
}

function describeSilence(response, code) {
  if (response) return 'The server had a problem. Please try again.';
  if (code === 'ECONNABORTED') return 'The server took too long to answer. Please try again.';
  return 'The server cannot be reached. Check your connection and try again.';
}

export const authHeaders = (token = useSession.getState().token) =>
  token ? { Authorization: `Bearer ${token}` } : {};

// Calls resolve to the reply's body and reject with an ApiError.
export const api = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

// Synchronous, so that a call carries the token of whoever made it.
api.interceptors.request.use(
  (config) => {
    config.headers.set(authHeaders());
    return config;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(
  ({ data }) => {
    // Our replies are JSON or files. Text with a 200 is a Wi-Fi sign-in page, and saved nothing.
    if (typeof data === 'string') throw new ApiError({});
    return data;
  },
  (error) => {
    if (axios.isCancel(error)) throw error;
    const sentToken = error.config?.headers.Authorization;
    if (error.response?.status === 401 && sentToken && sentToken === authHeaders().Authorization) {
      endSession({ expired: true });
    }
    throw new ApiError(error);
  },
);
