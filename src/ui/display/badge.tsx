import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import type { Color, Palette, Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface BadgeProps {
  label: string;
  /** `glass` is for use on a gradient, and `solid` on a row that is already tinted. */
  tone?: Tone | 'glass' | 'solid';
  icon?: IconName;
}

function getBadgeColors(
  tone: Required<BadgeProps>['tone'],
  theme: Palette,
): { textColor: Color; backgroundColor: string } {
  if (tone === 'glass') return { textColor: 'onHero', backgroundColor: theme.color.heroShade };
  if (tone === 'solid') return { textColor: 'onAccent', backgroundColor: theme.color.accent };
  return { textColor: tone, backgroundColor: theme.tint[tone] };
}

export const Badge = memo(function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactNode {
  const theme = useTheme();
  const { textColor, backgroundColor } = getBadgeColors(tone, theme);
  return (
    // The outer row keeps the pill as narrow as its words inside a column.
    <View style={styles.hug}>
      <View style={[styles.hug, styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={textColor} />}
        <Text variant="badge" color={textColor} style={styles.words}>
          {label}
        </Text>
      </View>
    </View>
  );
});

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
