import { useState } from 'react';
import { LAB_TESTS, labTest } from '../../../../domain/labCatalog.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chips';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/Layout';
import { SearchBox } from '../../../components/SearchBox';
import { Text } from '../../../components/Text';
import { searchTests } from '../testSearch';

const COMMON = ['creatinine', 'potassium', 'hemoglobin', 'urea', 'phosphate'].map(labTest);

/** `onPick` gets a catalog test, or `{ name }` for free text. */
export function TestPicker({ addedCodes, error, onPick }) {
  const [search, setSearch] = useState('');
  const [showAll, setShowAll] = useState(false);
  const name = search.trim();
  const common = COMMON.filter(({ code }) => !addedCodes.includes(code));
  const unsearched = showAll ? LAB_TESTS : common;
  const tests = name ? searchTests(name) : unsearched;

  function pick(test) {
    setSearch('');
    setShowAll(false);
    onPick(test);
  }

  return (
    <Card title="Add a test" icon="add-circle-outline">
      <Field error={error}>
        <SearchBox label="Search tests" value={search} onChange={setSearch} />
      </Field>
      <Row wrap>
        {tests.map((test) => (
          <Chip
            key={test.code}
            role="button"
            icon="add"
            label={test.name}
            aria-label={`Add ${test.name}`}
            onPress={() => pick(test)}
          />
        ))}
      </Row>
      {Boolean(name) && tests.length === 0 && <Text>No test in our list has this name.</Text>}
      {name ? (
        <Button
          variant="text"
          icon="edit"
          label={`Add “${name}” as my own test`}
          onPress={() => pick({ name })}
        />
      ) : (
        <Button
          variant="text"
          label={showAll ? 'Show fewer tests' : `Show all ${LAB_TESTS.length} tests`}
          onPress={() => setShowAll(!showAll)}
        />
      )}
    </Card>
  );
}
