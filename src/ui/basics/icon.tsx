import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import type { Color, Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

const glyphBoxStyles = new Map<number, TextStyle>();

/** A square box, which keeps the layout independent of the font's metrics. */
function getGlyphBoxStyle(size: number): TextStyle {
  const style =
    glyphBoxStyles.get(size) ??
    StyleSheet.create({
      box: { width: size, height: size, lineHeight: size, flexShrink: 0, textAlign: 'center' },
    }).box;
  glyphBoxStyles.set(size, style);
  return style;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={theme.color[color]}
      style={getGlyphBoxStyle(size)}
    />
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
