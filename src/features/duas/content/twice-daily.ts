import { TAHLIL } from './phrases';
import type { DuaText } from './types';

/** Dzikir that belongs to both the morning and the evening set. */
export const TWICE_DAILY_TEXTS = {
  'sayyid-istighfar': {
    title: { en: 'Sayyid al-Istighfar', ms: 'Penghulu istighfar', id: 'Sayyidul istigfar' },
    transliteration:
      'Allāhumma anta rabbī lā ilāha illā anta, khalaqtanī wa ana ‘abduk, wa ana ‘alā ‘ahdika wa wa‘dika mastaṭa‘tu. A‘ūḏu bika min šarri mā ṣana‘tu. Abū’u laka bini‘matika ‘alayya wa abū’u biḏanbī faghfir lī, fa’innahu lā yaghfiruḏ-ḏunūba illā anta.',
    translation: {
      en: 'O Allah, You are my Lord. There is no god but You. You created me and I am Your servant. I hold to Your covenant and Your promise as well as I can. I take refuge in You from the harm of what I have done. I admit Your favour to me and I admit my sin, so forgive me, for no one forgives sins but You.',
      ms: 'Ya Allah, Engkaulah Tuhanku. Tiada tuhan melainkan Engkau. Engkau menciptakanku dan aku hamba-Mu. Aku berpegang pada perjanjian dan janji-Mu sedaya upayaku. Aku berlindung dengan-Mu daripada keburukan perbuatanku. Aku akui nikmat-Mu kepadaku dan aku akui dosaku, maka ampunilah aku, kerana tiada yang mengampunkan dosa selain Engkau.',
      id: 'Ya Allah, Engkaulah Tuhanku. Tidak ada tuhan selain Engkau. Engkau menciptakanku dan aku hamba-Mu. Aku berpegang pada perjanjian dan janji-Mu semampuku. Aku berlindung kepada-Mu dari keburukan perbuatanku. Aku akui nikmat-Mu kepadaku dan aku akui dosaku, maka ampunilah aku, sebab tidak ada yang mengampuni dosa selain Engkau.',
    },
  },
  afini: {
    title: { en: 'For good health', ms: 'Memohon kesihatan', id: 'Memohon kesehatan' },
    transliteration:
      'Allāhumma ‘āfinī fī badanī, Allāhumma ‘āfinī fī sam‘ī, Allāhumma ‘āfinī fī baṣarī, lā ilāha illā anta. Allāhumma innī a‘ūḏu bika minal-kufri wal-faqr, wa a‘ūḏu bika min ‘aḏābil-qabr, lā ilāha illā anta.',
    translation: {
      en: 'O Allah, keep my body well. O Allah, keep my hearing well. O Allah, keep my sight well. There is no god but You. O Allah, I take refuge in You from disbelief and poverty, and I take refuge in You from the punishment of the grave. There is no god but You.',
      ms: 'Ya Allah, sihatkan tubuhku. Ya Allah, sihatkan pendengaranku. Ya Allah, sihatkan penglihatanku. Tiada tuhan melainkan Engkau. Ya Allah, aku berlindung dengan-Mu daripada kekufuran dan kemiskinan, dan aku berlindung dengan-Mu daripada azab kubur. Tiada tuhan melainkan Engkau.',
      id: 'Ya Allah, sehatkan tubuhku. Ya Allah, sehatkan pendengaranku. Ya Allah, sehatkan penglihatanku. Tidak ada tuhan selain Engkau. Ya Allah, aku berlindung kepada-Mu dari kekufuran dan kemiskinan, dan aku berlindung kepada-Mu dari azab kubur. Tidak ada tuhan selain Engkau.',
    },
  },
  'afw-afiyah': {
    title: {
      en: 'For pardon and safety',
      ms: 'Memohon kemaafan dan afiat',
      id: 'Memohon maaf dan keselamatan',
    },
    transliteration:
      'Allāhumma innī as’alukal-‘afwa wal-‘āfiyata fid-dun-yā wal-ākhirah. Allāhumma innī as’alukal-‘afwa wal-‘āfiyata fī dīnī wa dun-yāya wa ahlī wa mālī. Allāhummastur ‘aurātī wa āmin rau‘ātī. Allāhummaḥfaẓnī min baini yadayya wa min khalfī wa ‘an yamīnī wa ‘an šimālī wa min fauqī, wa a‘ūḏu bi‘aẓamatika an ughtāla min taḥtī.',
    translation: {
      en: 'O Allah, I ask You for pardon and well-being in this world and the next. O Allah, I ask You for pardon and well-being in my religion, my worldly life, my family and my property. O Allah, cover my faults and calm my fears. O Allah, guard me from in front and behind, from my right and my left, and from above. I take refuge in Your greatness from being struck from below.',
      ms: 'Ya Allah, aku memohon kemaafan dan kesejahteraan di dunia dan akhirat. Ya Allah, aku memohon kemaafan dan kesejahteraan dalam agamaku, duniaku, keluargaku dan hartaku. Ya Allah, tutuplah keaibanku dan tenangkan ketakutanku. Ya Allah, peliharalah aku dari hadapan dan belakang, dari kanan dan kiri, dan dari atasku. Aku berlindung dengan keagungan-Mu daripada dibinasakan dari bawahku.',
      id: 'Ya Allah, aku memohon maaf dan keselamatan di dunia dan akhirat. Ya Allah, aku memohon maaf dan keselamatan dalam agamaku, duniaku, keluargaku, dan hartaku. Ya Allah, tutuplah aibku dan tenangkan ketakutanku. Ya Allah, jagalah aku dari depan dan belakang, dari kanan dan kiri, dan dari atasku. Aku berlindung dengan keagungan-Mu agar tidak dibinasakan dari bawahku.',
    },
  },
  'alim-al-ghayb': {
    title: {
      en: 'Refuge from self and Satan',
      ms: 'Berlindung daripada nafsu dan syaitan',
      id: 'Berlindung dari nafsu dan setan',
    },
    transliteration:
      'Allāhumma ‘ālimal-ghaibi waš-šahādah, fāṭiras-samāwāti wal-arḍ, rabba kulli šai’in wa malīkah, ašhadu allā ilāha illā anta. A‘ūḏu bika min šarri nafsī wa min šarriš-šaiṭāni wa širkih, wa an aqtarifa ‘alā nafsī sū’an au ajurrahu ilā muslim.',
    translation: {
      en: 'O Allah, Knower of the hidden and the seen, Maker of the heavens and the earth, Lord and King of everything: I testify that there is no god but You. I take refuge in You from the evil in myself, from the evil of Satan and his call to idolatry, and from doing wrong to myself or bringing it on any Muslim.',
      ms: 'Ya Allah, Yang mengetahui yang ghaib dan yang nyata, Pencipta langit dan bumi, Tuhan dan Raja setiap sesuatu: aku bersaksi tiada tuhan melainkan Engkau. Aku berlindung dengan-Mu daripada kejahatan diriku, daripada kejahatan syaitan dan ajakan syiriknya, dan daripada berbuat buruk kepada diriku atau menimpakannya kepada seorang muslim.',
      id: 'Ya Allah, Yang mengetahui yang gaib dan yang nyata, Pencipta langit dan bumi, Tuhan dan Raja segala sesuatu: aku bersaksi tidak ada tuhan selain Engkau. Aku berlindung kepada-Mu dari kejahatan diriku, dari kejahatan setan dan ajakan syiriknya, dan dari berbuat buruk kepada diriku atau menimpakannya kepada seorang muslim.',
    },
  },
  'bismillah-la-yadurr': {
    title: {
      en: 'Protection from all harm',
      ms: 'Perlindungan daripada bahaya',
      id: 'Perlindungan dari bahaya',
    },
    transliteration:
      'Bismillāhillaḏī lā yaḍurru ma‘asmihi šai’un fil-arḍi wa lā fis-samā’i wa huwas-samī‘ul-‘alīm.',
    translation: {
      en: 'In the name of Allah. With His name, nothing on earth or in the sky can do harm. He hears all and knows all.',
      ms: 'Dengan nama Allah. Bersama nama-Nya, tiada apa pun di bumi atau di langit dapat memberi mudarat. Dia Maha Mendengar lagi Maha Mengetahui.',
      id: 'Dengan nama Allah. Bersama nama-Nya, tidak ada apa pun di bumi atau di langit yang dapat membahayakan. Dia Maha Mendengar lagi Maha Mengetahui.',
    },
  },
  raditu: {
    title: { en: 'Content with Allah', ms: 'Reda dengan Allah', id: 'Rida kepada Allah' },
    transliteration:
      'Raḍītu billāhi rabbā, wa bil-islāmi dīnā, wa bi-Muḥammadin ṣallallāhu ‘alaihi wa sallama nabiyyā.',
    translation: {
      en: 'I am content with Allah as Lord, with Islam as religion, and with Muhammad (blessings and peace be on him) as Prophet.',
      ms: 'Aku reda Allah sebagai Tuhan, Islam sebagai agama, dan Muhammad (selawat dan salam ke atasnya) sebagai Nabi.',
      id: 'Aku rida Allah sebagai Tuhan, Islam sebagai agama, dan Muhammad (selawat dan salam baginya) sebagai Nabi.',
    },
  },
  'ya-hayyu': {
    title: { en: 'Put my affairs right', ms: 'Perbaikilah urusanku', id: 'Perbaikilah urusanku' },
    transliteration:
      'Yā Ḥayyu yā Qayyūm, biraḥmatika astaghīṯ, aṣliḥ lī ša’nī kullah, wa lā takilnī ilā nafsī ṭarfata ‘ain.',
    translation: {
      en: 'O Living One, O Sustainer of all, I call on Your mercy for help. Put all my affairs right, and do not leave me to myself for the blink of an eye.',
      ms: 'Wahai Yang Maha Hidup, wahai Yang mentadbir segalanya, dengan rahmat-Mu aku memohon pertolongan. Perbaikilah semua urusanku, dan jangan serahkan aku kepada diriku walau sekelip mata.',
      id: 'Wahai Yang Mahahidup, wahai Yang mengurus segalanya, dengan rahmat-Mu aku memohon pertolongan. Perbaikilah semua urusanku, dan jangan serahkan aku kepada diriku walau sekejap mata.',
    },
  },
  'subhanallah-bihamdih': {
    title: { en: 'Tasbih with praise', ms: 'Tasbih dan pujian', id: 'Tasbih dan pujian' },
    transliteration: 'Subḥānallāhi wa biḥamdih.',
    translation: {
      en: 'Glory and praise be to Allah.',
      ms: 'Maha Suci Allah dan segala puji bagi-Nya.',
      id: 'Mahasuci Allah dan segala puji bagi-Nya.',
    },
  },
  'tahlil-ten': { title: { en: 'Tahlil', ms: 'Tahlil', id: 'Tahlil' }, ...TAHLIL },
} satisfies Record<string, DuaText>;
