import { Buffer } from 'node:buffer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { clientFor } from '../../testing/client.js';
import { signOut } from '../services/accounts';
import { launchApp, openAppAs, people, phone, tap, type } from '../testing/app';

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
let patient;

beforeEach(async () => {
  patient = await people.patient();
  await openAppAs(patient, '/labs');
  await tap('Add report');
  await tap('Add Potassium');
  await type('Potassium result', '4.2');
});

async function saveReport() {
  await tap('Save report');
  await screen.findByText('Your report is saved.');
  const [{ id }] = (await patient.must.get('/labs')).items;
  return patient.must.get(`/labs/${id}`);
}

test('a photo from the camera is shrunk, uploaded, freed, and wiped at sign-out', async () => {
  await tap('Camera');
  await tap('Take the photo');
  await screen.findByText('photo.jpg');
  expect(phone.heldImages.size).toBe(0);

  const [photo] = (await saveReport()).attachments;
  expect(photo).toMatchObject({ name: 'photo.jpg', mimeType: 'image/jpeg' });
  expect(String(await patient.must.get(`/files/${photo.key}`))).toMatch(/1500x2000$/);
  await act(signOut);
  expect([...phone.files.keys()]).toEqual([]);
});

test('picked files keep their names, a broken photo is refused, and a PDF opens', async () => {
  phone.picked = [
    { name: 'IMG 0042.HEIC', bytes: '800x600' },
    { name: 'broken.jpg', bytes: 'not a picture' },
  ];
  await tap('Photos');
  await screen.findByText(/broken.jpg is not a photo/);
  expect(phone.heldImages.size).toBe(0);
  phone.picked = [{ name: '化验单 50%.pdf', bytes: PDF }];
  await tap('PDF');
  await screen.findByText('化验单 50%.pdf');
  const report = await saveReport();
  expect(report.attachments.map(({ name }) => name)).toEqual(['IMG 0042.jpg', '化验单 50%.pdf']);

  await launchApp(`/labs/${report.id}`);
  await tap('Open 化验单 50%.pdf');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  // The phone's browser has no token.
  const [address] = Linking.openURL.mock.lastCall;
  expect(await clientFor('').must.get(address)).toEqual(PDF);
});

test('with the camera refused, the sheet says what to do', async () => {
  phone.cameraAllowed = false;
  await tap('Camera');
  await screen.findByText(/may not use the camera/);
  expect(screen.queryByRole('button', { name: 'Take the photo' })).toBeNull();
});
