import { Image } from 'expo-image';
import { useMemo } from 'react';
import { fileSource } from '../../services/files';
import { useUser } from '../../services/session';

// Draws the server's file `fileKey`, or a local `uri`.
export function StoredImage({ fileKey, uri, alt = '', ...props }) {
  const source = useMemo(() => (uri ? { uri } : fileSource(fileKey)), [fileKey, uri]);
  // What a doctor or moderator sees of patients is never written to the device.
  const cachePolicy = useUser().role === 'patient' ? 'memory-disk' : 'memory';
  return (
    <Image
      source={source}
      alt={alt}
      accessibilityLabel={alt}
      cachePolicy={cachePolicy}
      {...props}
    />
  );
}
