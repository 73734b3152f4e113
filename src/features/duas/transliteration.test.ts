import { LANGUAGES } from '@marhala/core/account';
import { DUA_IDS, getDua } from './content';
import { formatTransliteration } from './transliteration';

// The consonants that are never silent, assimilated or added by a case ending.
const ARABIC_CONSONANTS = 'بثجحخدذرزسشصضطظعغفقك';
const NOTATION_CONSONANTS = 'b ṯ j ḥ kh d ḏ r z s š ṣ ḍ ṭ ẓ ‘ gh f q k'.split(' ');

/** Arabic marks a doubled consonant with a shadda, where the notation repeats the letter. */
function collapseRepeats(consonants) {
  return consonants.filter((consonant, index) => consonant !== consonants[index - 1]).join(' ');
}

test.each(DUA_IDS)('the transliteration of %s has the consonants of its Arabic', (duaId) => {
  const { arabic, transliteration } = getDua(duaId);
  const expectedConsonants = [...arabic].flatMap(
    (letter) => NOTATION_CONSONANTS[ARABIC_CONSONANTS.indexOf(letter)] ?? [],
  );
  const consonants = transliteration
    .toLowerCase()
    .match(new RegExp(NOTATION_CONSONANTS.join('|'), 'g'));
  expect(collapseRepeats(consonants)).toBe(collapseRepeats(expectedConsonants));
});

test.each([
  ['en', 'Innas-safā wal-marwata min sha‘ā’irillāh.'],
  ['ms', 'Innas-safā wal-marwata min sya‘ā’irillāh.'],
  ['id', 'Innash-shafā wal-marwata min sya‘ā’irillāh.'],
])('transliteration follows the spelling of %s', (language, expectedText) => {
  expect(formatTransliteration(getDua('safa-verse').transliteration, language)).toBe(expectedText);
});

test.each(LANGUAGES)('no notation character is left unconverted in %s', (language) => {
  const texts = DUA_IDS.map((id) => formatTransliteration(getDua(id).transliteration, language));
  expect(texts.join('').replace(/[a-zāīū‘’,.\s-]/gi, '')).toBe('');
});
