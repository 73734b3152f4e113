import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { StarLattice } from '../art/star-lattice';
import { Touchable } from '../basics/touchable';
import type { GradientName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface GradientPanelProps {
  gradient?: GradientName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GradientPanel({
  gradient = 'hero',
  style,
  children,
}: GradientPanelProps): ReactNode {
  const colors = useTheme().gradient[gradient];
  return (
    <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={[styles.panel, style]}>
      {children}
    </LinearGradient>
  );
}

interface HeroProps extends GradientPanelProps {
  onPress?(): void;
  label?: string;
}

/** The one rich card at the top of a screen. Words on it use the `onHero` colours. */
export function Hero({ gradient, style, onPress, label, children }: HeroProps): ReactNode {
  const panel = (
    <GradientPanel gradient={gradient} style={[styles.hero, style]}>
      <StarLattice />
      {children}
    </GradientPanel>
  );
  return onPress ? (
    <Touchable label={label ?? null} onPress={onPress}>
      {panel}
    </Touchable>
  ) : (
    panel
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.lg, borderRadius: radius.lg, overflow: 'hidden' },
  hero: { padding: space.lg + space.xs, borderRadius: radius.xl },
});
