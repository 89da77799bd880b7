import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, space, TARGET, textSize, useTextScale } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

// The cream text box. `big` is for readings; `suffix` is a unit; `trailing` is a button.
export function InputBox({
  icon,
  suffix,
  trailing,
  invalid,
  big,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const roomForIcon = useTextScale() < 1.5;
  return (
    <Row style={[inputStyles.box, focused && inputStyles.focused, invalid && inputStyles.invalid]}>
      {icon && roomForIcon && <Icon name={icon} />}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.text,
          big && inputStyles.big,
          props.multiline && inputStyles.multiline,
          style,
        ]}
      />
      {Boolean(suffix) && <Text variant="muted">{suffix}</Text>}
      {trailing}
    </Row>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingVertical: space.md,
    fontSize: textSize(18).fontSize,
    color: colors.text,
    outlineWidth: 0,
  },
  big: { fontSize: textSize(30).fontSize, fontWeight: '700', paddingVertical: space.sm },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
