import type { Surah } from '@marhala/core/quran';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { makeStyles, size, useIsFirstFrame } from '@/ui';
import { AyahList } from './ayah-list';
import { createListItems, selectViewportItems, type SurahTexts } from './list-items';
import { SurahItem } from './surah-item';

export interface AyahViewportProps extends SurahTexts {
  surah: Surah;
  /** Read on mount only. */
  initialAyah: number;
  onVisibleAyahChange(ayah: number): void;
}

/** The reader's header and progress bar. */
const MIN_HEADER_HEIGHT = 76;

/**
 * FlashList shows nothing until it has measured its rows over several passes. Until then, a static
 * copy of the first screenful covers it.
 */
export function AyahViewport({
  initialAyah,
  onVisibleAyahChange,
  ...content
}: AyahViewportProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isFirstFrame = useIsFirstFrame();
  const [isListLoaded, setIsListLoaded] = useState(false);
  // The first ayah opens with the surah's header above it.
  const [initialIndex] = useState(initialAyah > 1 ? initialAyah : 0);
  const items = useMemo(() => createListItems(content.surah.ayahCount), [content.surah]);
  const viewport = { width: Math.min(width, size.column), height: height - MIN_HEADER_HEIGHT };

  return (
    <View style={styles.container}>
      {!isFirstFrame && (
        <AyahList
          {...content}
          items={items}
          initialIndex={initialIndex}
          onLoad={() => setIsListLoaded(true)}
          onVisibleAyahChange={onVisibleAyahChange}
        />
      )}
      {!isListLoaded && (
        <View aria-hidden style={styles.cover}>
          {selectViewportItems(items.slice(initialIndex), content, viewport).map((item, index) => (
            <SurahItem key={index} {...content} item={item} testIdPrefix="cover" />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  container: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: color.page },
}));
