import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../basics/text';
import { GradientPanel } from '../surfaces/hero';
import type { GradientName } from '../theme/palettes';
import { radius } from '../theme/tokens';

const GRADIENTS: GradientName[] = ['teal', 'blue', 'amber', 'violet', 'steel'];

/** A person's initials, always on the same colour. */
export function Avatar({ name, size = 52 }: { name: string; size?: number }): ReactNode {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
  return (
    <GradientPanel
      gradient={GRADIENTS[name.length % GRADIENTS.length]}
      style={[styles.disc, { width: size, height: size }]}
    >
      <Text
        aria-hidden
        variant={size > 56 ? 'title' : 'heading'}
        color="onHero"
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 0, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
