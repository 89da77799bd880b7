import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { publishItem } from '../../testing/content.js';
import { sendVideo } from '../services/videoTransport';
import { openAppAs, people, phone, tap, type } from '../testing/app';
import { CLIP } from '../testing/videos';

test('a doctor formats, previews and publishes an article', async () => {
  const doctor = await people.doctor();
  await openAppAs(doctor, '/publish');
  await tap('New article');
  await type('Title', 'Less salt');
  await type('Article', 'Cook with herbs.');
  const selection = { start: 10, end: 15 };
  fireEvent(screen.getByLabelText('Article'), 'selectionChange', { nativeEvent: { selection } });
  await tap('Bold', 'button', 0);
  await screen.findByText('Draft saved');

  await tap('Preview');
  expect(await screen.findByText('herbs')).toHaveStyle({ fontWeight: '700' });
  await tap('Edit');
  await tap('Publish');
  await screen.findByText('Who has learned it');
  const [{ id }] = (await doctor.must.get('/content?mine=true')).items;
  const seen = await (await people.patient()).must.get(`/content/${id}`);
  expect(seen).toMatchObject({ title: 'Less salt', body: 'Cook with **herbs**.' });
});

test('Share hands the title and the link to the phone’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const doctor = await people.doctor();
  const { id } = await publishItem(doctor);
  await openAppAs(doctor, `/learn/${id}`);
  await tap('Share');
  await tap('Send the link');
  await screen.findByRole('button', { name: 'Send the link', busy: false });
  const message = `Less salt\n${process.env.TEST_SERVER_URL}/app/learn/${id}`;
  expect(share).toHaveBeenCalledWith({ message });
});

test("an upload is sent from the phone's disk, and a refusal gives the server's reason", async () => {
  const doctor = await people.doctor();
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
