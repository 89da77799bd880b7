import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { MINUTE_OF_CAPTIONS, publishVideo } from '../../testing/videos.js';
import { usePlayerSettings } from '../modules/videos/hooks/usePlayerSettings';
import { api } from '../services/api';
import { openAppAs, people, phone, setAppState, setOnline, tap } from '../testing/app';
import {
  CLIP,
  openLesson,
  playerReady,
  savedProgress,
  shows,
  watchHalfASecond,
} from '../testing/videos';

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 5 },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

let doctor, item, patient;

beforeAll(async () => {
  doctor = await people.doctor();
  item = await publishVideo(doctor, CLIP, { captions: MINUTE_OF_CAPTIONS });
});
beforeEach(async () => {
  usePlayerSettings.setState(usePlayerSettings.getInitialState());
  patient = await people.patient();
});

const leaveAt = (position, watched) =>
  patient.must.put(`/content/${item.id}/progress`, {
    position,
    watched,
    at: new Date().toISOString(),
  });

describe('the player', () => {
  test('streams with the token and waits to be started, also after a change of speed', async () => {
    await openLesson(patient, item);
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
    await openLesson(patient, item);
    await tap('Play');
    act(() => phone.player.stall());
    setAppState('background');
    act(() => phone.player.recover());
    expect(phone.player.playing).toBe(false);
  });

  test('moves by button, seek bar and transcript, and the caption follows', async () => {
    await openLesson(patient, item);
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
    await openLesson(patient, item);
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
      expect(await savedProgress(patient, item)).toMatchObject({ position: 30.5, watched }),
    );
  });

  test('starts a finished video over', async () => {
    await leaveAt(60, [[0, 60]]);
    await openLesson(patient, item);
    await shows('elapsed', '0:00');
    expect(phone.player.currentTime).toBe(0);
  });

  test('carries on at the same second and speed after a dropped connection', async () => {
    usePlayerSettings.setState({ speed: 0.75 });
    await leaveAt(20);
    await openLesson(patient, item);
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
    await openLesson(patient, item);
    await tap('Play');
    const first = phone.player;
    act(() => first.stall());
    await playerReady(first);
    expect([phone.player.currentTime, phone.player.playing]).toEqual([20, true]);
  });

  test('shows Play again when the phone itself pauses it', async () => {
    await openLesson(patient, item);
    await tap('Play');
    act(() => phone.player.pause());
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('keeps its player and captions in full screen, and turns the phone back after', async () => {
    await openLesson(patient, item);
    const { player } = phone;
    await tap('Full screen');
    expect(lockAsync).toHaveBeenCalled();
    expect(screen.getAllByTestId('caption').at(-1)).toHaveTextContent('Step 1 of the lesson.');
    await tap('Close full screen');
    expect(unlockAsync).toHaveBeenCalled();
    expect(phone.player).toBe(player);
  });
});

describe('opened from its card', () => {
  async function showCard() {
    const adviser = await people.doctor();
    const own = await publishVideo(adviser, CLIP);
    await people.bind(patient, adviser);
    await openAppAs(patient, '/learn');
    await screen.findByText('A short lesson');
    return { own, adviser };
  }

  // Holds back the item's reply, and gives the function that lets it through.
  function holdItem({ id }) {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const hold = api.interceptors.request.use(async (config) => {
      if (config.url === `/content/${id}`) await held;
      return config;
    });
    return () => {
      api.interceptors.request.eject(hold);
      release();
    };
  }

  test('a video loads before its item arrives, then takes the place reached elsewhere', async () => {
    const { own } = await showCard();
    await patient.must.put(`/content/${own.id}/progress`, { position: 20, at: new Date() });
    const [earlier, release] = [phone.player, holdItem(own)];
    await tap(/A short lesson/);
    await playerReady(earlier).finally(release);
    const { player } = phone;
    await shows('elapsed', '0:20');
    expect([phone.player === player, player.currentTime, player.playing]).toEqual([
      true,
      20,
      false,
    ]);
  });

  test('a video that has since been withdrawn says so, and a retry does not bring its player back', async () => {
    const { own, adviser } = await showCard();
    const release = holdItem(own);
    await tap(/A short lesson/);
    await adviser.must.post(`/content/${own.id}/unpublish`).finally(release);
    await screen.findByText(/could not find this/);
    expect(screen.queryByTestId('video-view')).not.toBeOnTheScreen();

    const releaseRetry = holdItem(own);
    await tap('Try again');
    await waitFor(() => expect(screen.queryByText(/could not find this/)).not.toBeOnTheScreen());
    const playersDuringRetry = screen.queryAllByTestId('video-view').length;
    releaseRetry();
    expect(playersDuringRetry).toBe(0);
    await screen.findByText(/could not find this/);
  });
});

test('the link in a question opens the video at that second', async () => {
  await leaveAt(10);
  const { id } = await patient.must.post('/consultations', {
    doctorId: doctor.id,
    question: 'Which arm?',
    contentId: item.id,
    contentPosition: 42,
  });
  const earlier = phone.player;
  await openAppAs(patient, `/consultations/${id}`);
  await tap(/Video, at 0:42/);
  await playerReady(earlier);
  await shows('elapsed', '0:42');
  expect([phone.player.currentTime, phone.player.playing]).toEqual([42, false]);
});
