import { Buffer } from 'node:buffer';
import { useEffect, useImperativeHandle } from 'react';
import { phone } from '../phone';
import { cacheFile } from './fileSystem';

export const useCameraPermissions = () => [{ granted: phone.cameraAllowed }];

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: cacheFile('Camera', 'jpg', Buffer.from('3024x4032')) }),
  }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}
