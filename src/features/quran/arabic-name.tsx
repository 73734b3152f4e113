import type { Surah } from '@marhala/core/quran';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ArabicText, space, type Color, type ReadingSize } from '@/ui';

interface ArabicNameProps {
  surah: Surah;
  size: ReadingSize;
  color: Color;
}

/** Hidden from screen readers, which already read the surah's name in Latin script. */
export function ArabicName({ surah, size, color }: ArabicNameProps): ReactNode {
  return (
    <ArabicText aria-hidden size={size} color={color} style={styles.name}>
      {surah.arabicName}
    </ArabicText>
  );
}

// Amiri Quran reserves space above its letters for marks, so a name without any sits low.
const styles = StyleSheet.create({ name: { top: -space.xs - space.xxs } });
