import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { publicLink } from '../../../navigation/links';
import { setSaved } from '../../../services/content';
import { copiesQuery, syncCopiesQuery } from '../../../services/savedCopies';
import { useUser } from '../../../services/session';
import { sharing } from '../readerPlatform';

function CopyStatus({ item }) {
  const sync = useQuery(syncCopiesQuery());
  const kept = useQuery(copiesQuery()).data?.some(({ id }) => id === item.id);
  if (!item.saved) return null;
  if (!kept && sync.isError) {
    return (
      <Notice tone="advisory" message="Saved, but it could not be copied to this device.">
        <Button variant="outlined" label="Try again" onPress={() => sync.refetch()} />
      </Notice>
    );
  }
  const what = ['video', 'course'].includes(item.kind) ? 'The text is' : 'This is';
  return (
    <Text variant="muted" aria-live="polite">
      {kept ? `${what} ready to read offline.` : 'Copying to this device…'}
    </Text>
  );
}

function ShareDialog({ item, onClose }) {
  const [done, setDone] = useState(false);
  const link = publicLink(`/learn/${item.id}`);
  return (
    <Dialog title="Share" onClose={onClose}>
      <Text>Whoever opens this link signs in first, and then comes straight here.</Text>
      <Text variant="muted" selectable>
        {link}
      </Text>
      <ActionButton
        icon="link"
        label={(done && sharing.doneLabel) || sharing.label}
        action={() => sharing.share(item.title, link).then(() => setDone(true))}
      />
      <Button variant="outlined" label="Close" onPress={onClose} />
    </Dialog>
  );
}

export function ItemActions({ item }) {
  const isPatient = useUser().role === 'patient';
  const [sharingOpen, setSharingOpen] = useState(false);
  if (!item.publishedAt || item.hidden) return null;
  return (
    <Stack gap="sm">
      <Row wrap top>
        {isPatient && (
          <ActionButton
            variant="outlined"
            icon={item.saved ? 'bookmark' : 'bookmark-border'}
            label={item.saved ? 'Saved' : 'Save'}
            aria-label={item.saved ? 'Saved. Remove from saved' : 'Save'}
            action={() => setSaved(item.id, !item.saved)}
          />
        )}
        <Button
          variant="outlined"
          icon="share"
          label="Share"
          onPress={() => setSharingOpen(true)}
        />
      </Row>
      {isPatient && <CopyStatus item={item} />}
      {sharingOpen && <ShareDialog item={item} onClose={() => setSharingOpen(false)} />}
    </Stack>
  );
}
