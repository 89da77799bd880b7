import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { openAppAs, phone, tap } from './app';

export const CLIP = join(__dirname, '../../backend/test/fixtures/videos/minute.mp4');

export const playerReady = (other) =>
  waitFor(() => expect(phone.player !== other && phone.player?.status).toBe('readyToPlay'));

export const shows = (testId, words) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(words));

export const savedProgress = async (patient, { id }) =>
  (await patient.must.get(`/content/${id}`)).progress;

export async function openLesson(patient, { id }) {
  await openAppAs(patient, `/learn/${id}`);
  await playerReady();
}

export async function watchHalfASecond() {
  await tap('Play');
  phone.player.advance(0.5);
  await tap('Pause');
}
