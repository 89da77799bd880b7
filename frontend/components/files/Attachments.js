import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { isImage } from '../../services/filePicking';
import { openFile } from '../../services/openFile';
import { colors, radius, space } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';
import { StoredImage } from './StoredImage';

const THUMBNAIL = 64;

// Files of { key or uri, name, mimeType }. A photo opens full screen, a PDF in the device's viewer.
export function Attachments({ files, onRemove }) {
  const [viewed, setViewed] = useState(null);
  const pdf = useAction(openFile);
  if (files.length === 0) return null;

  return (
    <Stack gap="sm">
      {files.map((file) => (
        <Row key={file.key ?? file.uri} style={styles.row}>
          <Touchable
            aria-label={`Open ${file.name}`}
            onPress={() => (isImage(file) ? setViewed(file) : file.key && pdf.run(file.key))}
            style={styles.file}
          >
            {isImage(file) ? (
              <StoredImage fileKey={file.key} uri={file.uri} style={styles.thumbnail} />
            ) : (
              <Icon name="picture-as-pdf" size={THUMBNAIL} />
            )}
            <Text>{file.name}</Text>
          </Touchable>
          {onRemove && (
            <IconButton icon="close" label={`Remove ${file.name}`} onPress={() => onRemove(file)} />
          )}
        </Row>
      ))}
      {pdf.error && <Notice tone="error" message={pdf.error.message} />}
      {viewed && (
        <ImageViewer
          fileKey={viewed.key}
          uri={viewed.uri}
          alt={viewed.name}
          onClose={() => setViewed(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.xs, borderRadius: radius.field, backgroundColor: colors.inset },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.field - space.xs },
});
