// Written into the bundle when the phone app is built.
export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? 'http://127.0.0.1:3000';
