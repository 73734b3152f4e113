import type { RiteText } from './types';

export const VISITING_MADINAH: RiteText = {
  name: { en: 'Visiting Madinah', ms: 'Ziarah Madinah', id: 'Ziarah Madinah' },
  summary: {
    en: "The Prophet's Mosque, al-Baqi', Uhud and Quba",
    ms: "Masjid Nabawi, Baqi', Uhud dan Quba",
    id: 'Masjid Nabawi, Baqi, Uhud, dan Quba',
  },
  steps: [
    {
      title: {
        en: "Enter the Prophet's Mosque",
        ms: 'Masuk ke Masjid Nabawi',
        id: 'Masuk ke Masjid Nabawi',
      },
      text: {
        en: 'Step in with your right foot, with the same dua as at any mosque.',
        ms: 'Masuk dengan kaki kanan, dengan doa yang sama seperti di masjid lain.',
        id: 'Masuklah dengan kaki kanan, dengan doa yang sama seperti di masjid lain.',
      },
      duaIds: ['mosque-enter'],
    },
    {
      title: { en: "Pray two rak'ahs", ms: 'Solat dua rakaat', id: 'Salat dua rakaat' },
      text: {
        en: 'Pray in the Rawdah if you can, or anywhere in the mosque. The Rawdah needs a booking in the Nusuk app. Its rules change, so check before you go.',
        ms: 'Solat di Raudhah jika dapat, atau di mana-mana dalam masjid. Raudhah memerlukan tempahan dalam aplikasi Nusuk. Peraturannya berubah-ubah, jadi semak sebelum pergi.',
        id: 'Salatlah di Raudhah jika bisa, atau di mana saja di dalam masjid. Raudhah memerlukan reservasi di aplikasi Nusuk. Aturannya dapat berubah, jadi periksa sebelum pergi.',
      },
    },
    {
      title: {
        en: 'Greet the Prophet',
        ms: 'Beri salam kepada Nabi',
        id: 'Ucapkan salam kepada Nabi',
      },
      text: {
        en: 'Stand quietly and respectfully at his grave. Give him your salam and send salawat on him. Then greet Abu Bakr, and then Umar.',
        ms: 'Berdiri dengan tenang dan beradab di makam baginda. Beri salam dan berselawat ke atas baginda. Kemudian beri salam kepada Abu Bakar, dan seterusnya Umar.',
        id: 'Berdirilah dengan tenang dan santun di makam beliau. Ucapkan salam dan selawat untuk beliau. Lalu ucapkan salam kepada Abu Bakar, kemudian Umar.',
      },
      duaIds: ['salawat-ibrahimiyyah'],
    },
    {
      title: {
        en: "Visit al-Baqi' and Uhud",
        ms: "Ziarahi Baqi' dan Uhud",
        id: 'Ziarahi Baqi dan Uhud',
      },
      text: {
        en: "Greet those buried at al-Baqi', and the martyrs of Uhud, and pray for them.",
        ms: "Beri salam kepada ahli kubur di Baqi' dan para syuhada Uhud, dan doakan mereka.",
        id: 'Ucapkan salam kepada ahli kubur di Baqi dan para syuhada Uhud, dan doakan mereka.',
      },
      duaIds: ['graves'],
    },
    {
      title: {
        en: 'Pray at Quba Mosque',
        ms: 'Solat di Masjid Quba',
        id: 'Salat di Masjid Quba',
      },
      text: {
        en: 'Make wudu before you set out, and pray there.',
        ms: 'Ambil wuduk sebelum bertolak, dan solat di sana.',
        id: 'Berwudulah sebelum berangkat, dan salatlah di sana.',
      },
    },
  ],
  notes: [
    {
      kind: 'practical',
      items: [
        {
          en: 'The visit is not a part of Umrah, and you wear no ihram for it.',
          ms: 'Ziarah ini bukan sebahagian daripada Umrah, dan anda tidak perlu berihram untuknya.',
          id: 'Ziarah ini bukan bagian dari Umrah, dan Anda tidak perlu berihram untuknya.',
        },
        {
          en: "One prayer in the Prophet's Mosque is better than a thousand anywhere else, apart from Masjid al-Haram.",
          ms: 'Satu solat di Masjid Nabawi lebih baik daripada seribu solat di tempat lain, kecuali Masjidil Haram.',
          id: 'Satu salat di Masjid Nabawi lebih baik daripada seribu salat di tempat lain, kecuali Masjidil Haram.',
        },
        {
          en: "Praying forty prayers in a row there (arba'in) is a custom based on a disputed report. It is not a duty.",
          ms: 'Solat empat puluh waktu berturut-turut di sana (arbain) ialah amalan berdasarkan riwayat yang diperselisihkan. Ia tidak wajib.',
          id: 'Salat empat puluh waktu berturut-turut di sana (arbain) adalah kebiasaan berdasarkan riwayat yang diperselisihkan. Hukumnya tidak wajib.',
        },
      ],
    },
    {
      kind: 'women',
      items: [
        {
          en: "The Rawdah has separate hours for women. Women are not admitted inside al-Baqi'.",
          ms: "Raudhah mempunyai waktu khas untuk wanita. Wanita tidak dibenarkan masuk ke dalam Baqi'.",
          id: 'Raudhah memiliki jam khusus untuk perempuan. Perempuan tidak diizinkan masuk ke dalam Baqi.',
        },
      ],
    },
  ],
};
