import { Buffer } from 'node:buffer';
import { phone } from '../phone';
import { cacheFile } from './fileSystem';

export { SaveFormat } from 'expo-image-manipulator/src/ImageManipulator.types';

const JPEG_START = Buffer.from('ffd8ffe0', 'hex');

// As natively, an object keeps its pixels in memory until it is released, and then cannot be used.
function shared(object) {
  phone.heldImages.add(object);
  return Object.assign(object, { release: () => phone.heldImages.delete(object) });
}

function checkHeld(object) {
  if (!phone.heldImages.has(object)) throw new Error('The shared object was released');
}

// A stand-in picture is a file that holds its size, such as "3024x4032".
function manipulate(uri) {
  let [width, height] = String(phone.files.get(uri)).split('x').map(Number);
  const context = shared({
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width, height].map((side) => Math.round(side * scale));
      return context;
    },
    async renderAsync() {
      checkHeld(context);
      if (!height) throw new Error('Could not load the image');
      const bytes = Buffer.concat([JPEG_START, Buffer.from(`${width}x${height}`)]);
      const image = shared({
        width,
        height,
        async saveAsync() {
          checkHeld(image);
          return { uri: cacheFile('ImageManipulator', 'jpg', bytes) };
        },
      });
      return image;
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
