import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { space, useTextScale, widths } from '../../../theme';
import { useEditor } from '../hooks/useEditor';
import { EditorActions } from './EditorActions';
import { EditorFields } from './EditorFields';
import { Preview } from './Preview';
import { SaveProblems, SaveStatus } from './SaveStatus';

const TextButton = (props) => <Button variant="text" {...props} />;

export function Editor({ draft }) {
  const editor = useEditor(draft);
  const [previewing, setPreviewing] = useState(false);
  // The bar never scrolls away, so with large text it must not take a second row.
  const Toggle = useTextScale() < 1.5 ? TextButton : IconButton;
  return (
    <>
      <Row spread style={styles.bar}>
        <View style={styles.status}>
          <SaveStatus editor={editor} />
        </View>
        <Toggle
          icon={previewing ? 'edit' : 'visibility'}
          label={previewing ? 'Edit' : 'Preview'}
          onPress={() => setPreviewing(!previewing)}
        />
      </Row>
      {previewing && <Preview editor={editor} />}
      {/* Hidden, not removed, so that an upload goes on. */}
      <View style={previewing ? styles.hidden : styles.shown}>
        <Screen>
          <SaveProblems editor={editor} />
          <EditorFields editor={editor} />
          <EditorActions editor={editor} />
        </Screen>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: widths.column, alignSelf: 'center', paddingHorizontal: space.lg },
  status: { flexShrink: 1 },
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
