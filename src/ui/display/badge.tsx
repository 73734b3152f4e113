import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface BadgeProps {
  label: string;
  /** `glass` is for use on a gradient. */
  tone?: Tone | 'glass';
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactNode {
  const theme = useTheme();
  const ink = tone === 'glass' ? 'onHero' : tone;
  const backgroundColor = tone === 'glass' ? theme.color.heroShade : theme.tint[tone];
  return (
    // The outer row keeps the pill as narrow as its words inside a column.
    <View style={styles.hug}>
      <View style={[styles.hug, styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="badge" color={ink} style={styles.words}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  words: { flexShrink: 1 },
});
