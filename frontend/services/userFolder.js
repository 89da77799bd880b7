import { Directory, Paths } from 'expo-file-system';
import { currentUser } from './session';

// Where the camera, the pickers and the resizer leave their copies of a user's files.
const COPY_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

const usersFolder = () => new Directory(Paths.document, 'users');

// A folder of the signed-in user's, wiped at sign-out. Store names, not its URI: iOS moves it on update.
export function userFolder(name) {
  const folder = new Directory(usersFolder(), currentUser().id, name);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function removeUserFolders({ except }) {
  for (const name of COPY_FOLDERS) {
    const copies = new Directory(Paths.cache, name);
    if (copies.exists) copies.delete();
  }
  const all = usersFolder();
  if (!all.exists) return;
  for (const folder of all.list()) if (folder.name !== except) folder.delete();
}
