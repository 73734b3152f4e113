import { readingScale, type ReadingSize } from '@/ui';

/** `ayah` is the reading position while the item is the first one visible. */
export interface ListItem {
  type: 'header' | 'ayah' | 'footer';
  ayah: number;
}

export interface SurahTexts {
  arabicTexts: string[];
  translations: string[] | undefined;
  readingSize: ReadingSize;
}

// Lower bounds, so that an error in the estimate adds an item and never leaves a gap.
const MIN_HEADER_HEIGHT = 100;
const CARD_FRAME_HEIGHT = 70;
/** Character widths in em. Arabic's is an average over letters and zero-width marks. */
const CHARACTER_WIDTHS = { arabic: 0.17, text: 0.42 };

/** The header is item 0, so an ayah's index equals its number. */
export function createListItems(ayahCount: number): ListItem[] {
  return [
    { type: 'header', ayah: 1 },
    ...Array.from({ length: ayahCount }, (_, index): ListItem => ({
      type: 'ayah',
      ayah: index + 1,
    })),
    { type: 'footer', ayah: ayahCount },
  ];
}

function estimateItemHeight({ type, ayah }: ListItem, texts: SurahTexts, width: number): number {
  if (type !== 'ayah') return MIN_HEADER_HEIGHT;
  const estimateTextHeight = (script: 'arabic' | 'text', text = ''): number => {
    const { fontSize, lineHeight } = readingScale[texts.readingSize][script];
    return Math.ceil((text.length * CHARACTER_WIDTHS[script] * fontSize) / width) * lineHeight;
  };
  return (
    CARD_FRAME_HEIGHT +
    estimateTextHeight('arabic', texts.arabicTexts[ayah - 1]) +
    estimateTextHeight('text', texts.translations?.[ayah - 1])
  );
}

/** The leading `items` that are needed to fill `viewport`. */
export function selectViewportItems(
  items: ListItem[],
  texts: SurahTexts,
  viewport: { width: number; height: number },
): ListItem[] {
  const viewportItems = [];
  let totalHeight = 0;
  for (const item of items) {
    if (totalHeight >= viewport.height) break;
    viewportItems.push(item);
    totalHeight += estimateItemHeight(item, texts, viewport.width);
  }
  return viewportItems;
}
