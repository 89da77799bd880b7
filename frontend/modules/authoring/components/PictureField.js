import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { StoredImage } from '../../../components/files/StoredImage';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { radius } from '../../../theme';
import { usePhotoUpload } from '../hooks/usePhotoUpload';

// Holds one uploaded picture's key. `noun` names it on the buttons.
export function PictureField({ form, name, label, hint, noun }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const upload = usePhotoUpload(field.onChange);
  return (
    <Field label={label} hint={hint} error={(upload.error ?? fieldState.error)?.message}>
      {Boolean(field.value) && (
        <StoredImage fileKey={field.value} alt={`The ${noun}`} style={styles.picture} />
      )}
      <Row wrap>
        <Button
          variant="outlined"
          icon="image"
          label={`${field.value ? 'Change' : 'Choose a'} ${noun}`}
          busy={upload.busy}
          onPress={() => upload.run()}
        />
        {Boolean(field.value) && (
          <Button variant="text" label={`Remove ${noun}`} onPress={() => field.onChange(null)} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 360, aspectRatio: 2, borderRadius: radius.field },
});
