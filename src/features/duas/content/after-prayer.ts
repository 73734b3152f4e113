import { TAHLIL, TAKBIR } from './phrases';
import type { DuaText } from './types';

export const AFTER_PRAYER_TEXTS = {
  'prayer-istighfar': {
    title: { en: 'Istighfar', ms: 'Istighfar', id: 'Istigfar' },
    transliteration: 'Astaghfirullāh.',
    translation: {
      en: 'I ask Allah to forgive me.',
      ms: 'Aku memohon keampunan Allah.',
      id: 'Aku memohon ampunan Allah.',
    },
  },
  'prayer-salam': {
    title: { en: 'You are Peace', ms: 'Engkaulah As-Salam', id: 'Engkaulah As-Salam' },
    transliteration: 'Allāhumma antas-salām, wa minkas-salām, tabārakta yā ḏal-jalāli wal-ikrām.',
    translation: {
      en: 'O Allah, You are Peace, and peace comes from You. Blessed are You, Lord of majesty and honour.',
      ms: 'Ya Allah, Engkaulah Yang Maha Sejahtera, dan daripada-Mu datang kesejahteraan. Maha Berkat Engkau, wahai Pemilik keagungan dan kemuliaan.',
      id: 'Ya Allah, Engkaulah Yang Mahasejahtera, dan dari-Mu datang kesejahteraan. Mahaberkah Engkau, wahai Pemilik keagungan dan kemuliaan.',
    },
  },
  'prayer-la-mania': {
    title: {
      en: 'None can hold back Your gift',
      ms: 'Tiada penghalang kurnia-Mu',
      id: 'Tiada penghalang karunia-Mu',
    },
    transliteration: `${TAHLIL.transliteration} Allāhumma lā māni‘a limā a‘ṭaita, wa lā mu‘ṭiya limā mana‘ta, wa lā yanfa‘u ḏal-jaddi minkal-jadd.`,
    translation: {
      en: `${TAHLIL.translation.en} O Allah, none can hold back what You give, none can give what You hold back, and no one's fortune can help them against You.`,
      ms: `${TAHLIL.translation.ms} Ya Allah, tiada yang dapat menahan apa yang Engkau beri, tiada yang dapat memberi apa yang Engkau tahan, dan kekayaan tidak berguna kepada pemiliknya di hadapan-Mu.`,
      id: `${TAHLIL.translation.id} Ya Allah, tidak ada yang dapat menahan apa yang Engkau beri, tidak ada yang dapat memberi apa yang Engkau tahan, dan kekayaan tidak berguna bagi pemiliknya di hadapan-Mu.`,
    },
  },
  'prayer-mukhlisin': {
    title: {
      en: 'We worship Him alone',
      ms: 'Hanya Dia yang kami sembah',
      id: 'Hanya Dia yang kami sembah',
    },
    transliteration: `${TAHLIL.transliteration} Lā ḥaula wa lā quwwata illā billāh. Lā ilāha illallāh, wa lā na‘budu illā iyyāh, lahun-ni‘matu wa lahul-faḍlu wa lahuṯ-ṯanā’ul-ḥasan. Lā ilāha illallāhu mukhliṣīna lahud-dīna wa lau karihal-kāfirūn.`,
    translation: {
      en: `${TAHLIL.translation.en} There is no ability and no strength except through Allah. There is no god but Allah, and we worship none but Him. Blessing, bounty and beautiful praise are His. There is no god but Allah. We keep our religion purely for Him, even if the disbelievers dislike it.`,
      ms: `${TAHLIL.translation.ms} Tiada daya dan tiada kekuatan melainkan dengan Allah. Tiada tuhan melainkan Allah, dan kami tidak menyembah selain Dia. Milik-Nya nikmat, kurnia dan pujian yang indah. Tiada tuhan melainkan Allah. Kami ikhlaskan agama untuk-Nya, walaupun orang kafir tidak menyukainya.`,
      id: `${TAHLIL.translation.id} Tidak ada daya dan kekuatan kecuali dengan Allah. Tidak ada tuhan selain Allah, dan kami tidak menyembah selain Dia. Milik-Nya nikmat, karunia, dan pujian yang indah. Tidak ada tuhan selain Allah. Kami murnikan agama untuk-Nya, meskipun orang kafir tidak menyukainya.`,
    },
  },
  'prayer-tasbih': {
    title: { en: 'Tasbih', ms: 'Tasbih', id: 'Tasbih' },
    transliteration: 'Subḥānallāh.',
    translation: { en: 'Glory be to Allah.', ms: 'Maha Suci Allah.', id: 'Mahasuci Allah.' },
  },
  'prayer-tahmid': {
    title: { en: 'Tahmid', ms: 'Tahmid', id: 'Tahmid' },
    transliteration: 'Alḥamdulillāh.',
    translation: {
      en: 'Praise be to Allah.',
      ms: 'Segala puji bagi Allah.',
      id: 'Segala puji bagi Allah.',
    },
  },
  'prayer-takbir': { title: { en: 'Takbir', ms: 'Takbir', id: 'Takbir' }, ...TAKBIR },
  'prayer-tahlil': {
    title: {
      en: 'Tahlil, to complete a hundred',
      ms: 'Tahlil, pelengkap seratus',
      id: 'Tahlil, penggenap seratus',
    },
    ...TAHLIL,
  },
  'prayer-fajr-knowledge': {
    title: {
      en: 'After Fajr: for knowledge',
      ms: 'Selepas Subuh: memohon ilmu',
      id: 'Setelah Subuh: memohon ilmu',
    },
    transliteration:
      'Allāhumma innī as’aluka ‘ilman nāfi‘ā, wa rizqan ṭayyibā, wa ‘amalan mutaqabbalā.',
    translation: {
      en: 'O Allah, I ask You for useful knowledge, wholesome provision and deeds that are accepted.',
      ms: 'Ya Allah, aku memohon kepada-Mu ilmu yang berguna, rezeki yang baik dan amalan yang diterima.',
      id: 'Ya Allah, aku memohon kepada-Mu ilmu yang berguna, rezeki yang baik, dan amal yang diterima.',
    },
    note: {
      en: 'Said after the Fajr prayer.',
      ms: 'Dibaca selepas solat Subuh.',
      id: 'Dibaca setelah salat Subuh.',
    },
  },
} satisfies Record<string, DuaText>;
