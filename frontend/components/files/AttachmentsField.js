import { useState } from 'react';
import { useController } from 'react-hook-form';
import { MAX_ATTACHMENTS } from '../../../domain/files.js';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../services/connection';
import { pickPdfs, pickPhotos, prepareFile } from '../../services/filePicking';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Attachments } from './Attachments';
import { CameraSheet } from './CameraSheet';

// Holds a list of files; the form's `save` turns them into keys with uploadAll.
export function AttachmentsField({ form, name, label, hint, max = MAX_ATTACHMENTS, photosOnly }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const files = field.value;
  const room = max - files.length;
  const [cameraOpen, setCameraOpen] = useState(false);
  const online = useOnline();

  // The good files are added even when others in the same pick are refused.
  const add = useAction(async (picked) => {
    const problems =
      picked.length > room ? [`You can add at most ${max}. The rest were left out.`] : [];
    for (const file of picked.slice(0, room)) {
      await prepareFile(file).then(
        (ready) => field.onChange([...form.getValues(name), ready]),
        (error) => problems.push(error.message),
      );
    }
    if (problems.length > 0) throw new Error(problems.join(' '));
  });
  const pick = useAction(async (picker) => add.run(await picker(room)));
  const source = (props) => (
    <Button variant="outlined" disabled={add.busy} style={{ flexGrow: 1 }} {...props} />
  );

  return (
    <Field label={label} hint={hint} error={(pick.error ?? add.error ?? fieldState.error)?.message}>
      <Attachments
        files={files}
        onRemove={(removed) => field.onChange(files.filter((file) => file !== removed))}
      />
      {room > 0 && (
        <Row wrap>
          {source({ icon: 'photo-camera', label: 'Camera', onPress: () => setCameraOpen(true) })}
          {source({ icon: 'photo-library', label: 'Photos', onPress: () => pick.run(pickPhotos) })}
          {!photosOnly &&
            source({ icon: 'picture-as-pdf', label: 'PDF', onPress: () => pick.run(pickPdfs) })}
        </Row>
      )}
      {room === 0 && max > 1 && <Text variant="muted">You can add at most {max}.</Text>}
      {!online && <Text variant="muted">Uploading needs a connection.</Text>}
      {cameraOpen && (
        <CameraSheet
          onClose={() => setCameraOpen(false)}
          onPhoto={(photo) => {
            setCameraOpen(false);
            add.run([photo]);
          }}
        />
      )}
    </Field>
  );
}
