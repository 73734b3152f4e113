import { hasBasmalahHeader, type Surah } from '@marhala/core/quran';
import { FlashList, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { ReadingSize } from '@/ui';
import { getAyahTexts, type EditionText } from '../editions';
import { AyahCard } from './ayah-card';
import { SurahFooter } from './surah-footer';
import { SurahHeader } from './surah-header';

export interface AyahListProps {
  surah: Surah;
  arabicText: EditionText;
  translationText: EditionText | undefined;
  readingSize: ReadingSize;
  /** Read on mount only. */
  initialAyah: number;
  onVisibleAyahChange(ayah: number): void;
}

/** `ayah` is the reading position while the item is the first one visible. */
type ListItem =
  | { type: 'header'; ayah: number; basmalah: string | undefined }
  | { type: 'ayah'; ayah: number; arabic: string; translation: string | undefined }
  | { type: 'footer'; ayah: number };

// An ayah stops being the reading position when only its last lines remain on screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 12, minimumViewTime: 100 };

const getItemType = ({ type }: ListItem): string => type;
const getItemKey = ({ type, ayah }: ListItem): string => `${type}/${ayah}`;

/** The header is item 0, so an ayah's index equals its number. */
function createListItems(
  surah: Surah,
  arabicText: EditionText,
  translationText: EditionText | undefined,
): ListItem[] {
  const [basmalah] = hasBasmalahHeader(surah.number) ? getAyahTexts(arabicText, 1) : [];
  const translations = translationText && getAyahTexts(translationText, surah.number);
  return [
    { type: 'header', ayah: 1, basmalah },
    ...getAyahTexts(arabicText, surah.number).map((arabic, index): ListItem => ({
      type: 'ayah',
      ayah: index + 1,
      arabic,
      translation: translations?.[index],
    })),
    { type: 'footer', ayah: surah.ayahCount },
  ];
}

export function AyahList({
  surah,
  arabicText,
  translationText,
  readingSize,
  initialAyah,
  onVisibleAyahChange,
}: AyahListProps): ReactNode {
  // The first ayah opens with the surah's header above it.
  const [initialScrollIndex] = useState(initialAyah > 1 ? initialAyah : undefined);
  const items = useMemo(
    () => createListItems(surah, arabicText, translationText),
    [surah, arabicText, translationText],
  );

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      if (item.type === 'header') {
        return <SurahHeader surah={surah} basmalah={item.basmalah} readingSize={readingSize} />;
      }
      if (item.type === 'footer') return <SurahFooter surah={surah} />;
      return (
        <AyahCard
          surah={surah.number}
          ayah={item.ayah}
          arabic={item.arabic}
          translation={item.translation}
          readingSize={readingSize}
        />
      );
    },
    [surah, readingSize],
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
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleAyah}
    />
  );
}
