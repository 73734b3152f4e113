import type { Surah } from '@marhala/core/quran';
import type { ReactNode } from 'react';
import { AyahCard } from './ayah-card';
import type { ListItem, SurahTexts } from './list-items';
import { SurahFooter } from './surah-footer';
import { SurahHeader } from './surah-header';

interface SurahItemProps extends SurahTexts {
  surah: Surah;
  item: ListItem;
  testIdPrefix: string;
}

export function SurahItem({
  surah,
  item,
  arabicTexts,
  translations,
  readingSize,
  testIdPrefix,
}: SurahItemProps): ReactNode {
  if (item.type === 'header') return <SurahHeader surah={surah} readingSize={readingSize} />;
  if (item.type === 'footer') return <SurahFooter surah={surah} />;
  return (
    <AyahCard
      testID={`${testIdPrefix}-${surah.number}:${item.ayah}`}
      surah={surah.number}
      ayah={item.ayah}
      arabic={arabicTexts[item.ayah - 1]!}
      translation={translations?.[item.ayah - 1]}
      readingSize={readingSize}
    />
  );
}
