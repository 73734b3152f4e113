import type { PlaceId } from '../trip/codes';
import type { LocalizedText } from './localized-text';

export const PLACE_NAMES: Record<PlaceId, LocalizedText> = {
  'extra-tawaf': { en: 'Voluntary Tawaf', ms: 'Tawaf sunat', id: 'Tawaf sunah' },
  'haram-quran': {
    en: "Qur'an and i'tikaf in the Haram",
    ms: 'Mengaji dan iktikaf di Masjidil Haram',
    id: 'Tadarus dan iktikaf di Masjidil Haram',
  },
  'haram-night-prayer': {
    en: 'Night prayer in the Haram',
    ms: 'Qiamulail di Masjidil Haram',
    id: 'Tahajud di Masjidil Haram',
  },
  'haram-dzikir': {
    en: 'Morning dzikir in the Haram',
    ms: 'Zikir pagi di Masjidil Haram',
    id: 'Zikir pagi di Masjidil Haram',
  },
  'haram-dua': {
    en: 'Dua facing the Kaaba',
    ms: 'Berdoa menghadap Kaabah',
    id: "Berdoa menghadap Ka'bah",
  },
  'haram-study-circle': {
    en: 'Study circle in the Haram',
    ms: 'Halaqah ilmu di Masjidil Haram',
    id: 'Kajian di Masjidil Haram',
  },
  'umrah-tanim': {
    en: "Second Umrah from Tan'im",
    ms: 'Umrah kedua dari Tanaim',
    id: "Umrah kedua dari Tan'im",
  },
  'umrah-jiranah': {
    en: "Second Umrah from Ji'ranah",
    ms: 'Umrah kedua dari Jaaranah',
    id: "Umrah kedua dari Ji'ranah",
  },
  hudaybiyyah: { en: 'Hudaybiyyah', ms: 'Hudaibiyah', id: 'Hudaibiyah' },
  'birthplace-library': {
    en: "The Prophet's birthplace",
    ms: 'Tempat kelahiran Nabi',
    id: 'Tempat kelahiran Nabi',
  },
  'masjid-jinn': { en: 'Masjid al-Jinn', ms: 'Masjid Jin', id: 'Masjid Jin' },
  mualla: { en: "Al-Mu'alla cemetery", ms: "Perkuburan Ma'la", id: "Pemakaman Ma'la" },
  'clock-tower-museum': {
    en: 'Clock Tower Museum',
    ms: 'Muzium Menara Jam',
    id: 'Museum Menara Jam',
  },
  'gift-shopping': {
    en: 'Gift shopping by the Haram',
    ms: 'Membeli buah tangan',
    id: 'Belanja oleh-oleh',
  },
  'hira-district': {
    en: 'Hira Cultural District',
    ms: 'Daerah Budaya Hira',
    id: 'Kawasan Budaya Hira',
  },
  'hira-climb': { en: 'Climb to Hira cave', ms: 'Mendaki ke Gua Hira', id: 'Mendaki ke Gua Hira' },
  'thawr-view': { en: 'Jabal Thawr, from its foot', ms: 'Kaki Jabal Thur', id: 'Kaki Jabal Tsur' },
  'thawr-climb': {
    en: 'Climb to Thawr cave',
    ms: 'Mendaki ke Gua Thur',
    id: 'Mendaki ke Gua Tsur',
  },
  arafat: {
    en: 'Arafat and Jabal al-Rahmah',
    ms: 'Arafah dan Jabal Rahmah',
    id: 'Arafah dan Jabal Rahmah',
  },
  'muzdalifah-mina': {
    en: 'Muzdalifah and Mina',
    ms: 'Muzdalifah dan Mina',
    id: 'Muzdalifah dan Mina',
  },
  'two-mosques-exhibition': {
    en: 'Two Holy Mosques exhibition',
    ms: 'Muzium Dua Masjid Suci',
    id: 'Museum Dua Masjid Suci',
  },
  'kiswa-factory': { en: 'Kiswa factory', ms: 'Kilang Kiswah', id: 'Pabrik Kiswah' },
  'kakiyah-market': { en: 'Kakiyah market', ms: 'Pasar Kakiyah', id: 'Pasar Kakiyah' },
  'taif-ibn-abbas': {
    en: 'Taif: Ibn Abbas mosque',
    ms: 'Taif: Masjid Ibnu Abbas',
    id: 'Taif: Masjid Ibnu Abbas',
  },
  'taif-addas': { en: 'Taif: Addas mosque', ms: 'Taif: Masjid Addas', id: 'Taif: Masjid Addas' },
  'taif-roses': {
    en: 'Taif: rose distillery',
    ms: 'Taif: kilang air mawar',
    id: 'Taif: penyulingan mawar',
  },
  'taif-cable-car': {
    en: 'Taif: Al-Hada cable car',
    ms: 'Taif: kereta kabel Al-Hada',
    id: 'Taif: kereta gantung Al-Hada',
  },
  'jeddah-balad': {
    en: 'Jeddah: Al-Balad old town',
    ms: 'Jeddah: kota lama Al-Balad',
    id: 'Jeddah: kota tua Al-Balad',
  },
  'jeddah-corniche': {
    en: 'Jeddah: Corniche and Al-Rahma mosque',
    ms: 'Jeddah: Corniche dan Masjid Terapung',
    id: 'Jeddah: Corniche dan Masjid Terapung',
  },
  greeting: {
    en: 'Greeting the Prophet',
    ms: 'Memberi salam kepada Rasulullah',
    id: 'Mengucap salam kepada Rasulullah',
  },
  rawdah: { en: 'Rawdah', ms: 'Raudhah', id: 'Raudhah' },
  'nabawi-quran': {
    en: "Qur'an in the Prophet's Mosque",
    ms: 'Mengaji di Masjid Nabawi',
    id: 'Tadarus di Masjid Nabawi',
  },
  'nabawi-night-prayer': {
    en: "Night prayer in the Prophet's Mosque",
    ms: 'Qiamulail di Masjid Nabawi',
    id: 'Tahajud di Masjid Nabawi',
  },
  'nabawi-dzikir': {
    en: "Morning dzikir in the Prophet's Mosque",
    ms: 'Zikir pagi di Masjid Nabawi',
    id: 'Zikir pagi di Masjid Nabawi',
  },
  'nabawi-dua': {
    en: "Dua in the Prophet's Mosque",
    ms: 'Berdoa di Masjid Nabawi',
    id: 'Berdoa di Masjid Nabawi',
  },
  'nabawi-study-circle': {
    en: "Study circle in the Prophet's Mosque",
    ms: 'Halaqah ilmu di Masjid Nabawi',
    id: 'Kajian di Masjid Nabawi',
  },
  baqi: { en: 'Al-Baqi cemetery', ms: 'Perkuburan Baqi', id: 'Pemakaman Baqi' },
  ijabah: { en: 'Masjid al-Ijabah', ms: 'Masjid Ijabah', id: 'Masjid Ijabah' },
  ghamamah: {
    en: 'Masjid al-Ghamamah and its neighbours',
    ms: 'Masjid Ghamamah dan masjid sekitarnya',
    id: 'Masjid Ghamamah dan masjid sekitarnya',
  },
  saqifah: { en: "Saqifah Bani Sa'idah", ms: 'Saqifah Bani Saidah', id: "Saqifah Bani Sa'idah" },
  'seerah-museum': {
    en: "Museum of the Prophet's Biography",
    ms: 'Muzium Sirah Nabi',
    id: 'Museum Sirah Nabawiyah',
  },
  'date-market': { en: 'Date market', ms: 'Pasar kurma', id: 'Pasar kurma' },
  quba: { en: 'Masjid Quba', ms: 'Masjid Quba', id: 'Masjid Quba' },
  'date-farm': { en: 'Date farm', ms: 'Ladang kurma', id: 'Kebun kurma' },
  'ghars-well': { en: 'Ghars well', ms: 'Telaga Ghars', id: 'Sumur Ghars' },
  uhud: {
    en: 'Uhud and its martyrs',
    ms: 'Jabal Uhud dan makam syuhada',
    id: 'Jabal Uhud dan makam syuhada',
  },
  qiblatayn: { en: 'Masjid al-Qiblatayn', ms: 'Masjid Qiblatain', id: 'Masjid Qiblatain' },
  khandaq: {
    en: 'Seven Mosques (Khandaq)',
    ms: 'Masjid Tujuh (Khandaq)',
    id: 'Masjid Tujuh (Khandaq)',
  },
  'quran-complex': {
    en: "Qur'an printing complex",
    ms: 'Kompleks Percetakan Al-Quran',
    id: "Percetakan Al-Qur'an",
  },
  'railway-museum': {
    en: 'Hejaz Railway Museum',
    ms: 'Muzium Kereta Api Hijaz',
    id: 'Museum Kereta Api Hijaz',
  },
  'dar-al-madinah': {
    en: 'Dar al-Madinah Museum',
    ms: 'Muzium Dar al-Madinah',
    id: 'Museum Dar al-Madinah',
  },
  badr: { en: 'Badr', ms: 'Badar', id: 'Badar' },
};
