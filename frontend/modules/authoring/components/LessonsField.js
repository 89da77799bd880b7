import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { LESSON_KINDS } from '../../../../domain/contentKinds.js';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { itemQuery } from '../../../services/content';
import { OwnContentPicker } from './OwnContentPicker';

function Lesson({ id, place, last, onMove, onRemove }) {
  const { data, isError } = useQuery(itemQuery(id));
  const title = data?.title ?? (isError ? 'A lesson that cannot be shown' : '…');
  return (
    <Card inset>
      <Row wrap spread>
        <Text variant="strong">{`${place + 1}. ${title}`}</Text>
        <Row gap="xs">
          <IconButton
            icon="arrow-upward"
            label={`Move ${title} up`}
            disabled={place === 0}
            onPress={() => onMove(place - 1)}
          />
          <IconButton
            icon="arrow-downward"
            label={`Move ${title} down`}
            disabled={last}
            onPress={() => onMove(place + 1)}
          />
          <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
        </Row>
      </Row>
    </Card>
  );
}

export function LessonsField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'lessonIds' });
  const [picking, setPicking] = useState(false);
  const ids = field.value;
  const without = (id) => ids.filter((other) => other !== id);
  const move = (id, to) =>
    field.onChange([...without(id).slice(0, to), id, ...without(id).slice(to)]);

  return (
    <Field
      label="Lessons"
      hint="In the order that patients take them."
      error={fieldState.error?.message}
    >
      {ids.map((id, place) => (
        <Lesson
          key={id}
          id={id}
          place={place}
          last={place === ids.length - 1}
          onMove={(to) => move(id, to)}
          onRemove={() => field.onChange(without(id))}
        />
      ))}
      <Button variant="outlined" icon="add" label="Add a lesson" onPress={() => setPicking(true)} />
      {picking && (
        <OwnContentPicker
          title="Add a lesson"
          accepts={(item) => LESSON_KINDS.includes(item.kind) && !ids.includes(item.id)}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            field.onChange([...ids, id]);
          }}
        />
      )}
    </Field>
  );
}
