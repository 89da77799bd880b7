import { pictureMarkdown } from '../../../../domain/article.js';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { insertBlock, insertLink, tableMarkdown } from '../formatting';
import { PictureField } from './PictureField';

function InsertDialog({ title, form, onClose, children }) {
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <SubmitButton form={form} label="Insert" quiet />
      <Button variant="outlined" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

const withScheme = (address) => (/^[a-z]+:/i.test(address) ? address : `https://${address}`);

export function LinkDialog({ selected, onInsert, onClose }) {
  const form = useSaveForm({
    defaultValues: { words: selected, address: '' },
    validate: ({ words, address }) => ({
      ...(!words.trim() && { words: 'Enter the words to show.' }),
      ...(!/^https?:\/\/\S+\.\S+$/i.test(withScheme(address.trim())) && {
        address: 'Enter a web address, such as https://example.org.',
      }),
    }),
    save: ({ words, address }) =>
      onInsert(insertLink({ words, address: withScheme(address.trim()) })),
  });
  return (
    <InsertDialog title="Add a link" form={form} onClose={onClose}>
      <TextField form={form} name="words" label="Words to show" />
      <TextField
        form={form}
        name="address"
        label="Web address"
        inputMode="url"
        autoCapitalize="none"
      />
    </InsertDialog>
  );
}

export function PictureDialog({ onInsert, onClose }) {
  const form = useSaveForm({
    defaultValues: { key: null, description: '' },
    validate: ({ key, description }) => ({
      ...(!key && { key: 'Choose a picture.' }),
      ...(!description.trim() && { description: 'Describe the picture.' }),
    }),
    save: ({ key, description }) => onInsert(insertBlock(pictureMarkdown(key, description.trim()))),
  });
  return (
    <InsertDialog title="Add a picture" form={form} onClose={onClose}>
      <PictureField form={form} name="key" noun="picture" />
      <TextField
        form={form}
        name="description"
        label="Description"
        hint="It is shown under the picture and read aloud."
      />
    </InsertDialog>
  );
}

export function TableDialog({ onInsert, onClose }) {
  const form = useSaveForm({
    defaultValues: { rows: '' },
    validate: ({ rows }) => (rows.trim() ? {} : { rows: 'Enter at least the row of headings.' }),
    save: ({ rows }) => onInsert(insertBlock(tableMarkdown(rows))),
  });
  return (
    <InsertDialog title="Add a table" form={form} onClose={onClose}>
      <TextField
        form={form}
        name="rows"
        label="Rows"
        hint="One row to a line, headings first, with ; between cells. You can paste from a spreadsheet."
        placeholder={'Food; Potassium\nApple; Low'}
        multiline
      />
    </InsertDialog>
  );
}
