import { useState } from 'react';
import { CONTENT_KINDS, TOPICS } from '../../../../domain/contentKinds.js';
import { Button } from '../../../components/Button';
import { Chip, Chips } from '../../../components/Chips';
import { Dialog } from '../../../components/Dialog';
import { Row, Stack } from '../../../components/Layout';
import { SearchBox } from '../../../components/SearchBox';
import { KIND_ICONS, TOPIC_ICONS } from '../labels';

function ChoiceChip({ label, names, icons, value, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const options = Object.keys(names).map((key) => ({
    value: key,
    label: names[key],
    icon: icons[key],
  }));
  function pick(next) {
    close();
    onChange(next);
  }
  return (
    <>
      <Chip
        role="button"
        icon="expand-more"
        label={value ? `${label}: ${names[value]}` : label}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={label} onClose={close}>
          <Chips
            label={label}
            options={[{ label: 'All' }, ...options]}
            value={value}
            onChange={pick}
          />
          <Button variant="outlined" label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

export function LearnFilters({ adviser, filters, choose, searchBox }) {
  const toggle = (name) => ({
    selected: Boolean(filters[name]),
    onPress: () => choose({ [name]: !filters[name] }),
  });
  const choice = (name) => ({
    value: filters[name],
    onChange: (value) => choose({ [name]: value }),
  });
  return (
    <Stack>
      <SearchBox label="Search Learn" {...searchBox} />
      <Row wrap>
        {adviser && <Chip label="My supervising doctor" {...toggle('adviser')} />}
        <Chip label="Saved" icon="bookmark-border" {...toggle('saved')} />
        <ChoiceChip label="Kind" names={CONTENT_KINDS} icons={KIND_ICONS} {...choice('kind')} />
        <ChoiceChip label="Topic" names={TOPICS} icons={TOPIC_ICONS} {...choice('topic')} />
      </Row>
    </Stack>
  );
}
