import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useArabicFont } from '../theme/arabic-font';
import { useTheme } from '../theme/theme';
import { fonts, readingScale, type ReadingSize } from '../theme/tokens';
import { Text, type TextProps } from './text';

interface ArabicTextProps extends Omit<TextProps, 'variant'> {
  size?: ReadingSize;
  /** Follows the text in the accent colour, as an ayah's medallion does. */
  suffix?: string;
  children: string;
}

// A pause or sajdah mark follows a space, and would otherwise wrap onto a line by itself.
const SPACE_BEFORE_PAUSE_MARK = / (?=[\u06D6-\u06DC\u06E9])/g;

export function ArabicText({
  size = 'medium',
  suffix,
  children,
  style,
  ...rest
}: ArabicTextProps): ReactNode {
  const ready = useArabicFont();
  const { color } = useTheme();
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={1.3}
      style={[
        ready && styles.arabic,
        !rest.center && styles.flush,
        readingScale[size].arabic,
        style,
      ]}
      {...rest}
    >
      {ready ? children.replace(SPACE_BEFORE_PAUSE_MARK, '\u00A0') : ' '}
      {ready && suffix ? (
        <NativeText style={{ color: color.accent }}>{`\u00A0${suffix}`}</NativeText>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  arabic: { fontFamily: fonts.arabic, writingDirection: 'rtl' },
  flush: { textAlign: 'right' },
});
