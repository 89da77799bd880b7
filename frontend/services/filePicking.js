import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_FILE_BYTES, MAX_IMAGE_SIDE } from '../../domain/files.js';
import { fileSize } from './fileSize';

export async function pickPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? 'photo',
    mimeType: 'image/*',
  }));
}

export async function pickPdfs() {
  const { assets } = await getDocumentAsync({
    type: 'application/pdf',
    multiple: true,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name, mimeType: 'application/pdf' }));
}

// Saving afresh also drops the place where the photo was taken.
async function shrink({ uri, name }) {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes 50 MB or more, which a phone frees late unless it is told to.
  const held = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > MAX_IMAGE_SIDE) {
      const longSide = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longSide]: MAX_IMAGE_SIDE }).renderAsync();
      held.push(image);
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri: saved.uri, name: `${name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
  } finally {
    held.forEach((each) => each.release());
  }
}

export const isImage = (file) => file.mimeType.startsWith('image/');

// Makes a picked file ready to upload, or throws a sentence for the user.
export async function prepareFile(picked) {
  const file = isImage(picked)
    ? await shrink(picked).catch(() => {
        throw new Error(`${picked.name} is not a photo that can be opened. Use a JPEG or PNG.`);
      })
    : picked;
  if ((await fileSize(file.uri)) > MAX_FILE_BYTES) {
    throw new Error(
      `${file.name} is larger than ${MAX_FILE_BYTES / 2 ** 20} MB. Choose a smaller file.`,
    );
  }
  return file;
}
