import { TASBIH_AND_REPENTANCE } from './phrases';
import type { DuaText } from './types';

export const MOSQUE_AND_WUDU_TEXTS = {
  'mosque-enter-refuge': {
    title: {
      en: 'Refuge at the mosque door',
      ms: 'Berlindung di pintu masjid',
      id: 'Berlindung di pintu masjid',
    },
    transliteration:
      'A‘ūḏu billāhil-‘aẓīm, wa biwajhihil-karīm, wa sulṭānihil-qadīm, minaš-šaiṭānir-rajīm.',
    translation: {
      en: 'I take refuge in Allah the Magnificent, in His noble face and in His eternal authority, from Satan the outcast.',
      ms: 'Aku berlindung dengan Allah Yang Maha Agung, dengan wajah-Nya yang mulia dan kekuasaan-Nya yang azali, daripada syaitan yang direjam.',
      id: 'Aku berlindung kepada Allah Yang Mahaagung, dengan wajah-Nya yang mulia dan kekuasaan-Nya yang azali, dari setan yang terkutuk.',
    },
  },
  'mosque-enter': {
    title: { en: 'Entering the mosque', ms: 'Masuk masjid', id: 'Masuk masjid' },
    transliteration:
      'Bismillāh, waṣ-ṣalātu was-salāmu ‘alā rasūlillāh. Allāhummaftaḥ lī abwāba raḥmatik.',
    translation: {
      en: 'In the name of Allah. Blessings and peace be on the Messenger of Allah. O Allah, open the doors of Your mercy to me.',
      ms: 'Dengan nama Allah. Selawat dan salam ke atas Rasulullah. Ya Allah, bukakan untukku pintu-pintu rahmat-Mu.',
      id: 'Dengan nama Allah. Selawat dan salam bagi Rasulullah. Ya Allah, bukakan untukku pintu-pintu rahmat-Mu.',
    },
  },
  'mosque-leave': {
    title: { en: 'Leaving the mosque', ms: 'Keluar masjid', id: 'Keluar masjid' },
    transliteration:
      'Bismillāhi waṣ-ṣalātu was-salāmu ‘alā rasūlillāh. Allāhumma innī as’aluka min faḍlik. Allāhumma‘ṣimnī minaš-šaiṭānir-rajīm.',
    translation: {
      en: 'In the name of Allah. Blessings and peace be on the Messenger of Allah. O Allah, I ask You for some of Your bounty. O Allah, guard me from Satan the outcast.',
      ms: 'Dengan nama Allah. Selawat dan salam ke atas Rasulullah. Ya Allah, aku memohon limpah kurnia-Mu. Ya Allah, peliharalah aku daripada syaitan yang direjam.',
      id: 'Dengan nama Allah. Selawat dan salam bagi Rasulullah. Ya Allah, aku memohon karunia-Mu. Ya Allah, jagalah aku dari setan yang terkutuk.',
    },
  },
  'wudu-before': {
    title: { en: 'Before wudu', ms: 'Sebelum berwuduk', id: 'Sebelum berwudu' },
    transliteration: 'Bismillāh.',
    translation: {
      en: 'In the name of Allah.',
      ms: 'Dengan nama Allah.',
      id: 'Dengan nama Allah.',
    },
  },
  'wudu-after-shahadah': {
    title: { en: 'Shahadah after wudu', ms: 'Syahadah selepas wuduk', id: 'Syahadat setelah wudu' },
    transliteration:
      'Ašhadu allā ilāha illallāhu waḥdahu lā šarīka lah, wa ašhadu anna Muḥammadan ‘abduhu wa rasūluh.',
    translation: {
      en: 'I testify that there is no god but Allah alone, without partner, and I testify that Muhammad is His servant and His Messenger.',
      ms: 'Aku bersaksi tiada tuhan melainkan Allah Yang Esa, tiada sekutu bagi-Nya, dan aku bersaksi bahawa Muhammad ialah hamba dan Rasul-Nya.',
      id: 'Aku bersaksi tidak ada tuhan selain Allah semata, tanpa sekutu, dan aku bersaksi bahwa Muhammad adalah hamba dan Rasul-Nya.',
    },
  },
  'wudu-after-tawwabin': {
    title: { en: 'Dua after wudu', ms: 'Doa selepas wuduk', id: 'Doa setelah wudu' },
    transliteration: 'Allāhummaj‘alnī minat-tawwābīna waj‘alnī minal-mutaṭahhirīn.',
    translation: {
      en: 'O Allah, make me one of those who often repent, and make me one of those who keep pure.',
      ms: 'Ya Allah, jadikan aku dalam kalangan orang yang sentiasa bertaubat, dan jadikan aku dalam kalangan orang yang menyucikan diri.',
      id: 'Ya Allah, jadikan aku termasuk orang yang selalu bertobat, dan jadikan aku termasuk orang yang menyucikan diri.',
    },
  },
  'wudu-after-tasbih': {
    title: { en: 'Tasbih after wudu', ms: 'Tasbih selepas wuduk', id: 'Tasbih setelah wudu' },
    ...TASBIH_AND_REPENTANCE,
  },
} satisfies Record<string, DuaText>;
