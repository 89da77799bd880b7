import { labTestNamed } from '../../../../domain/labCatalog.js';
import { LAB_LIMITS } from '../../../../domain/labReport.js';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { NOT_CHECKED } from '../wording';

export function OwnTestFields({ form, path, name, onUseTest }) {
  const match = labTestNamed(name);
  return (
    <>
      <TextField
        form={form}
        name={`${path}.name`}
        label="Name of the test"
        maxLength={LAB_LIMITS.name}
      />
      <TextField
        form={form}
        name={`${path}.unit`}
        label="Unit"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LAB_LIMITS.unit}
      />
      <Notice
        tone={match ? 'advisory' : 'info'}
        title={NOT_CHECKED}
        message={
          match && `Is this ${match.name}? Use the test from our list, and it will be checked.`
        }
      >
        {match && (
          <Button variant="outlined" label={`Use ${match.name}`} onPress={() => onUseTest(match)} />
        )}
      </Notice>
    </>
  );
}
