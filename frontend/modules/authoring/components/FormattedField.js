import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/form/Field';
import { InputBox } from '../../../components/form/InputBox';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { space, useTextScale } from '../../../theme';
import { markLines, wrapWith } from '../formatting';
import { LinkDialog, PictureDialog, TableDialog } from './InsertDialogs';

const TOOLS = [
  { label: 'Bold', icon: 'format-bold', basic: true, change: wrapWith('**', 'bold words') },
  { label: 'Italic', icon: 'format-italic', change: wrapWith('_', 'italic words') },
  { label: 'Heading', icon: 'title', change: markLines(() => '## ', 'Heading') },
  {
    label: 'Bullets',
    icon: 'format-list-bulleted',
    basic: true,
    change: markLines(() => '- ', 'First point'),
  },
  {
    label: 'Steps',
    icon: 'format-list-numbered',
    basic: true,
    change: markLines((at) => `${at + 1}. `, 'First step'),
  },
  { label: 'Quote', icon: 'format-quote', change: markLines(() => '> ', 'Quoted words') },
  { label: 'Link', icon: 'link', basic: true, Dialog: LinkDialog },
  { label: 'Picture', icon: 'image', Dialog: PictureDialog },
  { label: 'Table', icon: 'table-chart', Dialog: TableDialog },
];

// A text box with buttons that write the Markdown. `basic` shows only those for a short passage.
export function FormattedField({ form, name, label, hint, basic }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const input = useRef(null);
  const selection = useRef({ start: field.value.length, end: field.value.length });
  // Set only after a button: a selection that is always controlled makes Android's cursor jump.
  const [placed, setPlaced] = useState();
  const [asking, setAsking] = useState(null);
  // With large text, the words would push the box off a small screen.
  const withWords = useTextScale() < 1.5;

  function apply(change) {
    const { text, start, end } = change({ text: field.value, ...selection.current });
    field.onChange(text);
    selection.current = { start, end };
    setPlaced({ start, end });
    setAsking(null);
    input.current.focus();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap gap="xs" role="toolbar" aria-label={`Format ${label}`}>
        {TOOLS.filter((tool) => tool.basic || !basic).map((tool) => (
          <Touchable
            key={tool.label}
            aria-label={tool.label}
            style={styles.tool}
            onPress={() => (tool.change ? apply(tool.change) : setAsking(tool))}
          >
            <Icon name={tool.icon} size={withWords ? 24 : 40} />
            {withWords && <Text variant="muted">{tool.label}</Text>}
          </Touchable>
        ))}
      </Row>
      <InputBox
        ref={input}
        aria-label={label}
        multiline
        value={field.value}
        invalid={fieldState.invalid}
        selection={placed}
        onChangeText={(text) => {
          setPlaced(undefined);
          field.onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setPlaced(undefined);
        }}
        style={!basic && styles.tall}
      />
      {asking && (
        <asking.Dialog
          selected={field.value.slice(selection.current.start, selection.current.end)}
          onInsert={apply}
          onClose={() => setAsking(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: 'center', justifyContent: 'center', minWidth: 56, padding: space.xs },
  tall: { height: 340 },
});
