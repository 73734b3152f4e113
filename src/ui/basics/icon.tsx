import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Color, Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <MaterialCommunityIcons name={name} size={size} color={theme.color[color]} />
    </View>
  );
});

interface IconWellProps {
  icon: IconName;
  /** `glass` is for use on a gradient. */
  tone?: Tone | 'glass';
  size?: number;
  round?: boolean;
}

export const IconWell = memo(function IconWell({
  icon,
  tone = 'accent',
  size = 40,
  round,
}: IconWellProps): ReactNode {
  const theme = useTheme();
  const backgroundColor = tone === 'glass' ? theme.color.heroGlass : theme.tint[tone];
  const borderRadius = size * (round ? 0.5 : 0.3);
  return (
    <View style={[styles.centered, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone === 'glass' ? 'onHero' : tone} />
    </View>
  );
});

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
