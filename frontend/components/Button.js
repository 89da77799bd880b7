import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import { colors, radius, space, TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { ink: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
  outlined: { ink: colors.primary, backgroundColor: colors.card, borderColor: colors.primary },
  danger: { ink: colors.danger, backgroundColor: colors.card, borderColor: colors.danger },
  text: { ink: colors.primary, borderColor: 'transparent', paddingHorizontal: space.sm },
};

// Paper's button cuts its label to one line, which large text cannot afford.
export function Button({ label, icon, variant = 'filled', busy, disabled, style, ...props }) {
  const { ink, ...surface } = VARIANTS[variant];
  const cramped = useIsCramped();
  // With no outline, the icon is what marks a text button as one.
  const showsIcon = icon && (!cramped || variant === 'text');
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, cramped && styles.tight, surface, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        showsIcon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, color, size = 28, style, children, ...props }) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} color={color} size={size} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md - 1,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  tight: { paddingHorizontal: space.sm },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
});
