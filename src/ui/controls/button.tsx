import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import type { Color } from '../theme/palettes';
import { makeStyles, useTheme } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';

const INKS = {
  filled: 'onAccent',
  tonal: 'accent',
  outlined: 'text',
  text: 'accent',
  danger: 'onDanger',
  dangerText: 'danger',
  glass: 'onHero',
} satisfies Record<string, Color>;

interface ButtonProps {
  label: string;
  /** What a screen reader says, where the label alone would be unclear. */
  spokenLabel?: string;
  onPress(): void;
  /** `glass` is for use on a gradient. */
  variant?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'filled',
  icon,
  busy,
  disabled,
  compact,
  grow,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const ink = disabled ? 'muted' : INKS[variant];
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.color[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'bodyStrong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'text' | 'tonal' | 'filled' | 'glass';
  color?: Color;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  color,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const ink = color ?? (variant === 'text' ? 'text' : INKS[variant]);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, styles[variant], disabled && styles.faded]}
    >
      <Icon name={icon} size={24} color={ink} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, tint }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: size.control / 2,
  },
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  compact: { minHeight: size.touch },
  grow: { flexGrow: 1, flexShrink: 1 },
  filled: { backgroundColor: color.accent },
  tonal: { backgroundColor: tint.accent },
  outlined: { borderWidth: 1, borderColor: color.outline },
  text: {},
  danger: { backgroundColor: color.danger },
  dangerText: {},
  glass: { backgroundColor: color.heroShade },
  disabled: { backgroundColor: color.inset, borderColor: color.inset },
  faded: { opacity: 0.35 },
}));
