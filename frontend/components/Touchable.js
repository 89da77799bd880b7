import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme';

export function Touchable({ style, disabled, ...props }) {
  // On web, Pressable answers the space bar only for buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ' || !['checkbox', 'radio'].includes(props.role)) return;
    event.preventDefault();
    props.onPress();
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onKeyDown={pressOnSpace}
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  dimmed: { opacity: 0.6 },
});
