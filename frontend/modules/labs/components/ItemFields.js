import { useState } from 'react';
import { get, useWatch } from 'react-hook-form';
import { labTest } from '../../../../domain/labCatalog.js';
import { formatRange, typedRange } from '../../../../domain/labRanges.js';
import { readLabItem } from '../../../../domain/labReport.js';
import { findUnit, unitsOf } from '../../../../domain/labUnits.js';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTextScale } from '../../../theme';
import { ItemDetails } from './ItemDetails';
import { OwnTestFields } from './OwnTestFields';

/** A test whose unit is known from last time shows only its number, until more is asked for. */
export function ItemFields({ form, path, initial, lastUnitOf, onRemove, onNext, children }) {
  const row = useWatch({ control: form.control, name: path }) ?? initial;
  const [opened, setOpened] = useState(Boolean(initial.sign));
  // Beside large text, a long unit would leave no room for the number.
  const largeText = useTextScale() >= 1.5;
  const errors = get(form.formState.errors, path);
  if (!opened && (errors?.refLow || errors?.refHigh)) setOpened(true);

  const test = labTest(row.code);
  const title = test?.name ?? (row.name.trim() || 'My own test');
  const choosesUnit = test && (opened || !initial.code || !lastUnitOf(test.code));
  const printed = typedRange({ ...readLabItem(row).item, code: null });

  function switchTo(match) {
    // A typed unit that the test does not take is cleared, so that the patient must choose one.
    const unit = row.unit
      ? findUnit(match, row.unit)
      : (lastUnitOf(match.code) ?? match.defaultUnit);
    const changes = { code: match.code, name: match.name, unit: unit ?? '' };
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(`${path}.${name}`, value, { shouldDirty: true });
    }
  }

  return (
    <Card role="group" aria-label={`${title} entry`}>
      <Stack gap="xs">
        <Row spread>
          <Text variant="heading">{title}</Text>
          <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
        </Row>
        <TextField
          big
          form={form}
          name={`${path}.value`}
          aria-label={`${title} result`}
          placeholder="Result"
          inputMode="decimal"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          {...(largeText ? { hint: row.unit } : { suffix: row.unit })}
          onSubmitEditing={onNext}
        />
      </Stack>
      {children}
      {!test && <OwnTestFields form={form} path={path} name={row.name} onUseTest={switchTo} />}
      {choosesUnit && (
        <ChoiceField
          form={form}
          name={`${path}.unit`}
          label="Unit on the report"
          options={unitsOf(test).map((unit) => ({ value: unit, label: unit }))}
        />
      )}
      {opened ? (
        <ItemDetails form={form} path={path} />
      ) : (
        <>
          {printed && <Text variant="muted">{formatRange(printed, row.unit)}</Text>}
          <Button
            variant="text"
            icon="tune"
            label={test && !choosesUnit ? 'Unit, range or sign' : 'Range or sign'}
            onPress={() => setOpened(true)}
          />
        </>
      )}
    </Card>
  );
}
