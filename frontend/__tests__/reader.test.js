import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Linking, Platform } from 'react-native';
import { publishItem } from '../../testing/content.js';
import { useProgress } from '../modules/content/hooks/useProgress';
import { createReadingPlace, TOP } from '../modules/content/readingPlace';
import { noteProgress } from '../services/contentProgress';
import { useOutboxStore } from '../services/outbox';
import { launchApp, openAppAs, people, phone, setOnline, tap } from '../testing/app';

async function openArticle(makeFields = () => ({})) {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const { id } = await publishItem(doctor, await makeFields(doctor));
  await openAppAs(patient, `/learn/${id}`);
  await screen.findByRole('button', { name: 'Read aloud' });
  const progress = async () => (await patient.must.get(`/content/${id}`)).progress;
  return { patient, doctor, id, progress };
}

const withPicture = async (doctor) => ({
  body: `Eat less salt.\n\n![A spoon](/files/${(await doctor.must.upload()).key})`,
});

function scrollToBlock(index) {
  for (const block of screen.getAllByTestId('block')) {
    fireEvent(block, 'layout', { nativeEvent: { layout: { height: 100 } } });
  }
  const contentOffset = { y: 100 * (index + 1) };
  fireEvent.scroll(screen.getByTestId('reader'), { nativeEvent: { contentOffset } });
}

test('the place stays on its block when everything above it grows', () => {
  const scrollTo = jest.fn();
  const place = createReadingPlace({ start: 2, scrollTo, onMove: jest.fn() });
  for (const height of [100, 250]) {
    for (let index = TOP; index < 5; index += 1) place.measure(index, height);
    expect(scrollTo).toHaveBeenLastCalledWith(3 * height);
  }
  place.setViewport(500);
  expect(place.visible()).toEqual([2, 4]);
});

test('read aloud follows the language, and repeats the sentence after a pause', async () => {
  await openArticle(() => ({ body: 'Eat less salt.\n\n少吃盐。' }));
  await tap('Read aloud');
  act(() => Speech.speak.mock.lastCall[1].onDone());
  expect(screen.getByTestId('spoken')).toHaveTextContent('少吃盐。');
  expect(phone.keptAwake.size).toBe(1);
  await tap('Pause');
  expect(Speech.stop).toHaveBeenCalled();
  expect(phone.keptAwake.size).toBe(0);
  await tap('Speed 1×');
  await tap('Resume');
  const options = expect.objectContaining({
    language: Platform.OS === 'android' ? 'zh' : 'zh-CN',
    rate: 0.75,
    useApplicationAudioSession: false,
  });
  expect(Speech.speak).toHaveBeenLastCalledWith('少吃盐。', options);
  act(() => Speech.speak.mock.lastCall[1].onError());
  expect(screen.getByText(/No voice could read this/)).toBeOnTheScreen();
});

test('a web link opens in the browser', async () => {
  await openArticle(() => ({ body: '[Foods](https://example.org/foods)' }));
  await tap('Foods', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/foods');
});

test('a saved article opens with its picture after a restart with no connection', async () => {
  const { id } = await openArticle(withPicture);
  await tap('Save');
  await screen.findByText('This is ready to read offline.');
  setOnline(false);
  await launchApp('/learn');
  await tap('Show saved');
  expect(await screen.findAllByText('Less salt')).not.toHaveLength(0);
  await launchApp(`/learn/${id}`);
  await screen.findByText('Eat less salt.');
  const { uri } = screen.getByLabelText('A spoon').props.source;
  expect(phone.files.get(uri).toString('latin1', 1, 4)).toBe('PNG');
});

test('a copy goes when its article is unpublished, and at sign-out', async () => {
  const { doctor, id } = await openArticle(withPicture);
  await tap('Save');
  await screen.findByText('This is ready to read offline.');
  await doctor.must.post(`/content/${id}/unpublish`);
  await launchApp('/learn');
  await waitFor(() => expect(phone.files.size).toBe(0));
  await doctor.must.post(`/content/${id}/publish`);
  await launchApp('/learn');
  await waitFor(() => expect(phone.files.size).toBe(2));
  await launchApp('/me');
  await tap('Sign out');
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Sign out' })).toHaveLength(2));
  await tap('Sign out');
  await waitFor(() => expect(phone.files.size).toBe(0));
});

test('a place reached offline syncs after a restart, unless a newer one is there', async () => {
  const { patient, id, progress } = await openArticle();
  const waiting = () => useOutboxStore.getState().entries;
  async function readOfflineTo(index) {
    setOnline(false);
    scrollToBlock(index);
    await waitFor(() => expect(waiting().at(-1)?.data.position).toBe(index));
    await launchApp('/me');
    await screen.findByRole('button', { name: 'Sign out' });
  }
  await readOfflineTo(2);
  setOnline(true);
  await waitFor(async () => expect((await progress()).position).toBe(2));

  await launchApp(`/learn/${id}`);
  await screen.findByText('You were here');
  await tap('Start again');
  await readOfflineTo(0);
  await patient.must.put(`/content/${id}/progress`, { position: 3, at: new Date() });
  setOnline(true);
  await waitFor(() => expect(waiting()).toEqual([]));
  expect((await progress()).position).toBe(3);
});

test('reading one item redraws its own card, and no other', async () => {
  const { patient, doctor, id } = await openArticle();
  const read = await patient.must.get(`/content/${id}`);
  const cards = [read, await publishItem(doctor)].map((item) => {
    const drawn = jest.fn();
    renderHook(() => drawn(useProgress(item).position));
    return drawn;
  });
  act(() => noteProgress(read, { position: 2 }));
  expect(cards.map((drawn) => drawn.mock.calls.flat())).toEqual([[0, 2], [0]]);
});
