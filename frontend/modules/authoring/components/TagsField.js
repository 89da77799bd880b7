import { useState } from 'react';
import { useController } from 'react-hook-form';
import { LAB_TESTS } from '../../../../domain/labCatalog.js';
import { VITAL_TYPES, VITALS } from '../../../../domain/vitals.js';
import { Chip } from '../../../components/Chips';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { SearchBox } from '../../../components/SearchBox';
import { searchTests } from '../../labs/testSearch';

const TAGS = [...VITAL_TYPES.map((code) => ({ code, name: VITALS[code].label })), ...LAB_TESTS];
const USUAL = [...VITAL_TYPES, 'potassium', 'creatinine'];

export function TagsField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  const [typed, setTyped] = useState('');
  const chosen = field.value;
  const offered = typed.trim() ? searchTests(typed).map((test) => test.code) : USUAL;
  const toggle = (code) =>
    field.onChange(
      chosen.includes(code) ? chosen.filter((tag) => tag !== code) : [...chosen, code],
    );

  return (
    <Field
      label="Show beside these results"
      hint="Your patients find it under that curve, and under an alert on it."
      error={fieldState.error?.message}
    >
      <SearchBox label="Find a lab test" value={typed} onChange={setTyped} />
      <Row wrap>
        {TAGS.filter(({ code }) => chosen.includes(code) || offered.includes(code)).map(
          ({ code, name }) => (
            <Chip
              key={code}
              label={name}
              icon={chosen.includes(code) ? 'check' : 'add'}
              selected={chosen.includes(code)}
              onPress={() => toggle(code)}
            />
          ),
        )}
      </Row>
    </Field>
  );
}
