import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { Text } from '../../../components/Text';
import { itemQuery } from '../../../services/content';
import { OwnContentPicker } from './OwnContentPicker';

export function ContentChoice({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'contentId' });
  const [picking, setPicking] = useState(false);
  const { data: item } = useQuery({ ...itemQuery(field.value), enabled: Boolean(field.value) });
  return (
    <Field label="What to recommend" error={fieldState.error?.message}>
      {item && <Text variant="heading">{item.title}</Text>}
      <Button
        variant="outlined"
        icon="menu-book"
        label={field.value ? 'Choose another' : 'Choose from your work'}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <OwnContentPicker
          title="What to recommend"
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            field.onChange(id);
          }}
        />
      )}
    </Field>
  );
}
