import { loadEdition } from '../../../../scripts/content/quran-source';
import { createListItems, selectViewportItems } from './list-items';

const VIEWPORT = { width: 390, height: 768 };

function selectViewportAyahs(surah, firstAyah) {
  const arabicTexts = loadEdition('ar')[surah - 1];
  const texts = { arabicTexts, translations: loadEdition('en')[surah - 1], readingSize: 'medium' };
  const items = createListItems(arabicTexts.length).slice(firstAyah);
  return selectViewportItems(items, texts, VIEWPORT).map(({ type, ayah }) =>
    type === 'ayah' ? ayah : type,
  );
}

test('the longest ayah fills the viewport alone', () => {
  expect(selectViewportAyahs(2, 282)).toEqual([282]);
});

test('short ayat are added until the viewport is full', () => {
  expect(selectViewportAyahs(55, 2)).toEqual([2, 3, 4, 5, 6]);
});

test('the footer follows the last ayah', () => {
  expect(selectViewportAyahs(114, 6)).toEqual([6, 'footer']);
});
