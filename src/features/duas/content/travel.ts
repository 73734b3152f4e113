import { PERFECT_WORDS } from './phrases';
import type { DuaText } from './types';

export const TRAVEL_TEXTS = {
  'leave-home': {
    title: { en: 'Leaving home', ms: 'Keluar rumah', id: 'Keluar rumah' },
    transliteration: 'Bismillāh, tawakkaltu ‘alallāh, wa lā ḥaula wa lā quwwata illā billāh.',
    translation: {
      en: 'In the name of Allah. I rely on Allah. There is no ability and no strength except through Allah.',
      ms: 'Dengan nama Allah. Aku berserah kepada Allah. Tiada daya dan tiada kekuatan melainkan dengan Allah.',
      id: 'Dengan nama Allah. Aku berserah diri kepada Allah. Tidak ada daya dan kekuatan kecuali dengan Allah.',
    },
  },
  vehicle: {
    title: { en: 'Boarding a vehicle or plane', ms: 'Naik kenderaan', id: 'Naik kendaraan' },
    transliteration:
      'Bismillāh, walḥamdu lillāh. Subḥānallaḏī sakhkhara lanā hāḏā wa mā kunnā lahu muqrinīn, wa innā ilā rabbinā lamunqalibūn. Alḥamdu lillāh, alḥamdu lillāh, alḥamdu lillāh. Allāhu akbar, Allāhu akbar, Allāhu akbar. Subḥānakallāhumma innī ẓalamtu nafsī faghfir lī, fa’innahu lā yaghfiruḏ-ḏunūba illā anta.',
    translation: {
      en: 'In the name of Allah, and praise be to Allah. Glory to Him who put this at our service, when we could not have mastered it, and to our Lord we shall surely return. Praise be to Allah (three times). Allah is the Greatest (three times). Glory to You, O Allah. I have wronged myself, so forgive me, for no one forgives sins but You.',
      ms: 'Dengan nama Allah, dan segala puji bagi Allah. Maha Suci Dia yang memudahkan ini untuk kami, sedang kami tidak mampu menguasainya, dan kepada Tuhan kamilah kami pasti kembali. Segala puji bagi Allah (tiga kali). Allah Maha Besar (tiga kali). Maha Suci Engkau, ya Allah. Aku telah menzalimi diriku, maka ampunilah aku, kerana tiada yang mengampunkan dosa selain Engkau.',
      id: 'Dengan nama Allah, dan segala puji bagi Allah. Mahasuci Dia yang menundukkan ini untuk kami, padahal kami tidak mampu menguasainya, dan kepada Tuhan kamilah kami pasti kembali. Segala puji bagi Allah (tiga kali). Allah Mahabesar (tiga kali). Mahasuci Engkau, ya Allah. Aku telah menzalimi diriku, maka ampunilah aku, sebab tidak ada yang mengampuni dosa selain Engkau.',
    },
  },
  travel: {
    title: { en: 'Setting out on a journey', ms: 'Memulakan musafir', id: 'Memulai safar' },
    transliteration:
      'Allāhu akbar, Allāhu akbar, Allāhu akbar. Subḥānallaḏī sakhkhara lanā hāḏā wa mā kunnā lahu muqrinīn, wa innā ilā rabbinā lamunqalibūn. Allāhumma innā nas’aluka fī safarinā hāḏal-birra wat-taqwā, wa minal-‘amali mā tarḍā. Allāhumma hawwin ‘alainā safaranā hāḏā waṭwi ‘annā bu‘dah. Allāhumma antaṣ-ṣāḥibu fis-safar, wal-khalīfatu fil-ahl. Allāhumma innī a‘ūḏu bika min wa‘ṯā’is-safar, wa ka’ābatil-manẓar, wa sū’il-munqalabi fil-māli wal-ahl.',
    translation: {
      en: 'Allah is the Greatest (three times). Glory to Him who put this at our service, when we could not have mastered it, and to our Lord we shall surely return. O Allah, on this journey we ask You for goodness, for mindfulness of You, and for deeds that please You. O Allah, make this journey light for us and fold up its distance. O Allah, You are the Companion on the road and the Keeper of the family at home. O Allah, I take refuge in You from the strain of travel, from sights that sadden, and from returning to find harm in property or family.',
      ms: 'Allah Maha Besar (tiga kali). Maha Suci Dia yang memudahkan ini untuk kami, sedang kami tidak mampu menguasainya, dan kepada Tuhan kamilah kami pasti kembali. Ya Allah, dalam perjalanan ini kami memohon kebaikan, takwa dan amalan yang Engkau redai. Ya Allah, ringankan perjalanan ini bagi kami dan dekatkan jaraknya. Ya Allah, Engkaulah Teman dalam perjalanan dan Penjaga keluarga yang ditinggalkan. Ya Allah, aku berlindung dengan-Mu daripada kepayahan perjalanan, pemandangan yang mendukakan, dan keburukan pada harta dan keluarga ketika pulang.',
      id: 'Allah Mahabesar (tiga kali). Mahasuci Dia yang menundukkan ini untuk kami, padahal kami tidak mampu menguasainya, dan kepada Tuhan kamilah kami pasti kembali. Ya Allah, dalam perjalanan ini kami memohon kebaikan, takwa, dan amal yang Engkau ridai. Ya Allah, ringankan perjalanan ini bagi kami dan dekatkan jaraknya. Ya Allah, Engkaulah Pendamping dalam perjalanan dan Penjaga keluarga yang ditinggalkan. Ya Allah, aku berlindung kepada-Mu dari beratnya perjalanan, pemandangan yang menyedihkan, dan keburukan pada harta dan keluarga saat pulang.',
    },
  },
  'travel-return': {
    title: { en: 'Returning home', ms: 'Pulang dari musafir', id: 'Pulang dari safar' },
    transliteration: 'Āyibūna, tā’ibūna, ‘ābidūna, lirabbinā ḥāmidūn.',
    translation: {
      en: 'We come back repenting, worshipping, and praising our Lord.',
      ms: 'Kami pulang dengan bertaubat, beribadah dan memuji Tuhan kami.',
      id: 'Kami pulang dengan bertobat, beribadah, dan memuji Tuhan kami.',
    },
    note: {
      en: 'On the way back, add this to the dua for setting out.',
      ms: 'Dalam perjalanan pulang, tambahkan ini pada doa memulakan musafir.',
      id: 'Dalam perjalanan pulang, tambahkan ini pada doa memulai safar.',
    },
  },
  'enter-town': {
    title: { en: 'Entering a town', ms: 'Memasuki sesebuah kota', id: 'Memasuki suatu kota' },
    transliteration:
      'Allāhumma rabbas-samāwātis-sab‘i wa mā aẓlalna, wa rabbal-araḍīnas-sab‘i wa mā aqlalna, wa rabbaš-šayāṭīni wa mā aḍlalna, wa rabbar-riyāḥi wa mā ḏaraina. As’aluka khaira hāḏihil-qaryah, wa khaira ahlihā, wa khaira mā fīhā, wa a‘ūḏu bika min šarrihā, wa šarri ahlihā, wa šarri mā fīhā.',
    translation: {
      en: 'O Allah, Lord of the seven heavens and what they shade, Lord of the seven earths and what they carry, Lord of the devils and those they mislead, Lord of the winds and what they scatter: I ask You for the good of this town, of its people and of what is in it. I take refuge in You from its harm, the harm of its people and the harm of what is in it.',
      ms: 'Ya Allah, Tuhan tujuh langit dan apa yang dinaunginya, Tuhan tujuh bumi dan apa yang ditanggungnya, Tuhan segala syaitan dan siapa yang disesatkannya, Tuhan angin dan apa yang diterbangkannya: aku memohon kebaikan kota ini, penduduknya dan segala isinya. Aku berlindung dengan-Mu daripada keburukannya, keburukan penduduknya dan keburukan segala isinya.',
      id: 'Ya Allah, Tuhan tujuh langit dan apa yang dinaunginya, Tuhan tujuh bumi dan apa yang dipikulnya, Tuhan para setan dan siapa yang disesatkannya, Tuhan angin dan apa yang diterbangkannya: aku memohon kebaikan kota ini, penduduknya, dan segala isinya. Aku berlindung kepada-Mu dari keburukannya, keburukan penduduknya, dan keburukan segala isinya.',
    },
  },
  'traveller-to-resident': {
    title: {
      en: 'For those you leave behind',
      ms: 'Untuk mereka yang ditinggalkan',
      id: 'Untuk mereka yang ditinggalkan',
    },
    transliteration: 'Astaudi‘ukumullāhallaḏī lā taḍī‘u wadā’i‘uh.',
    translation: {
      en: 'I entrust you to Allah, with whom nothing entrusted is ever lost.',
      ms: 'Aku serahkan kamu kepada Allah, yang tidak akan hilang apa yang diamanahkan kepada-Nya.',
      id: 'Aku titipkan kalian kepada Allah, yang tidak akan hilang apa yang dititipkan kepada-Nya.',
    },
  },
  'resident-to-traveller': {
    title: {
      en: 'Seeing a traveller off',
      ms: 'Menghantar orang bermusafir',
      id: 'Melepas orang bepergian',
    },
    transliteration: 'Astaudi‘ullāha dīnaka, wa amānataka, wa khawātīma ‘amalik.',
    translation: {
      en: 'I entrust to Allah your religion, what is in your care, and the last of your deeds.',
      ms: 'Aku serahkan kepada Allah agamamu, amanahmu dan kesudahan amalanmu.',
      id: 'Aku titipkan kepada Allah agamamu, amanahmu, dan akhir amalmu.',
    },
  },
  lodging: {
    title: { en: 'Arriving at your hotel', ms: 'Tiba di penginapan', id: 'Tiba di penginapan' },
    ...PERFECT_WORDS,
  },
} satisfies Record<string, DuaText>;
