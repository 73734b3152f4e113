import { PERFECT_WORDS, TAHLIL } from './phrases';
import type { DuaText } from './types';

/** Dzikir that belongs to only one of the morning and evening sets. */
export const MORNING_OR_EVENING_TEXTS = {
  'morning-mulk': {
    title: { en: 'The good of this day', ms: 'Kebaikan hari ini', id: 'Kebaikan hari ini' },
    transliteration: `Aṣbaḥnā wa aṣbaḥal-mulku lillāh, walḥamdu lillāh. ${TAHLIL.transliteration} Rabbi as’aluka khaira mā fī hāḏal-yaumi wa khaira mā ba‘dah, wa a‘ūḏu bika min šarri mā fī hāḏal-yaumi wa šarri mā ba‘dah. Rabbi a‘ūḏu bika minal-kasali wa sū’il-kibar. Rabbi a‘ūḏu bika min ‘aḏābin fin-nāri wa ‘aḏābin fil-qabr.`,
    translation: {
      en: `Morning has come to us, and the kingdom belongs to Allah. Praise be to Allah. ${TAHLIL.translation.en} My Lord, I ask You for the good in this day and after it, and I take refuge in You from the harm in this day and after it. My Lord, I take refuge in You from laziness and the miseries of old age. My Lord, I take refuge in You from punishment in the Fire and punishment in the grave.`,
      ms: `Kami tiba di waktu pagi, dan kerajaan tetap milik Allah. Segala puji bagi Allah. ${TAHLIL.translation.ms} Tuhanku, aku memohon kebaikan hari ini dan selepasnya, dan aku berlindung dengan-Mu daripada keburukan hari ini dan selepasnya. Tuhanku, aku berlindung dengan-Mu daripada rasa malas dan keburukan usia tua. Tuhanku, aku berlindung dengan-Mu daripada azab neraka dan azab kubur.`,
      id: `Kami tiba di waktu pagi, dan kerajaan tetap milik Allah. Segala puji bagi Allah. ${TAHLIL.translation.id} Tuhanku, aku memohon kebaikan hari ini dan sesudahnya, dan aku berlindung kepada-Mu dari keburukan hari ini dan sesudahnya. Tuhanku, aku berlindung kepada-Mu dari rasa malas dan buruknya usia tua. Tuhanku, aku berlindung kepada-Mu dari azab neraka dan azab kubur.`,
    },
  },
  'morning-bika': {
    title: { en: 'Greeting the morning', ms: 'Menyambut pagi', id: 'Menyambut pagi' },
    transliteration:
      'Allāhumma bika aṣbaḥnā wa bika amsainā, wa bika naḥyā wa bika namūtu wa ilaikan-nušūr.',
    translation: {
      en: 'O Allah, through You we reach the morning and through You the evening. Through You we live and through You we die, and to You we shall be raised.',
      ms: 'Ya Allah, dengan izin-Mu kami tiba di waktu pagi dan di waktu petang. Dengan izin-Mu kami hidup dan kami mati, dan kepada-Mu kami dibangkitkan.',
      id: 'Ya Allah, dengan izin-Mu kami tiba di waktu pagi dan di waktu petang. Dengan izin-Mu kami hidup dan kami mati, dan kepada-Mu kami dibangkitkan.',
    },
  },
  'morning-fitrah': {
    title: {
      en: 'A morning in Islam',
      ms: 'Pagi dalam fitrah Islam',
      id: 'Pagi dalam fitrah Islam',
    },
    transliteration:
      'Aṣbaḥnā ‘alā fiṭratil-islām, wa ‘alā kalimatil-ikhlāṣ, wa ‘alā dīni nabiyyinā Muḥammadin ṣallallāhu ‘alaihi wa sallam, wa ‘alā millati abīnā Ibrāhīma ḥanīfan musliman wa mā kāna minal-mušrikīn.',
    translation: {
      en: 'We begin the morning on the natural way of Islam, the word of sincerity, the religion of our Prophet Muhammad (blessings and peace be on him), and the faith of our father Ibrahim, who was upright, submitted to Allah, and was no idolater.',
      ms: 'Kami memulakan pagi di atas fitrah Islam, kalimah ikhlas, agama Nabi kami Muhammad (selawat dan salam ke atasnya), dan agama bapa kami Ibrahim, yang lurus, berserah diri dan bukan daripada golongan musyrik.',
      id: 'Kami memulai pagi di atas fitrah Islam, kalimat ikhlas, agama Nabi kami Muhammad (selawat dan salam baginya), dan agama bapak kami Ibrahim, yang lurus, berserah diri, dan bukan termasuk orang musyrik.',
    },
  },
  'morning-adada-khalqih': {
    title: {
      en: 'Praise as vast as creation',
      ms: 'Tasbih sebanyak makhluk-Nya',
      id: 'Tasbih sebanyak makhluk-Nya',
    },
    transliteration:
      'Subḥānallāhi wa biḥamdihi ‘adada khalqih, wa riḍā nafsih, wa zinata ‘arših, wa midāda kalimātih.',
    translation: {
      en: 'Glory and praise be to Allah, as many times as His creatures, as much as pleases Him, as heavy as His Throne, and as endless as the ink of His words.',
      ms: 'Maha Suci Allah dan segala puji bagi-Nya, sebanyak makhluk-Nya, seluas reda-Nya, seberat Arasy-Nya dan sebanyak tinta kalimah-Nya.',
      id: 'Mahasuci Allah dan segala puji bagi-Nya, sebanyak makhluk-Nya, seluas rida-Nya, seberat Arasy-Nya, dan sebanyak tinta kalimat-Nya.',
    },
  },
  'evening-mulk': {
    title: { en: 'The good of this night', ms: 'Kebaikan malam ini', id: 'Kebaikan malam ini' },
    transliteration: `Amsainā wa amsal-mulku lillāh, walḥamdu lillāh. ${TAHLIL.transliteration} Rabbi as’aluka khaira mā fī hāḏihil-lailati wa khaira mā ba‘dahā, wa a‘ūḏu bika min šarri mā fī hāḏihil-lailati wa šarri mā ba‘dahā. Rabbi a‘ūḏu bika minal-kasali wa sū’il-kibar. Rabbi a‘ūḏu bika min ‘aḏābin fin-nāri wa ‘aḏābin fil-qabr.`,
    translation: {
      en: `Evening has come to us, and the kingdom belongs to Allah. Praise be to Allah. ${TAHLIL.translation.en} My Lord, I ask You for the good in this night and after it, and I take refuge in You from the harm in this night and after it. My Lord, I take refuge in You from laziness and the miseries of old age. My Lord, I take refuge in You from punishment in the Fire and punishment in the grave.`,
      ms: `Kami tiba di waktu petang, dan kerajaan tetap milik Allah. Segala puji bagi Allah. ${TAHLIL.translation.ms} Tuhanku, aku memohon kebaikan malam ini dan selepasnya, dan aku berlindung dengan-Mu daripada keburukan malam ini dan selepasnya. Tuhanku, aku berlindung dengan-Mu daripada rasa malas dan keburukan usia tua. Tuhanku, aku berlindung dengan-Mu daripada azab neraka dan azab kubur.`,
      id: `Kami tiba di waktu petang, dan kerajaan tetap milik Allah. Segala puji bagi Allah. ${TAHLIL.translation.id} Tuhanku, aku memohon kebaikan malam ini dan sesudahnya, dan aku berlindung kepada-Mu dari keburukan malam ini dan sesudahnya. Tuhanku, aku berlindung kepada-Mu dari rasa malas dan buruknya usia tua. Tuhanku, aku berlindung kepada-Mu dari azab neraka dan azab kubur.`,
    },
  },
  'evening-bika': {
    title: { en: 'Greeting the evening', ms: 'Menyambut petang', id: 'Menyambut petang' },
    transliteration:
      'Allāhumma bika amsainā wa bika aṣbaḥnā, wa bika naḥyā wa bika namūtu wa ilaikal-maṣīr.',
    translation: {
      en: 'O Allah, through You we reach the evening and through You the morning. Through You we live and through You we die, and to You we return.',
      ms: 'Ya Allah, dengan izin-Mu kami tiba di waktu petang dan di waktu pagi. Dengan izin-Mu kami hidup dan kami mati, dan kepada-Mu kami kembali.',
      id: 'Ya Allah, dengan izin-Mu kami tiba di waktu petang dan di waktu pagi. Dengan izin-Mu kami hidup dan kami mati, dan kepada-Mu kami kembali.',
    },
  },
  'evening-fitrah': {
    title: {
      en: 'An evening in Islam',
      ms: 'Petang dalam fitrah Islam',
      id: 'Petang dalam fitrah Islam',
    },
    transliteration:
      'Amsainā ‘alā fiṭratil-islām, wa ‘alā kalimatil-ikhlāṣ, wa ‘alā dīni nabiyyinā Muḥammadin ṣallallāhu ‘alaihi wa sallam, wa ‘alā millati abīnā Ibrāhīma ḥanīfan musliman wa mā kāna minal-mušrikīn.',
    translation: {
      en: 'We begin the evening on the natural way of Islam, the word of sincerity, the religion of our Prophet Muhammad (blessings and peace be on him), and the faith of our father Ibrahim, who was upright, submitted to Allah, and was no idolater.',
      ms: 'Kami memulakan petang di atas fitrah Islam, kalimah ikhlas, agama Nabi kami Muhammad (selawat dan salam ke atasnya), dan agama bapa kami Ibrahim, yang lurus, berserah diri dan bukan daripada golongan musyrik.',
      id: 'Kami memulai petang di atas fitrah Islam, kalimat ikhlas, agama Nabi kami Muhammad (selawat dan salam baginya), dan agama bapak kami Ibrahim, yang lurus, berserah diri, dan bukan termasuk orang musyrik.',
    },
  },
  'evening-kalimat': {
    title: {
      en: 'Protection for the night',
      ms: 'Perlindungan waktu malam',
      id: 'Perlindungan di malam hari',
    },
    ...PERFECT_WORDS,
  },
} satisfies Record<string, DuaText>;
