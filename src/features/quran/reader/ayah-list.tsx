import type { Surah } from '@marhala/core/quran';
import { FlashList, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { ReadingSize } from '@/ui';
import { AyahCard } from './ayah-card';
import { SurahFooter } from './surah-footer';
import { SurahHeader } from './surah-header';

export interface AyahListProps {
  surah: Surah;
  arabicTexts: string[];
  translations: string[] | undefined;
  readingSize: ReadingSize;
  /** Read on mount only. */
  initialAyah: number;
  onVisibleAyahChange(ayah: number): void;
}

/** `ayah` is the reading position while the item is the first one visible. */
interface ListItem {
  type: 'header' | 'ayah' | 'footer';
  ayah: number;
}

const DRAW_DISTANCE = 500;

// An ayah stops being the reading position when only its last lines remain on screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 12, minimumViewTime: 100 };

const getItemKey = ({ type, ayah }: ListItem): string => `${type}/${ayah}`;

/** The header is item 0, so an ayah's index equals its number. */
function createListItems(ayahCount: number): ListItem[] {
  return [
    { type: 'header', ayah: 1 },
    ...Array.from({ length: ayahCount }, (_, index): ListItem => ({
      type: 'ayah',
      ayah: index + 1,
    })),
    { type: 'footer', ayah: ayahCount },
  ];
}

export function AyahList({
  surah,
  arabicTexts,
  translations,
  readingSize,
  initialAyah,
  onVisibleAyahChange,
}: AyahListProps): ReactNode {
  // The first ayah opens with the surah's header above it.
  const [initialScrollIndex] = useState(initialAyah > 1 ? initialAyah : undefined);
  // Off-screen rows wait for the first frame, unless there are rows above it: FlashList keeps
  // `initialScrollIndex` in place only while it measures those as part of its initial scroll.
  const [drawDistance, setDrawDistance] = useState(initialScrollIndex ? DRAW_DISTANCE : 0);
  const items = useMemo(() => createListItems(surah.ayahCount), [surah]);

  // FlashList estimates unmeasured rows from the average height of their type. If that estimate
  // changes for the rows before `initialScrollIndex` during the first layout, version 2.0.2 leaves
  // a gap or an overlap after it. A type of their own keeps their estimate constant until then.
  const getItemType = ({ type }: ListItem, index: number): string =>
    index < (initialScrollIndex ?? 0) ? `preceding-${type}` : type;

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      if (item.type === 'header') return <SurahHeader surah={surah} readingSize={readingSize} />;
      if (item.type === 'footer') return <SurahFooter surah={surah} />;
      return (
        <AyahCard
          surah={surah.number}
          ayah={item.ayah}
          arabic={arabicTexts[item.ayah - 1]!}
          translation={translations?.[item.ayah - 1]}
          readingSize={readingSize}
        />
      );
    },
    [surah, arabicTexts, translations, readingSize],
  );

  const reportVisibleAyah = useCallback(
    ({ viewableItems: [firstVisible] }: { viewableItems: ViewToken<ListItem>[] }) => {
      if (firstVisible) onVisibleAyahChange(firstVisible.item.ayah);
    },
    [onVisibleAyahChange],
  );

  return (
    <FlashList
      testID="ayah-list"
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      initialScrollIndex={initialScrollIndex}
      drawDistance={drawDistance}
      onLoad={() => setDrawDistance(DRAW_DISTANCE)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleAyah}
    />
  );
}
