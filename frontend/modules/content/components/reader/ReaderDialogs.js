import { Button } from '../../../../components/Button';
import { Chips } from '../../../../components/Chips';
import { Dialog } from '../../../../components/Dialog';
import { ListRow } from '../../../../components/ListRow';
import { TEXT_SIZES, useReaderSettings } from '../../hooks/useReaderSettings';
import { TOP } from '../../readingPlace';
import { Prose } from './Prose';

const SIZE_OPTIONS = TEXT_SIZES.map((value) => ({ value, label: `${value * 100}%` }));

export function TextSizeDialog({ onBeforeChange, onClose }) {
  const size = useReaderSettings((settings) => settings.size);
  function choose(value) {
    onBeforeChange();
    useReaderSettings.setState({ size: value });
  }
  return (
    <Dialog title="Text size" onClose={onClose}>
      <Chips label="Text size" options={SIZE_OPTIONS} value={size} onChange={choose} />
      <Prose spans={[{ text: 'Can you read this with ease?' }]} />
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}

export function ContentsDialog({ contents, onChoose, onClose }) {
  return (
    <Dialog title="Contents" onClose={onClose}>
      <ListRow title="Top of the page" onPress={() => onChoose(TOP)} />
      {contents.map(({ index, level, title }) => (
        <ListRow
          key={index}
          title={level === 2 ? title : `– ${title}`}
          onPress={() => onChoose(index)}
        />
      ))}
      <Button variant="outlined" label="Close" onPress={onClose} />
    </Dialog>
  );
}
