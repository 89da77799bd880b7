import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { publishItem } from '../../testing/content.js';
import { MINUTE_OF_CAPTIONS, publishVideo } from '../../testing/videos.js';
import { signOut } from '../services/accounts';
import { queryClient } from '../services/queries';
import { launchApp, people, phone, setOnline, tap } from '../testing/app';
import {
  CLIP,
  openLesson,
  playerReady,
  savedProgress,
  shows,
  watchHalfASecond,
} from '../testing/videos';

const DOWNLOAD = 'Download (0.1 MB)';
let doctor, item, patient;

beforeAll(async () => {
  doctor = await people.doctor();
  item = await publishVideo(doctor, CLIP, { captions: MINUTE_OF_CAPTIONS });
});
beforeEach(async () => {
  patient = await people.patient();
});

const videoFiles = () => [...phone.files.keys()].filter((uri) => uri.includes('/videos/'));
const never = () => new Promise(() => {});

async function restartOffline() {
  setOnline(false);
  await launchApp('/me');
  queryClient.clear();
  await AsyncStorage.removeItem(`user:${patient.id}:queries`);
  await launchApp('/learn');
}

describe('a download', () => {
  async function download() {
    await openLesson(patient, item);
    await tap(DOWNLOAD);
    await screen.findByText(/On this phone/);
  }

  test('plays with its captions after a restart with no connection and no cache', async () => {
    await download();
    const streamed = phone.player;
    await restartOffline();
    await tap('Downloaded videos (1)');
    await tap(/A short lesson/);
    await playerReady(streamed);
    expect(phone.files.get(phone.player.source.uri).length).toBe(item.video.size);
    await shows('caption', 'Step 1 of the lesson.');

    await watchHalfASecond();
    setOnline(true);
    await waitFor(async () =>
      expect((await savedProgress(patient, item)).watched).toEqual([[0, 0.5]]),
    );
  });

  test('is in the Saved list with no connection, and plays from there', async () => {
    await download();
    const streamed = phone.player;
    await restartOffline();
    await tap('Show saved');
    await tap(/A short lesson/);
    await playerReady(streamed);
    expect(phone.files.has(phone.player.source.uri)).toBe(true);
    await tap('Play');
    expect(phone.player.playing).toBe(true);
  });

  test('plays as a lesson of a saved course, which is worked through offline', async () => {
    const article = await publishItem(doctor, { title: 'First read this' });
    const lessonIds = [article.id, item.id];
    const course = await publishItem(doctor, { kind: 'course', title: 'Two steps', lessonIds });
    await download();
    const streamed = phone.player;
    await launchApp(`/learn/${course.id}`);
    await tap('Save');
    await screen.findByText('The text is ready to read offline.');

    await restartOffline();
    await tap('Show saved');
    await tap(/Two steps/);
    await tap('Start the course');
    await screen.findByText('Three.');
    await tap('I understand');
    await tap('Next lesson');
    await playerReady(streamed);
    await shows('caption', 'Step 1 of the lesson.');
    await tap('Back to the course');
    await screen.findByText('1 of 2 lessons done');

    setOnline(true);
    const progress = async () => (await patient.must.get(`/content/${course.id}`)).progress;
    await waitFor(async () => expect((await progress()).fraction).toBe(0.5));
  });

  test('shows its progress, and cancelling leaves nothing', async () => {
    phone.halfway = never;
    await openLesson(patient, item);
    await tap(DOWNLOAD);
    await screen.findByText(/^(49|50)% of 0.1 MB/);
    await tap('Cancel download');
    await screen.findByRole('button', { name: DOWNLOAD });
    expect(videoFiles()).toEqual([]);
  });

  test('that is cut off says so, keeps no part and can be tried again', async () => {
    phone.halfway = () => Promise.reject(new Error('Connection reset'));
    await openLesson(patient, item);
    await tap(DOWNLOAD);
    await screen.findByText(/The download stopped/);
    expect(videoFiles()).toEqual([]);
    phone.halfway = null;
    await tap(DOWNLOAD);
    await screen.findByText(/On this phone/);
  });

  test('is refused when the phone is nearly full', async () => {
    phone.freeBytes = 2 ** 20;
    await openLesson(patient, item);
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
    await openLesson(patient, item);
    await tap(DOWNLOAD);
    await screen.findByText(/On this phone|(49|50)% of/);
    await act(() => signOut());
    await waitFor(() => expect(videoFiles()).toEqual([]));
  });
});
