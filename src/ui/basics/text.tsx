import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Color } from '../theme/palettes';
import { makeStyles } from '../theme/theme';
import { typeScale, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Color;
  center?: boolean;
  /** Takes the spare width of a row, and wraps inside it. */
  grow?: boolean;
  /** Digits of equal width, for times and sums. */
  tabular?: boolean;
}

// Type that is already large grows less with the phone's text size, as the system's titles do.
const LARGE_TYPE = 22;

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  center,
  grow,
  tabular,
  style,
  ...rest
}: TextProps): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant].fontSize >= LARGE_TYPE ? 1.3 : 2}
      style={[
        styles[variant],
        inks[color],
        center && styles.center,
        grow && styles.grow,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: 'center' },
  grow: { flex: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

const useInks = makeStyles((theme) =>
  Object.fromEntries(Object.entries(theme.color).map(([name, color]) => [name, { color }])),
);
