import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

// The whole line is the target, which a bare switch or box is too small to be.
export function Check({ label, checked, onChange, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      {...props}
      style={styles.line}
    >
      <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} size={32} />
      <Text>{label}</Text>
    </Touchable>
  );
}

export function CheckField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message}>
      <Check label={label} checked={Boolean(field.value)} onChange={field.onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
