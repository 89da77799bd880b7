import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { peopleOn } from '../../testing/people.js';
import { App } from '../App';
import { startSession, useSession } from '../services/session';
import { phone } from './phone';

export { phone };
export const people = peopleOn({
  url: process.env.TEST_SERVER_URL,
  logFile: process.env.TEST_SERVER_LOG,
});

// Starts the app from what is on the stand-in phone's disk, as after a restart.
export async function launchApp(path) {
  await cleanupAsync();
  phone.link = path ? `kidneycare://app${path}` : null;
  useSession.setState(useSession.getInitialState());
  render(<App />);
}

export async function openAppAs(person, path) {
  await cleanupAsync();
  await startSession({ token: person.token, user: await person.must.get('/me') });
  await launchApp(path);
}

export function setOnline(online) {
  phone.online = online;
  act(() => phone.networkListeners.forEach((listener) => listener({ isConnected: online })));
}

// The last match is the topmost: a dialog's button before the one that opened it.
export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function tapNotification(request) {
  act(() => phone.tapListeners.forEach((listener) => listener({ notification: { request } })));
}
