import { phone } from '../phone';
import { cacheFile } from './fileSystem';

// Both pickers copy `phone.picked`, a list of { name, bytes }, to the cache under made-up names.
function pick(folder, nameField) {
  if (!phone.picked) return { canceled: true, assets: null };
  const assets = phone.picked.map(({ name, bytes }) => ({
    uri: cacheFile(folder, name.split('.').at(-1), bytes),
    [nameField]: name,
  }));
  return { canceled: false, assets };
}

export const launchImageLibraryAsync = async () => pick('ImagePicker', 'fileName');
export const getDocumentAsync = async () => pick('DocumentPicker', 'name');
