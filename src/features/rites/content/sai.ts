import type { RiteText } from './types';

export const SAI: RiteText = {
  name: { en: "Sa'i", ms: 'Saie', id: "Sa'i" },
  summary: {
    en: 'Seven lengths, from Safa, ending at Marwah',
    ms: 'Tujuh perjalanan, dari Safa, berakhir di Marwah',
    id: 'Tujuh lintasan, dari Safa, berakhir di Marwah',
  },
  steps: [
    {
      title: { en: 'Go to Safa', ms: 'Pergi ke Safa', id: 'Menuju Safa' },
      text: {
        en: "Sa'i comes after a valid Tawaf. As you near Safa, intending Sa'i, say these words. They are for the start of the first length only.",
        ms: 'Saie dilakukan selepas Tawaf yang sah. Apabila menghampiri Safa dengan niat Saie, baca bacaan ini. Ia dibaca pada permulaan perjalanan pertama sahaja.',
        id: "Sa'i dilakukan setelah Tawaf yang sah. Saat mendekati Safa dengan niat Sa'i, bacalah bacaan ini. Bacaan ini hanya untuk awal lintasan pertama.",
      },
      duaIds: ['safa-verse', 'safa-begin'],
    },
    {
      title: {
        en: 'On Safa, face the Kaaba',
        ms: 'Di Safa, menghadap Kaabah',
        id: "Di Safa, menghadap Ka'bah",
      },
      text: {
        en: 'Say Allahu akbar. Then say this dzikir three times, with your own dua in between.',
        ms: 'Ucapkan Allahu akbar. Kemudian baca zikir ini tiga kali, diselangi doa anda sendiri.',
        id: 'Ucapkan Allahu akbar. Lalu baca zikir ini tiga kali, diselingi doa Anda sendiri.',
      },
      duaIds: ['safa-marwah-dhikr'],
    },
    {
      title: { en: 'Walk to Marwah', ms: 'Berjalan ke Marwah', id: 'Berjalan ke Marwah' },
      text: {
        en: 'Men jog between the green lights, and walk the rest. Reaching Marwah completes the first length.',
        ms: 'Lelaki berlari anak di antara lampu hijau, dan berjalan di bahagian lain. Tiba di Marwah melengkapkan perjalanan pertama.',
        id: 'Laki-laki berlari kecil di antara lampu hijau, dan berjalan di bagian lainnya. Tiba di Marwah berarti lintasan pertama selesai.',
      },
    },
    {
      title: { en: 'Return to Safa', ms: 'Kembali ke Safa', id: 'Kembali ke Safa' },
      text: {
        en: 'On Marwah, say the same dzikir as on Safa. The walk back to Safa is the second length.',
        ms: 'Di Marwah, baca zikir yang sama seperti di Safa. Perjalanan kembali ke Safa ialah yang kedua.',
        id: 'Di Marwah, baca zikir yang sama seperti di Safa. Perjalanan kembali ke Safa adalah lintasan kedua.',
      },
    },
    {
      title: { en: 'Finish at Marwah', ms: 'Tamat di Marwah', id: 'Selesai di Marwah' },
      text: {
        en: 'Each one-way walk counts as one length, so the seventh ends at Marwah. You are still in ihram until your hair is cut.',
        ms: 'Setiap perjalanan sehala dikira satu, jadi yang ketujuh berakhir di Marwah. Anda masih dalam ihram sehingga rambut dipotong.',
        id: 'Setiap perjalanan satu arah dihitung satu lintasan, jadi yang ketujuh berakhir di Marwah. Anda masih dalam ihram sampai rambut dipotong.',
      },
    },
  ],
  notes: [
    {
      kind: 'practical',
      items: [
        {
          en: "It is better to have wudu, but Sa'i is valid without it. Use a wheelchair if you need one.",
          ms: 'Lebih baik berwuduk, tetapi Saie sah tanpanya. Gunakan kerusi roda jika perlu.',
          id: "Lebih baik dalam keadaan berwudu, tetapi Sa'i sah tanpanya. Gunakan kursi roda jika perlu.",
        },
        {
          en: 'If you lose count, take the lower number. You may stop for the congregational prayer, then carry on.',
          ms: 'Jika ragu tentang bilangan, ambil yang lebih sedikit. Anda boleh berhenti untuk solat berjemaah, kemudian menyambung.',
          id: 'Jika ragu dengan hitungan, ambil yang lebih sedikit. Anda boleh berhenti untuk salat berjemaah, lalu melanjutkan.',
        },
      ],
    },
    {
      kind: 'women',
      items: [
        {
          en: 'Walk the whole way, also between the green lights.',
          ms: 'Berjalan sepanjang laluan, termasuk di antara lampu hijau.',
          id: 'Berjalanlah sepanjang lintasan, termasuk di antara lampu hijau.',
        },
        {
          en: "If your period starts after Tawaf, you may still do Sa'i.",
          ms: 'Jika haid datang selepas Tawaf, anda masih boleh melakukan Saie.',
          id: "Jika haid datang setelah Tawaf, Anda tetap boleh melakukan Sa'i.",
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "Sa'i is a pillar of Umrah for Shafi'is, Malikis and Hanbalis, and a duty for Hanafis. No school lets you leave it out.",
          ms: 'Saie ialah rukun Umrah dalam mazhab Syafie, Maliki dan Hanbali, dan wajib dalam mazhab Hanafi. Tiada mazhab yang membenarkannya ditinggalkan.',
          id: "Sa'i adalah rukun Umrah dalam mazhab Syafi'i, Maliki, dan Hanbali, dan wajib dalam mazhab Hanafi. Tidak ada mazhab yang membolehkan meninggalkannya.",
        },
      ],
    },
  ],
};
