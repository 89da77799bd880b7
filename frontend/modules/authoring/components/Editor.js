import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { space, widths } from '../../../theme';
import { useEditor } from '../hooks/useEditor';
import { EditorActions } from './EditorActions';
import { EditorFields } from './EditorFields';
import { Preview } from './Preview';
import { SaveProblems, SaveStatus } from './SaveStatus';

export function Editor({ draft }) {
  const editor = useEditor(draft);
  const [previewing, setPreviewing] = useState(false);
  return (
    <>
      <Row wrap spread style={styles.bar}>
        <View>
          <SaveStatus editor={editor} />
        </View>
        <Button
          variant="text"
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
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
