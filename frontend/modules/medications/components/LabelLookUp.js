import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MEDICATION_LIMITS } from '../../../../domain/medications.js';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { drugLabelQuery } from '../../../services/medications';

function Label({ name, warnings, label, sections }) {
  return (
    <Stack gap="sm">
      <Text variant="strong">{name}</Text>
      {warnings.map((warning) => (
        <Row key={warning} top>
          <Text aria-hidden style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text>{warning}</Text>
        </Row>
      ))}
      <Text variant="muted">{`From the ${label} label on DailyMed: ${sections.toLowerCase()}.`}</Text>
    </Stack>
  );
}

function Warnings({ name }) {
  const query = useQuery(drugLabelQuery(name.slice(0, MEDICATION_LIMITS.name)));
  return (
    <QueryState query={query}>
      {({ labels, notice }) => (
        <>
          {labels.map((label) => (
            <Label key={label.name} {...label} />
          ))}
          <Notice tone={labels.length > 0 ? 'info' : 'advisory'} message={notice} />
        </>
      )}
    </QueryState>
  );
}

export function LabelLookUp({ name }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="info-outline"
        label="See label warnings"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title="Label warnings" onClose={close}>
          {name ? <Warnings name={name} /> : <Text>Type the English generic name first.</Text>}
          <Button label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
