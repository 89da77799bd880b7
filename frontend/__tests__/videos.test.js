import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { MINUTE_OF_CAPTIONS, publishVideo } from '../../testing/videos.js';
import { usePlayerSettings } from '../modules/videos/hooks/usePlayerSettings';
import { queryClient } from '../services/queries';
import { signOut } from '../services/accounts';
import { sendVideo } from '../services/videoTransport';
import { launchApp, openAppAs, people, phone, setAppState, setOnline, tap } from '../testing/app';

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 5 },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

const CLIP = join(__dirname, '../../backend/test/fixtures/videos/minute.mp4');
const DOWNLOAD = 'Download (0.1 MB)';
let doctor, item, patient;

beforeAll(async () => {
  doctor = await people.doctor();
  item = await publishVideo(doctor, CLIP, { captions: MINUTE_OF_CAPTIONS });
});
beforeEach(async () => {
  usePlayerSettings.setState(usePlayerSettings.getInitialState());
  patient = await people.patient();
});

const playerReady = (other) =>
  waitFor(() => expect(phone.player !== other && phone.player?.status).toBe('readyToPlay'));
const shows = (testId, words) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(words));
const savedProgress = async () => (await patient.must.get(`/content/${item.id}`)).progress;
const leaveAt = (position, watched) =>
  patient.must.put(`/content/${item.id}/progress`, {
    position,
    watched,
    at: new Date().toISOString(),
  });
const videoFiles = () => [...phone.files.keys()].filter((uri) => uri.includes('/videos/'));
const never = () => new Promise(() => {});

async function openLesson() {
  await openAppAs(patient, `/learn/${item.id}`);
  await playerReady();
}

async function watchHalfASecond() {
  await tap('Play');
  phone.player.advance(0.5);
  await tap('Pause');
}

