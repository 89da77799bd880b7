import NetInfo from '@react-native-community/netinfo';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { peopleOn } from '../../testing/people.js';
import { App } from '../App';
import { useLiveStatus } from '../services/pushChannel';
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

export async function openLive(person, path) {
  await openAppAs(person, path);
  await waitFor(() => expect(useLiveStatus.getState().status).toBe('live'));
  await waitFor(() => expect(phone.permission).toBe('granted'));
}

export function setOnline(online) {
  phone.online = online;
  act(() => void NetInfo.refresh());
}

// 'background' or 'active'.
export function setAppState(state) {
  phone.appState = state;
  act(() => phone.appStateListeners.forEach((listener) => listener(state)));
}

const takesTaps = (view) =>
  !view ||
  (StyleSheet.flatten(view.props.style)?.pointerEvents !== 'none' && takesTaps(view.parent));

// By default the last match, which is the topmost: a dialog's button before the one that opened it.
function getSettled(name, role = 'button', at = -1) {
  const control = screen.getAllByRole(role, { name }).at(at);
  if (!takesTaps(control)) throw new Error(`"${name}" still ignores taps.`);
  return control;
}

export const findSettled = (...control) => waitFor(() => getSettled(...control));

// Waits, as a person does, until the control has settled.
export const tap = (...control) => waitFor(() => void fireEvent.press(getSettled(...control)));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function tapNotification(request) {
  const response = { notification: { request } };
  phone.lastTap = response;
  act(() => phone.tapListeners.forEach((listener) => listener(response)));
}
