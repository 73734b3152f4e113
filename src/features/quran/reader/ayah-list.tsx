import type { Surah } from '@marhala/core/quran';
import { FlashList, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import type { ListItem, SurahTexts } from './list-items';
import { SurahItem } from './surah-item';

interface AyahListProps extends SurahTexts {
  surah: Surah;
  items: ListItem[];
  initialIndex: number;
  onLoad(): void;
  onVisibleAyahChange(ayah: number): void;
}

const DRAW_DISTANCE = 500;

// An ayah stops being the reading position when only its last lines remain on screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 12, minimumViewTime: 100 };

const getItemKey = ({ type, ayah }: ListItem): string => `${type}/${ayah}`;

export function AyahList({
  surah,
  items,
  arabicTexts,
  translations,
  readingSize,
  initialIndex,
  onLoad,
  onVisibleAyahChange,
}: AyahListProps): ReactNode {
  // Off-screen rows wait for the first layout, unless there are rows above it: FlashList keeps
  // `initialScrollIndex` in place only while it measures those as part of its initial scroll.
  const [drawDistance, setDrawDistance] = useState(initialIndex > 0 ? DRAW_DISTANCE : 0);

  // FlashList estimates unmeasured rows from the average height of their type. If that estimate
  // changes for the rows before `initialScrollIndex` during the first layout, version 2.0.2 leaves
  // a gap or an overlap after it. A type of their own keeps their estimate constant until then.
  const getItemType = ({ type }: ListItem, index: number): string =>
    index < initialIndex ? `preceding-${type}` : type;

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => (
      <SurahItem
        surah={surah}
        item={item}
        arabicTexts={arabicTexts}
        translations={translations}
        readingSize={readingSize}
        testIdPrefix="ayah"
      />
    ),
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
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      drawDistance={drawDistance}
      onLoad={() => {
        setDrawDistance(DRAW_DISTANCE);
        onLoad();
      }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleAyah}
    />
  );
}
