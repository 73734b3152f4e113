import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, readingScale, type ReadingSize } from '../theme/tokens';
import { useArabicFont } from '../theme/use-fonts';
import { Text, type TextProps } from './text';

interface ArabicTextProps extends Omit<TextProps, 'variant'> {
  size?: ReadingSize;
  children: string;
}

// A pause mark follows a space, and would otherwise wrap onto a line by itself.
const SPACE_BEFORE_PAUSE_MARK = / (?=[\u06D6-\u06DC])/g;

export function ArabicText({
  size = 'medium',
  children,
  style,
  ...rest
}: ArabicTextProps): ReactNode {
  const ready = useArabicFont();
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
    </Text>
  );
}

const styles = StyleSheet.create({
  arabic: { fontFamily: fonts.arabic, writingDirection: 'rtl' },
  flush: { textAlign: 'right' },
});
