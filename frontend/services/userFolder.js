import { Directory, Paths } from 'expo-file-system';
import { currentUser } from './session';

const usersFolder = () => new Directory(Paths.document, 'users');

// A folder of the signed-in user's, wiped at sign-out. Store names, not its URI: iOS moves it on update.
export function userFolder(name) {
  const folder = new Directory(usersFolder(), currentUser().id, name);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export function removeUserFolders({ except }) {
  const all = usersFolder();
  if (!all.exists) return;
  for (const folder of all.list()) if (folder.name !== except) folder.delete();
}
