import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { ActionButton } from '../ActionButton';
import { FullScreen } from '../FullScreen';
import { Stack } from '../Layout';
import { Notice } from '../Notice';

export function CameraSheet({ onPhoto, onClose }) {
  const [permission] = useCameraPermissions({ request: true });
  const [state, setState] = useState('starting');
  const camera = useRef(null);

  async function takePhoto() {
    const { uri } = await camera.current.takePictureAsync();
    onPhoto({ uri, name: 'photo', mimeType: 'image/jpeg' });
  }

  return (
    <FullScreen label="Camera" onClose={onClose}>
      {permission?.granted && (
        <CameraView
          ref={camera}
          facing="back"
          style={styles.view}
          onCameraReady={() => setState('ready')}
          onMountError={() => setState('broken')}
        />
      )}
      <Stack style={styles.controls}>
        {permission?.granted === false && (
          <Notice
            tone="advisory"
            message="The app may not use the camera. Allow it in your settings, or choose a photo instead."
          />
        )}
        {state === 'broken' && (
          <Notice tone="error" message="The camera did not start. Choose a photo instead." />
        )}
        {state === 'ready' && (
          <ActionButton
            variant="outlined"
            icon="photo-camera"
            label="Take the photo"
            action={takePhoto}
          />
        )}
      </Stack>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 }, controls: { padding: space.lg } });
