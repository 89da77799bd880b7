import { ChoiceField } from '../../../components/form/ChoiceField';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Grid } from '../../../components/Layout';

// A phone's number pad has no < or >.
const SIGNS = [
  { value: null, label: 'No sign' },
  { value: '<', label: '< less than' },
  { value: '>', label: '> more than' },
];

export function ItemDetails({ form, path }) {
  return (
    <>
      <ChoiceField
        form={form}
        name={`${path}.sign`}
        label="Sign before the number"
        options={SIGNS}
      />
      <Field label="Range printed on the report" hint="Optional. One end is enough.">
        <Grid minWidth={100}>
          <TextField form={form} name={`${path}.refLow`} label="From" inputMode="decimal" />
          <TextField form={form} name={`${path}.refHigh`} label="To" inputMode="decimal" />
        </Grid>
      </Field>
    </>
  );
}
