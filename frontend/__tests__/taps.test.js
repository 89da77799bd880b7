import { setTimeout as sleep } from 'node:timers/promises';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { boundPair, highPressure, potassiumReport } from '../../testing/criticalValues.js';
import { ask, report } from '../../testing/posts.js';
import { ActionButton } from '../components/ActionButton';
import { Button } from '../components/Button';
import { findSettled, openAppAs, openLive, people, phone, tap, type } from '../testing/app';
import { layOutInOneColumn } from '../testing/mocks/layout';

const buttons = (name) => screen.queryAllByRole('button', { name });
const pressFirst = (name) => fireEvent.press(buttons(name)[0]);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const openAlerts = async (doctor) => (await doctor.must.get('/alerts?state=open')).items;

// From here the time between two taps is exact, however busy the machine is.
async function stopClockAt(name) {
  await findSettled(name, 'button', 0);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'],
  });
}

// Lets the clock creep, since the app takes in a reply on a timer.
async function until(isSo) {
  for (let turn = 0; turn < 1000; turn += 1) {
    await wait(5);
    if (isSo()) return;
    await sleep(20);
  }
  throw new Error(`Never so: ${isSo}`);
}

// The writes that the phone sends from now on.
function watchWrites() {
  const urls = [];
  const { route } = phone;
  phone.route = (config, send) => {
    if (config.method !== 'get') urls.push(config.url);
    return route(config, send);
  };
  return urls;
}

async function doctorOfTwo() {
  const { patient, doctor } = await boundPair(people);
  const other = await people.patient();
  await people.bind(other, doctor);
  await patient.must.post('/vitals', highPressure());
  return { doctor, other };
}

async function apply(doctor) {
  const applicant = await people.patient();
  await applicant.must.post('/adviser-applications', { doctorId: doctor.id, message: 'Hello' });
}

// The first card says `outcome` above the second, which takes no tap as it then moves up.
async function expectOneDecision(name, outcome) {
  await stopClockAt(name);
  const writes = watchWrites();
  pressFirst(name);
  await until(() => screen.queryByText(outcome));
  await wait(300);
  const inOrder = screen.getAllByText(new RegExp(`^(${name}|${outcome})$`));
  expect(inOrder.map(({ props }) => props.children)).toEqual([outcome, name]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(outcome);

  await wait(1100);
  await until(() => !screen.queryByText(outcome));
  await wait(300);
  pressFirst(name);
  await wait(500);
  expect(writes).toHaveLength(1);
  pressFirst(name);
  await until(() => screen.queryByText(outcome));
  expect(writes).toHaveLength(2);
}

beforeAll(layOutInOneColumn);
afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
});

test('an acknowledged alert keeps its place, and the next takes no tap as it moves up', async () => {
  const { doctor, other } = await doctorOfTwo();
  await other.must.post('/vitals', highPressure());
  await openLive(doctor, '/patients');
  await expectOneDecision('Acknowledge', 'Acknowledged');
});

test('an accepted application keeps its place, and the next takes no tap as it moves up', async () => {
  const doctor = await people.doctor();
  await apply(doctor);
  await apply(doctor);
  await openLive(doctor, '/patients');
  await expectOneDecision('Accept', 'Accepted');
});

test('a restored post keeps its place, and the next takes no tap as it moves up', async () => {
  const author = await people.patient();
  const posts = [await ask(author), await ask(author)];
  const readers = [await people.patient(), await people.patient(), await people.patient()];
  for (const post of posts) for (const reader of readers) await report(reader, 'question', post);
  // Other tests' reports share the queue.
  phone.route = async (config, send) => {
    const reply = await send(config);
    if (config.url !== '/reports') return reply;
    const { items } = JSON.parse(reply.data);
    const ours = items.filter(({ targetId }) => posts.some(({ id }) => id === targetId));
    return { ...reply, data: JSON.stringify({ items: ours, nextCursor: null }) };
  };
  await openAppAs(await people.moderator(), '/reports');
  await expectOneDecision('Restore', 'Post restored');
});

test('an emergency that arrived 0.4 s ago takes no tap, nor does the alert that it pushed down', async () => {
  const { doctor, other } = await doctorOfTwo();
  await openLive(doctor, '/patients');
  await stopClockAt('Acknowledge');
  const writes = watchWrites();
  await other.must.post('/labs', potassiumReport(7.2));
  await until(() => buttons('Acknowledge').length === 2);
  await wait(400);
  buttons('Acknowledge').forEach((each) => fireEvent.press(each));
  await wait(400);
  expect(writes).toEqual([]);

  pressFirst('Acknowledge');
  await until(() => screen.queryByText('Acknowledged'));
  expect(await openAlerts(doctor)).toMatchObject([{ sourceType: 'vital' }]);
});

test('the screen that "Save reading" opens takes no second tap', async () => {
  const { patient } = await boundPair(people);
  await openLive(patient, '/health');
  await tap('Add blood pressure');
  await type('Systolic', '190');
  await type('Diastolic', '100');
  await stopClockAt('Save reading');
  pressFirst('Save reading');
  await until(() => screen.queryByText('All readings') && buttons('I have read this').length > 0);
  const writes = watchWrites();
  await wait(300);
  pressFirst('I have read this');
  await wait(500);
  expect(writes).toEqual([]);

  pressFirst('I have read this');
  await until(() => writes.length === 1);
});

test('a screen uncovered by going back takes no tap for a moment', async () => {
  const { doctor } = await doctorOfTwo();
  await openLive(doctor, '/patients');
  await tap('All alerts');
  await stopClockAt('Trend');
  const writes = watchWrites();
  pressFirst('Back');
  await wait(300);
  pressFirst('Acknowledge');
  pressFirst('All alerts');
  await wait(500);
  expect(writes).toEqual([]);
  expect(buttons('Back')).toEqual([]);

  pressFirst('Acknowledge');
  await until(() => screen.queryByText('Acknowledged'));
});

test('a failed decision leaves its card, with the reason and no outcome', async () => {
  const { doctor } = await doctorOfTwo();
  await openLive(doctor, '/patients');
  await findSettled('Acknowledge');
  phone.route = (config, send) =>
    config.method === 'post' ? Promise.reject(new Error('No route')) : send(config);
  await tap('Acknowledge');
  await screen.findByText(/The server cannot be reached/);
  expect(screen.queryByText('Acknowledged')).toBeNull();
  expect(buttons('Acknowledge')).toHaveLength(1);
});

test('a button waits again when its subject changes in place, also for a screen reader', async () => {
  jest.useFakeTimers();
  const action = jest.fn();
  const about = (subject) => <ActionButton label="Close" subject={subject} action={action} />;
  const activate = () => act(() => screen.UNSAFE_getByType(Button).props.onPress());
  render(about('6.1'));
  await wait(1000);
  screen.rerender(about('7.2'));
  await wait(400);
  await activate();
  expect(action).not.toHaveBeenCalled();
  await wait(400);
  await activate();
  expect(action).toHaveBeenCalledTimes(1);
});
