import { TAHLIL, TAKBIR } from './phrases';
import type { DuaText } from './types';

export const PILGRIMAGE_TEXTS = {
  talbiyah: {
    title: { en: 'Talbiyah', ms: 'Talbiah', id: 'Talbiyah' },
    transliteration:
      'Labbaikallāhumma labbaik, labbaika lā šarīka laka labbaik, innal-ḥamda wan-ni‘mata laka wal-mulk, lā šarīka lak.',
    translation: {
      en: 'I answer Your call, O Allah, I answer. I answer: You have no partner. I answer. All praise and all blessing are Yours, and so is the kingdom. You have no partner.',
      ms: 'Aku sahut panggilan-Mu, ya Allah, aku sahut. Aku sahut panggilan-Mu, tiada sekutu bagi-Mu, aku sahut. Segala pujian, nikmat dan kerajaan adalah milik-Mu. Tiada sekutu bagi-Mu.',
      id: 'Aku penuhi panggilan-Mu, ya Allah, aku penuhi. Aku penuhi panggilan-Mu, tidak ada sekutu bagi-Mu, aku penuhi. Segala pujian, nikmat, dan kerajaan adalah milik-Mu. Tidak ada sekutu bagi-Mu.',
    },
    note: {
      en: 'Repeat it often, from the intention of ihram until Tawaf begins.',
      ms: 'Ulanginya selalu, dari niat ihram hingga Tawaf bermula.',
      id: 'Ulangi sesering mungkin, sejak niat ihram sampai Tawaf dimulai.',
    },
  },
  'black-stone': {
    title: { en: 'At the Black Stone', ms: 'Di Hajar Aswad', id: 'Di Hajar Aswad' },
    ...TAKBIR,
  },
  'safa-begin': {
    title: { en: "Beginning Sa'i", ms: 'Memulakan Saie', id: "Memulai Sa'i" },
    transliteration: 'Abda’u bimā bada’allāhu bih.',
    translation: {
      en: 'I start with what Allah started with.',
      ms: 'Aku mulakan dengan apa yang Allah mulakan.',
      id: 'Aku memulai dengan apa yang Allah dahulukan.',
    },
  },
  'safa-marwah-dhikr': {
    title: { en: 'On Safa and Marwah', ms: 'Di Safa dan Marwah', id: 'Di Safa dan Marwah' },
    transliteration: `${TAHLIL.transliteration} Lā ilāha illallāhu waḥdah, anjaza wa‘dah, wa naṣara ‘abdah, wa hazamal-aḥzāba waḥdah.`,
    translation: {
      en: `${TAHLIL.translation.en} There is no god but Allah alone. He kept His promise, helped His servant, and alone defeated the allied armies.`,
      ms: `${TAHLIL.translation.ms} Tiada tuhan melainkan Allah Yang Esa. Dia menunaikan janji-Nya, menolong hamba-Nya, dan Dia sendiri menewaskan tentera bersekutu.`,
      id: `${TAHLIL.translation.id} Tidak ada tuhan selain Allah semata. Dia menepati janji-Nya, menolong hamba-Nya, dan Dia sendiri mengalahkan pasukan yang bersekutu.`,
    },
    note: {
      en: 'Face the Kaaba, and make your own dua between the repeats.',
      ms: 'Menghadap Kaabah, dan selangi dengan doa anda sendiri.',
      id: "Menghadaplah ke Ka'bah, dan selingi dengan doa Anda sendiri.",
    },
  },
  'salawat-ibrahimiyyah': {
    title: { en: 'Salawat on the Prophet', ms: 'Selawat Ibrahimiah', id: 'Selawat Ibrahimiyah' },
    transliteration:
      'Allāhumma ṣalli ‘alā Muḥammad, wa ‘alā āli Muḥammad, kamā ṣallaita ‘alā Ibrāhīm, wa ‘alā āli Ibrāhīm, innaka ḥamīdum-majīd. Allāhumma bārik ‘alā Muḥammad, wa ‘alā āli Muḥammad, kamā bārakta ‘alā Ibrāhīm, wa ‘alā āli Ibrāhīm, innaka ḥamīdum-majīd.',
    translation: {
      en: 'O Allah, honour Muhammad and the family of Muhammad, as You honoured Ibrahim and the family of Ibrahim. You are the Praised, the Glorious. O Allah, bless Muhammad and the family of Muhammad, as You blessed Ibrahim and the family of Ibrahim. You are the Praised, the Glorious.',
      ms: 'Ya Allah, limpahkan selawat ke atas Muhammad dan keluarga Muhammad, seperti Engkau limpahkannya ke atas Ibrahim dan keluarga Ibrahim. Engkau Maha Terpuji lagi Maha Mulia. Ya Allah, berkatilah Muhammad dan keluarga Muhammad, seperti Engkau berkati Ibrahim dan keluarga Ibrahim. Engkau Maha Terpuji lagi Maha Mulia.',
      id: 'Ya Allah, limpahkan selawat kepada Muhammad dan keluarga Muhammad, seperti Engkau limpahkan kepada Ibrahim dan keluarga Ibrahim. Engkau Maha Terpuji lagi Mahamulia. Ya Allah, berkahilah Muhammad dan keluarga Muhammad, seperti Engkau berkahi Ibrahim dan keluarga Ibrahim. Engkau Maha Terpuji lagi Mahamulia.',
    },
  },
  graves: {
    title: { en: 'Visiting graves', ms: 'Menziarahi kubur', id: 'Ziarah kubur' },
    transliteration:
      'Assalāmu ‘alaikum ahlad-diyāri minal-mu’minīna wal-muslimīn, wa innā in šā’allāhu bikum lāḥiqūn, wa yarḥamullāhul-mustaqdimīna minnā wal-musta’khirīn, as’alullāha lanā wa lakumul-‘āfiyah.',
    translation: {
      en: 'Peace be on you, believers and Muslims who rest here. If Allah wills, we shall join you. May Allah have mercy on those of us who have gone ahead and those who come after. I ask Allah for well-being for us and for you.',
      ms: 'Sejahtera ke atas kamu, wahai penghuni tempat ini daripada kalangan mukmin dan muslim. Insya-Allah kami akan menyusul kamu. Semoga Allah merahmati yang terdahulu dan yang terkemudian dalam kalangan kita. Aku memohon kepada Allah kesejahteraan untuk kami dan kamu.',
      id: 'Keselamatan bagi kalian, wahai penghuni tempat ini dari kaum mukmin dan muslim. Insyaallah kami akan menyusul kalian. Semoga Allah merahmati yang lebih dahulu dan yang kemudian di antara kita. Aku memohon kepada Allah keselamatan untuk kami dan kalian.',
    },
  },
  slaughter: {
    title: {
      en: 'At the sacrifice',
      ms: 'Ketika menyembelih korban',
      id: 'Saat menyembelih kurban',
    },
    transliteration: 'Bismillāhi wallāhu akbar. Allāhumma minka wa lak. Allāhumma taqabbal minnī.',
    translation: {
      en: 'In the name of Allah, and Allah is the Greatest. O Allah, this is from You and for You. O Allah, accept it from me.',
      ms: 'Dengan nama Allah, dan Allah Maha Besar. Ya Allah, ini daripada-Mu dan untuk-Mu. Ya Allah, terimalah ia daripadaku.',
      id: 'Dengan nama Allah, dan Allah Mahabesar. Ya Allah, ini dari-Mu dan untuk-Mu. Ya Allah, terimalah dariku.',
    },
  },
} satisfies Record<string, DuaText>;