describe('the player', () => {
  test('streams with the token and waits to be started, also after a change of speed', async () => {
    await openLesson();
    expect(phone.player.source.headers).toEqual({ Authorization: `Bearer ${patient.token}` });
    await tap('Speed 1×');
    await tap('1.5× faster', 'radio');
    expect(phone.player.playing).toBe(false);

    await tap('Play');
    expect([phone.player.playing, phone.player.playbackRate]).toEqual([true, 1.5]);
    expect(phone.player.preservesPitch).toBe(true);
    expect(await AsyncStorage.getItem('player-settings')).toContain('"speed":1.5');
  });

  test('does not start to sound after the app is left while it buffers', async () => {
    await openLesson();
    await tap('Play');
    act(() => phone.player.stall());
    setAppState('background');
    act(() => phone.player.recover());
    expect(phone.player.playing).toBe(false);
  });

  test('moves by button, seek bar and transcript, and the caption follows', async () => {
    await openLesson();
    await tap('Ahead 10 seconds');
    await shows('caption', 'Step 4 of the lesson.');
    await tap(/Step 11 of/);
    expect(phone.player.currentTime).toBe(30);
    expect(screen.getByRole('button', { name: /Step 11 of/ })).toBeSelected();
    await tap('Back 10 seconds');
    await shows('elapsed', '0:20');
    fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 45);
    await shows('caption', 'Step 16 of the lesson.');
    await tap('Captions on');
    expect(screen.queryByTestId('caption')).toBeNull();
  });

  test('resumes where it was left, and counts only distinct seconds played', async () => {
    await leaveAt(20);
    await openLesson();
    expect(phone.player.currentTime).toBe(20);
    await watchHalfASecond();
    await tap(/Step 11 of/);
    await watchHalfASecond();
    await tap(/Step 11 of/);
    await watchHalfASecond();
    const watched = [
      [20, 20.5],
      [30, 30.5],
    ];
    await waitFor(async () =>
      expect(await savedProgress()).toMatchObject({ position: 30.5, watched }),
    );
  });

  test('starts a finished video over', async () => {
    await leaveAt(60, [[0, 60]]);
    await openLesson();
    await shows('elapsed', '0:00');
    expect(phone.player.currentTime).toBe(0);
  });

  test('carries on at the same second and speed after a dropped connection', async () => {
    usePlayerSettings.setState({ speed: 0.75 });
    await leaveAt(20);
    await openLesson();
    await tap('Play');
    const first = phone.player;
    setOnline(false);
    act(() => first.fail());
    setOnline(true);
    await playerReady(first);
    const { currentTime, playing, playbackRate } = phone.player;
    expect([currentTime, playing, playbackRate]).toEqual([20, true, 0.75]);
  });

  test('replaces a stream that hangs without an error', async () => {
    await leaveAt(20);
    await openLesson();
    await tap('Play');
    const first = phone.player;
    act(() => first.stall());
    await playerReady(first);
    expect([phone.player.currentTime, phone.player.playing]).toEqual([20, true]);
  });

  test('shows Play again when the phone itself pauses it', async () => {
    await openLesson();
    await tap('Play');
    act(() => phone.player.pause());
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('keeps its player and captions in full screen, and turns the phone back after', async () => {
    await openLesson();
    const { player } = phone;
    await tap('Full screen');
    expect(lockAsync).toHaveBeenCalled();
    expect(screen.getAllByTestId('caption').at(-1)).toHaveTextContent('Step 1 of the lesson.');
    await tap('Close full screen');
    expect(unlockAsync).toHaveBeenCalled();
    expect(phone.player).toBe(player);
  });
});

describe('a download', () => {
  async function download() {
    await openLesson();
    await tap(DOWNLOAD);
    await screen.findByText(/On this phone/);
  }

  test('plays with its captions after a restart with no connection and no cache', async () => {
    await download();
    setOnline(false);
    await launchApp('/me');
    queryClient.clear();
    await AsyncStorage.removeItem(`user:${patient.id}:queries`);
    const streamed = phone.player;
    await launchApp('/learn');
    await tap('Downloaded videos (1)');
    await tap(/A short lesson/);
    await playerReady(streamed);
    expect(phone.files.get(phone.player.source.uri).length).toBe(item.video.size);
    await shows('caption', 'Step 1 of the lesson.');

    await watchHalfASecond();
    setOnline(true);
    await waitFor(async () => expect((await savedProgress()).watched).toEqual([[0, 0.5]]));
  });

  test('shows its progress, and cancelling leaves nothing', async () => {
    phone.halfway = never;
    await openLesson();
    await tap(DOWNLOAD);
    await screen.findByText(/^(49|50)% of 0.1 MB/);
    await tap('Cancel download');
    await screen.findByRole('button', { name: DOWNLOAD });
    expect(videoFiles()).toEqual([]);
  });

  test('that is cut off says so, keeps no part and can be tried again', async () => {
    phone.halfway = () => Promise.reject(new Error('Connection reset'));
    await openLesson();
    await tap(DOWNLOAD);
    await screen.findByText(/The download stopped/);
    expect(videoFiles()).toEqual([]);
    phone.halfway = null;
    await tap(DOWNLOAD);
    await screen.findByText(/On this phone/);
  });

  test('is refused when the phone is nearly full', async () => {
    phone.freeBytes = 2 ** 20;
    await openLesson();
    await tap(DOWNLOAD);
    expect(await screen.findByText(/not have enough free space/)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await download();
    await tap('Remove download');
    await tap('Remove');
    await screen.findByRole('button', { name: DOWNLOAD });
    expect(videoFiles()).toEqual([]);
  });

  test.each(['finished', 'under way'])('that is %s is wiped at sign-out', async (state) => {
    if (state === 'under way') phone.halfway = never;
    await openLesson();
    await tap(DOWNLOAD);
    await screen.findByText(/On this phone|(49|50)% of/);
    await act(() => signOut());
    await waitFor(() => expect(videoFiles()).toEqual([]));
  });
});

test("an upload is sent from the phone's disk, and a refusal gives the server's reason", async () => {
  await openAppAs(doctor, '/me');
  await screen.findByText(doctor.displayName);
  phone.files
    .set('file:///cache/clip.mp4', readFileSync(CLIP))
    .set('file:///cache/notes.mp4', readFileSync(__filename));
  const onProgress = jest.fn();
  const send = (name) => sendVideo({ uri: `file:///cache/${name}` }, { onProgress });
  expect(await send('clip.mp4')).toMatchObject({ state: 'processing', durationSeconds: 60 });
  expect(onProgress).toHaveBeenCalledWith(0.5);
  await expect(send('notes.mp4')).rejects.toMatchObject({
    message: expect.stringMatching(/not a video/),
    retryable: false,
  });
});
