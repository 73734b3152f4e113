import { TASBIH_AND_REPENTANCE } from './phrases';
import type { DuaText } from './types';

export const DAILY_TEXTS = {
  'istighfar-100': {
    title: { en: 'Daily istighfar', ms: 'Istighfar harian', id: 'Istigfar harian' },
    transliteration: 'Astaghfirullāha wa atūbu ilaih.',
    translation: {
      en: 'I ask Allah to forgive me, and I turn to Him in repentance.',
      ms: 'Aku memohon keampunan Allah dan bertaubat kepada-Nya.',
      id: 'Aku memohon ampunan Allah dan bertobat kepada-Nya.',
    },
  },
  waking: {
    title: { en: 'On waking up', ms: 'Bangun tidur', id: 'Bangun tidur' },
    transliteration: 'Alḥamdu lillāhillaḏī aḥyānā ba‘da mā amātanā wa ilaihin-nušūr.',
    translation: {
      en: 'Praise be to Allah, who brought us to life after He had made us die. To Him we shall be raised.',
      ms: 'Segala puji bagi Allah yang menghidupkan kami sesudah mematikan kami. Kepada-Nya kami dibangkitkan.',
      id: 'Segala puji bagi Allah yang menghidupkan kami sesudah mematikan kami. Kepada-Nya kami dibangkitkan.',
    },
  },
  sleep: {
    title: { en: 'Before sleep', ms: 'Sebelum tidur', id: 'Sebelum tidur' },
    transliteration: 'Bismikallāhumma amūtu wa aḥyā.',
    translation: {
      en: 'In Your name, O Allah, I die and I live.',
      ms: 'Dengan nama-Mu, ya Allah, aku mati dan aku hidup.',
      id: 'Dengan nama-Mu, ya Allah, aku mati dan aku hidup.',
    },
  },
  'after-meal': {
    title: { en: 'After eating', ms: 'Selepas makan', id: 'Setelah makan' },
    transliteration:
      'Alḥamdu lillāhillaḏī aṭ‘amanī hāḏā wa razaqanīhi min ghairi ḥaulin minnī wa lā quwwah.',
    translation: {
      en: 'Praise be to Allah, who fed me this and provided it for me, through no ability or strength of mine.',
      ms: 'Segala puji bagi Allah yang memberiku makanan ini dan mengurniakannya kepadaku, tanpa daya dan kekuatan daripadaku.',
      id: 'Segala puji bagi Allah yang memberiku makanan ini dan menjadikannya rezekiku, tanpa daya dan kekuatan dariku.',
    },
  },
  iftar: {
    title: { en: 'Breaking the fast', ms: 'Berbuka puasa', id: 'Berbuka puasa' },
    transliteration: 'Ḏahabaẓ-ẓama’u wabtallatil-‘urūqu wa ṯabatal-ajru in šā’allāh.',
    translation: {
      en: 'The thirst has gone, the veins are refreshed, and the reward is sure, if Allah wills.',
      ms: 'Dahaga telah hilang, urat telah basah, dan pahala telah tetap, insya-Allah.',
      id: 'Dahaga telah hilang, urat telah basah, dan pahala telah tetap, insyaallah.',
    },
  },
  worry: {
    title: {
      en: 'In worry or debt',
      ms: 'Ketika risau atau berhutang',
      id: 'Saat cemas atau berutang',
    },
    transliteration:
      'Allāhumma innī a‘ūḏu bika minal-hammi wal-ḥazan, wal-‘ajzi wal-kasal, wal-bukhli wal-jubn, wa ḍala‘id-daini wa ghalabatir-rijāl.',
    translation: {
      en: 'O Allah, I take refuge in You from worry and sorrow, from helplessness and laziness, from meanness and cowardice, from the weight of debt and from being overpowered by people.',
      ms: 'Ya Allah, aku berlindung dengan-Mu daripada risau dan sedih, lemah dan malas, kedekut dan pengecut, beban hutang dan penindasan manusia.',
      id: 'Ya Allah, aku berlindung kepada-Mu dari cemas dan sedih, lemah dan malas, kikir dan pengecut, beban utang dan penindasan manusia.',
    },
  },
  distress: {
    title: { en: 'In distress', ms: 'Ketika dalam kesusahan', id: 'Saat dalam kesusahan' },
    transliteration:
      'Lā ilāha illallāhul-‘aẓīmul-ḥalīm. Lā ilāha illallāhu rabbul-‘aršil-‘aẓīm. Lā ilāha illallāhu rabbus-samāwāti wa rabbul-arḍi wa rabbul-‘aršil-karīm.',
    translation: {
      en: 'There is no god but Allah, the Magnificent, the Forbearing. There is no god but Allah, Lord of the mighty Throne. There is no god but Allah, Lord of the heavens, Lord of the earth and Lord of the noble Throne.',
      ms: 'Tiada tuhan melainkan Allah, Yang Maha Agung lagi Maha Penyantun. Tiada tuhan melainkan Allah, Tuhan Arasy yang agung. Tiada tuhan melainkan Allah, Tuhan langit, Tuhan bumi dan Tuhan Arasy yang mulia.',
      id: 'Tidak ada tuhan selain Allah, Yang Mahaagung lagi Maha Penyantun. Tidak ada tuhan selain Allah, Tuhan Arasy yang agung. Tidak ada tuhan selain Allah, Tuhan langit, Tuhan bumi, dan Tuhan Arasy yang mulia.',
    },
  },
  ease: {
    title: { en: 'When something is hard', ms: 'Memohon kemudahan', id: 'Memohon kemudahan' },
    transliteration:
      'Allāhumma lā sahla illā mā ja‘altahu sahlā, wa anta taj‘alul-ḥazna iḏā ši’ta sahlā.',
    translation: {
      en: 'O Allah, nothing is easy unless You make it easy, and when You will, You make the rough road easy.',
      ms: 'Ya Allah, tiada yang mudah melainkan apa yang Engkau mudahkan, dan jika Engkau kehendaki, yang sukar Engkau jadikan mudah.',
      id: 'Ya Allah, tidak ada yang mudah kecuali yang Engkau mudahkan, dan jika Engkau berkehendak, yang sulit Engkau jadikan mudah.',
    },
  },
  'visit-sick': {
    title: { en: 'Visiting the sick', ms: 'Menziarahi orang sakit', id: 'Menjenguk orang sakit' },
    transliteration: 'As’alullāhal-‘aẓīma rabbal-‘aršil-‘aẓīmi an yašfiyak.',
    translation: {
      en: 'I ask Allah the Magnificent, Lord of the mighty Throne, to heal you.',
      ms: 'Aku memohon kepada Allah Yang Maha Agung, Tuhan Arasy yang agung, supaya menyembuhkanmu.',
      id: 'Aku memohon kepada Allah Yang Mahaagung, Tuhan Arasy yang agung, agar menyembuhkanmu.',
    },
  },
  'end-gathering': {
    title: { en: 'Ending a gathering', ms: 'Penutup majlis', id: 'Penutup majelis' },
    ...TASBIH_AND_REPENTANCE,
  },
} satisfies Record<string, DuaText>;
