import { getDocumentAsync } from 'expo-document-picker';
import { useController } from 'react-hook-form';
import { ActionButton } from '../../../components/ActionButton';
import { Badge } from '../../../components/Badge';
import { Field } from '../../../components/form/Field';
import { removeCaptions, uploadCaptions } from '../../../services/authoring';
import { VideoUploadField } from '../../videos/components/VideoUploadField';

export function VideoFields({ editor: { form, id, item, saveNow, setItem } }) {
  const { field, fieldState } = useController({ control: form.control, name: 'videoKey' });
  const savedVideo = Boolean(field.value) && item?.videoKey === field.value;
  const count = savedVideo ? item.cues.length : 0;

  async function addCaptions() {
    // Phones know no media type for SRT, so any file may be picked; the server judges it.
    const { assets } = await getDocumentAsync({ base64: false });
    if (assets) setItem(await uploadCaptions(id, assets[0]));
  }

  return (
    <>
      <VideoUploadField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {Boolean(field.value) && (
        <Field label="Captions" hint="An SRT or WebVTT file. It also becomes the transcript.">
          {count > 0 && (
            <Badge tone="good" label={`${count} ${count === 1 ? 'caption' : 'captions'}`} />
          )}
          {savedVideo ? (
            <ActionButton
              variant="outlined"
              icon="closed-caption"
              label={count ? 'Replace captions' : 'Add captions'}
              action={addCaptions}
            />
          ) : (
            <ActionButton
              variant="outlined"
              label="Save the video, then add captions"
              action={saveNow}
            />
          )}
          {count > 0 && (
            <ActionButton
              variant="text"
              label="Remove captions"
              action={async () => setItem(await removeCaptions(id))}
            />
          )}
        </Field>
      )}
    </>
  );
}
