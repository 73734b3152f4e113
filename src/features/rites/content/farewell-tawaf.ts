import type { RiteText } from './types';

export const FAREWELL_TAWAF: RiteText = {
  name: { en: 'Farewell Tawaf', ms: "Tawaf Wada'", id: 'Tawaf Wada' },
  summary: {
    en: 'The last thing you do before leaving Makkah',
    ms: 'Amalan terakhir sebelum meninggalkan Makkah',
    id: 'Amalan terakhir sebelum meninggalkan Makkah',
  },
  steps: [
    {
      title: {
        en: 'Be ready to leave',
        ms: 'Bersiap untuk berangkat',
        id: 'Bersiap untuk berangkat',
      },
      text: {
        en: 'Finish your packing and shopping first. Come with wudu, in your ordinary clothes.',
        ms: 'Selesaikan urusan mengemas dan membeli-belah dahulu. Datang dengan berwuduk dan berpakaian biasa.',
        id: 'Selesaikan dahulu berkemas dan berbelanja. Datanglah dalam keadaan berwudu dan berpakaian biasa.',
      },
    },
    {
      title: {
        en: 'Walk seven rounds',
        ms: 'Berjalan tujuh pusingan',
        id: 'Berjalan tujuh putaran',
      },
      text: {
        en: "Start level with the Black Stone, intending the farewell Tawaf. Keep the Kaaba on your left and stay outside Hijr Isma'il. Men keep both shoulders covered, and walk at a normal pace throughout.",
        ms: "Mula setentang Hajar Aswad dengan niat Tawaf Wada'. Pastikan Kaabah di sebelah kiri dan berjalan di luar Hijir Ismail. Lelaki menutup kedua-dua bahu, dan berjalan seperti biasa sepanjang Tawaf.",
        id: "Mulailah sejajar Hajar Aswad dengan niat Tawaf Wada. Pastikan Ka'bah di sebelah kiri dan berjalanlah di luar Hijir Ismail. Laki-laki menutup kedua bahu, dan berjalan biasa sepanjang Tawaf.",
      },
      duaIds: ['black-stone', 'yemeni-corner'],
    },
    {
      title: { en: "Pray two rak'ahs", ms: 'Solat dua rakaat', id: 'Salat dua rakaat' },
      text: {
        en: "Pray behind Maqam Ibrahim, or anywhere else in the mosque. No Sa'i or hair cut follows this Tawaf.",
        ms: 'Solat di belakang Maqam Ibrahim, atau di mana-mana dalam masjid. Tiada Saie atau potong rambut selepas Tawaf ini.',
        id: "Salatlah di belakang Maqam Ibrahim, atau di mana saja di dalam masjid. Tidak ada Sa'i atau potong rambut setelah Tawaf ini.",
      },
    },
    {
      title: { en: 'Leave Makkah', ms: 'Tinggalkan Makkah', id: 'Tinggalkan Makkah' },
      text: {
        en: 'Leave the mosque with the usual dua, and set out on your journey.',
        ms: 'Keluar dari masjid dengan doa yang biasa, dan mulakan perjalanan anda.',
        id: 'Keluarlah dari masjid dengan doa yang biasa, dan mulailah perjalanan Anda.',
      },
      duaIds: ['mosque-leave'],
    },
  ],
  notes: [
    {
      kind: 'women',
      items: [
        {
          en: 'During your period you are excused from this Tawaf, and you owe nothing.',
          ms: 'Ketika haid, anda dikecualikan daripada Tawaf ini dan tidak dikenakan dam.',
          id: 'Saat haid, Anda dibebaskan dari Tawaf ini dan tidak dikenai dam.',
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "A Shafi'i ruling makes it obligatory after Umrah, with a sacrifice (dam) for leaving it out. Saudi Arabia's Standing Committee holds it recommended. Doing it satisfies both, so plan time for it.",
          ms: 'Satu pandangan dalam mazhab Syafie mewajibkannya selepas Umrah, dengan dam jika ditinggalkan. Lajnah Tetap Arab Saudi menganggapnya sunat. Melakukannya memenuhi kedua-dua pandangan, jadi peruntukkan masa untuknya.',
          id: "Satu pendapat dalam mazhab Syafi'i mewajibkannya setelah Umrah, dengan dam jika ditinggalkan. Komite Tetap Arab Saudi menilainya sunah. Melakukannya memenuhi kedua pendapat, jadi sediakan waktu untuknya.",
        },
      ],
    },
  ],
};
