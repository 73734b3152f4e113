import extractedDuas from './duas.generated.json';
import type { DuaText } from './types';

/** Whole ayat use the published translations. The three excerpts have authored ones. */
export const QURAN_PASSAGE_TEXTS = {
  'yemeni-corner': {
    title: {
      en: 'From the Yemeni Corner to the Black Stone',
      ms: 'Dari Rukun Yamani ke Hajar Aswad',
      id: 'Dari Rukun Yamani ke Hajar Aswad',
    },
    transliteration:
      'Rabbanā ātinā fid-dun-yā ḥasanah, wa fil-ākhirati ḥasanah, wa qinā ‘aḏāban-nār.',
    translation: {
      en: 'Our Lord, grant us good in this life and good in the next, and shield us from the torment of the Fire.',
      ms: 'Wahai Tuhan kami, kurniakan kami kebaikan di dunia dan kebaikan di akhirat, dan lindungi kami daripada azab neraka.',
      id: 'Ya Tuhan kami, karuniakan kepada kami kebaikan di dunia dan kebaikan di akhirat, dan lindungi kami dari azab neraka.',
    },
  },
  'maqam-ibrahim': {
    title: { en: 'At Maqam Ibrahim', ms: 'Di Maqam Ibrahim', id: 'Di Maqam Ibrahim' },
    transliteration: 'Wattakhiḏū mim-maqāmi Ibrāhīma muṣallā.',
    translation: {
      en: 'And make the place where Ibrahim stood a place of prayer.',
      ms: 'Dan jadikanlah Maqam Ibrahim sebagai tempat solat.',
      id: 'Dan jadikanlah Maqam Ibrahim sebagai tempat salat.',
    },
  },
  'safa-verse': {
    title: { en: 'Nearing Safa', ms: 'Menghampiri Safa', id: 'Mendekati Safa' },
    transliteration: 'Innaṣ-ṣafā wal-marwata min ša‘ā’irillāh.',
    translation: {
      en: 'Safa and Marwah are truly among the sacred signs of Allah.',
      ms: 'Sesungguhnya Safa dan Marwah adalah antara syiar Allah.',
      id: 'Sesungguhnya Safa dan Marwah termasuk syiar Allah.',
    },
  },
  'ayat-al-kursi': {
    title: { en: 'Ayat al-Kursi', ms: 'Ayat Kursi', id: 'Ayat Kursi' },
    transliteration:
      'Allāhu lā ilāha illā huwal-ḥayyul-qayyūm. Lā ta’khuḏuhū sinatuw-wa lā naum. Lahū mā fis-samāwāti wa mā fil-arḍ. Man ḏallaḏī yašfa‘u ‘indahū illā bi’iḏnih. Ya‘lamu mā baina aidīhim wa mā khalfahum. Wa lā yuḥīṭūna bišai’im-min ‘ilmihī illā bimā šā’. Wasi‘a kursiyyuhus-samāwāti wal-arḍ. Wa lā ya’ūduhū ḥifẓuhumā. Wa huwal-‘aliyyul-‘aẓīm.',
    translation: extractedDuas['ayat-al-kursi'].translation,
  },
  ikhlas: {
    title: { en: 'Surah Al-Ikhlas', ms: 'Surah Al-Ikhlas', id: 'Surah Al-Ikhlas' },
    transliteration:
      'Bismillāhir-raḥmānir-raḥīm.\nQul huwallāhu aḥad.\nAllāhuṣ-ṣamad.\nLam yalid wa lam yūlad.\nWa lam yakul-lahū kufuwan aḥad.',
    translation: extractedDuas.ikhlas.translation,
  },
  falaq: {
    title: { en: 'Surah Al-Falaq', ms: 'Surah Al-Falaq', id: 'Surah Al-Falaq' },
    transliteration:
      'Bismillāhir-raḥmānir-raḥīm.\nQul a‘ūḏu birabbil-falaq.\nMin šarri mā khalaq.\nWa min šarri ghāsiqin iḏā waqab.\nWa min šarrin-naffāṯāti fil-‘uqad.\nWa min šarri ḥāsidin iḏā ḥasad.',
    translation: extractedDuas.falaq.translation,
  },
  nas: {
    title: { en: 'Surah An-Nas', ms: 'Surah An-Nas', id: 'Surah An-Nas' },
    transliteration:
      'Bismillāhir-raḥmānir-raḥīm.\nQul a‘ūḏu birabbin-nās.\nMalikin-nās.\nIlāhin-nās.\nMin šarril-waswāsil-khannās.\nAllaḏī yuwaswisu fī ṣudūrin-nās.\nMinal-jinnati wan-nās.',
    translation: extractedDuas.nas.translation,
  },
} satisfies Record<string, DuaText>;
