import { memo, type ReactNode } from 'react';
import { haptics } from '@/platform/haptics';
import { Row } from '../basics/flow';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import type { ChoiceProps } from './choice';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** `button` is for a chip that opens something. */
  role?: 'radio' | 'checkbox' | 'button';
}

export const Chip = memo(function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'checkbox',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'soft';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

/** One choice among chips that wrap. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ color, tint }) => ({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  selected: { borderColor: color.accent, backgroundColor: tint.accent },
  label: { flexShrink: 1 },
}));
