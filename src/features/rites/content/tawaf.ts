import type { RiteText } from './types';

export const TAWAF: RiteText = {
  name: { en: 'Tawaf', ms: 'Tawaf', id: 'Tawaf' },
  summary: {
    en: 'Seven rounds, with the Kaaba on your left',
    ms: 'Tujuh pusingan, dengan Kaabah di sebelah kiri',
    id: "Tujuh putaran, dengan Ka'bah di sebelah kiri",
  },
  steps: [
    {
      title: {
        en: 'Enter with wudu',
        ms: 'Masuk dengan berwuduk',
        id: 'Masuk dengan berwudu',
      },
      text: {
        en: 'Make wudu before you come. Step into the mosque with your right foot.',
        ms: 'Ambil wuduk sebelum datang. Masuk ke masjid dengan kaki kanan.',
        id: 'Berwudulah sebelum datang. Masuki masjid dengan kaki kanan.',
      },
      duaIds: ['mosque-enter-refuge', 'mosque-enter'],
    },
    {
      title: {
        en: 'Men: bare the right shoulder',
        ms: 'Lelaki: buka bahu kanan',
        id: 'Laki-laki: buka bahu kanan',
      },
      text: {
        en: 'Pass the upper cloth under your right arm and over your left shoulder. Wear it this way for these seven rounds only.',
        ms: 'Lalukan kain atas di bawah ketiak kanan dan sangkutkan pada bahu kiri. Pakai begini untuk tujuh pusingan ini sahaja.',
        id: 'Lewatkan kain atas di bawah ketiak kanan dan sampirkan di bahu kiri. Kenakan seperti ini hanya selama tujuh putaran ini.',
      },
    },
    {
      title: {
        en: 'Start at the Black Stone',
        ms: 'Mula di Hajar Aswad',
        id: 'Mulai di Hajar Aswad',
      },
      text: {
        en: 'Stand level with the Black Stone, intending Tawaf. Touch or kiss it only if you can without pushing. Otherwise raise your hand towards it. Say the takbir now, and each time you pass it.',
        ms: 'Berdiri setentang Hajar Aswad dengan niat Tawaf. Sentuh atau kucup hanya jika dapat tanpa berasak. Jika tidak, angkat tangan ke arahnya. Bertakbir sekarang, dan setiap kali melintasinya.',
        id: 'Berdirilah sejajar Hajar Aswad dengan niat Tawaf. Sentuh atau cium hanya jika bisa tanpa berdesakan. Jika tidak, angkat tangan ke arahnya. Bertakbirlah sekarang, dan setiap kali melewatinya.',
      },
      duaIds: ['black-stone'],
    },
    {
      title: {
        en: 'Walk seven rounds',
        ms: 'Berjalan tujuh pusingan',
        id: 'Berjalan tujuh putaran',
      },
      text: {
        en: "Keep the Kaaba on your left. Each return to the Black Stone is one round. Stay outside the curved wall of Hijr Isma'il, or the round does not count. Men take short, quick steps in the first three rounds. No round has a required dua: you may say any dua.",
        ms: 'Pastikan Kaabah di sebelah kiri. Setiap kali kembali ke Hajar Aswad dikira satu pusingan. Berjalan di luar tembok Hijir Ismail; jika tidak, pusingan itu tidak dikira. Lelaki melangkah pendek dan pantas dalam tiga pusingan pertama. Tiada doa yang wajib bagi setiap pusingan: apa-apa doa boleh dibaca.',
        id: "Pastikan Ka'bah di sebelah kiri. Setiap kembali ke Hajar Aswad dihitung satu putaran. Berjalanlah di luar tembok Hijir Ismail; jika tidak, putaran itu tidak dihitung. Laki-laki melangkah pendek dan cepat pada tiga putaran pertama. Tidak ada doa wajib untuk tiap putaran: doa apa saja boleh dibaca.",
      },
    },
    {
      title: {
        en: 'Pass the Yemeni Corner',
        ms: 'Melintasi Rukun Yamani',
        id: 'Melewati Rukun Yamani',
      },
      text: {
        en: 'This is the last corner before the Black Stone. Touch it only if it is easy to reach. In every round, say this between the two corners.',
        ms: 'Inilah penjuru terakhir sebelum Hajar Aswad. Sentuh hanya jika mudah dicapai. Dalam setiap pusingan, baca doa ini di antara dua penjuru itu.',
        id: 'Inilah sudut terakhir sebelum Hajar Aswad. Sentuh hanya jika mudah dijangkau. Pada setiap putaran, baca doa ini di antara kedua sudut itu.',
      },
      duaIds: ['yemeni-corner'],
    },
    {
      title: { en: "Pray two rak'ahs", ms: 'Solat dua rakaat', id: 'Salat dua rakaat' },
      text: {
        en: "After the seventh round, men cover the shoulder again. Pray behind Maqam Ibrahim, or anywhere else in the mosque. It is good to recite Al-Kafirun in the first rak'ah and Al-Ikhlas in the second.",
        ms: 'Selepas pusingan ketujuh, lelaki menutup semula bahu. Solat di belakang Maqam Ibrahim, atau di mana-mana dalam masjid. Sunat membaca Al-Kafirun pada rakaat pertama dan Al-Ikhlas pada rakaat kedua.',
        id: 'Setelah putaran ketujuh, laki-laki menutup kembali bahunya. Salatlah di belakang Maqam Ibrahim, atau di mana saja di dalam masjid. Disunahkan membaca Al-Kafirun pada rakaat pertama dan Al-Ikhlas pada rakaat kedua.',
      },
      duaIds: ['maqam-ibrahim'],
    },
    {
      title: { en: 'Drink Zamzam', ms: 'Minum air Zamzam', id: 'Minum air Zamzam' },
      text: {
        en: "Drink, and ask Allah for what you need in your own words. Then go on to Sa'i.",
        ms: 'Minum, dan mohon hajat anda kepada Allah dengan kata-kata sendiri. Kemudian teruskan dengan Saie.',
        id: "Minumlah, dan mohon hajat Anda kepada Allah dengan kata-kata sendiri. Lalu lanjutkan dengan Sa'i.",
      },
    },
  ],
  notes: [
    {
      kind: 'practical',
      items: [
        {
          en: 'If you lose count, take the lower number.',
          ms: 'Jika ragu tentang bilangan, ambil yang lebih sedikit.',
          id: 'Jika ragu dengan hitungan, ambil yang lebih sedikit.',
        },
        {
          en: 'If the congregational prayer starts, stop and join it, then carry on.',
          ms: 'Jika solat berjemaah didirikan, berhenti dan sertainya, kemudian sambung semula.',
          id: 'Jika salat berjemaah dimulai, berhenti dan ikutlah, lalu lanjutkan kembali.',
        },
      ],
    },
    {
      kind: 'women',
      items: [
        {
          en: 'Walk at your normal pace in every round, and keep both shoulders covered.',
          ms: 'Berjalan seperti biasa dalam setiap pusingan, dan pastikan kedua-dua bahu tertutup.',
          id: 'Berjalanlah seperti biasa pada setiap putaran, dan kedua bahu tetap tertutup.',
        },
        {
          en: "If your period starts during Tawaf, stop. Do Tawaf and Sa'i once you are pure. If it starts after Tawaf, go on to Sa'i and the hair cut.",
          ms: 'Jika haid datang semasa Tawaf, berhenti. Lakukan Tawaf dan Saie setelah suci. Jika haid datang selepas Tawaf, teruskan dengan Saie dan bergunting.',
          id: "Jika haid datang saat Tawaf, berhentilah. Lakukan Tawaf dan Sa'i setelah suci. Jika haid datang setelah Tawaf, lanjutkan dengan Sa'i dan memotong rambut.",
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "If your wudu breaks, go and renew it. Shafi'is and Hanafis then carry on from where they stopped. Malikis and Hanbalis start again.",
          ms: 'Jika wuduk batal, pergi dan perbaharuinya. Mazhab Syafie dan Hanafi menyambung dari tempat berhenti. Mazhab Maliki dan Hanbali memulakan semula.',
          id: "Jika wudu batal, pergilah berwudu lagi. Mazhab Syafi'i dan Hanafi melanjutkan dari tempat berhenti. Mazhab Maliki dan Hanbali mengulang dari awal.",
        },
        {
          en: "For Shafi'is, wudu breaks when the skin of a man and a woman who are not mahram touches, even husband and wife. For Hanafis it does not. For Malikis and Hanbalis it breaks only with desire.",
          ms: 'Dalam mazhab Syafie, wuduk batal apabila kulit lelaki dan wanita bukan mahram bersentuhan, termasuk suami isteri. Dalam mazhab Hanafi tidak batal. Dalam mazhab Maliki dan Hanbali, batal hanya jika bersyahwat.',
          id: "Dalam mazhab Syafi'i, wudu batal jika kulit laki-laki dan perempuan bukan mahram bersentuhan, termasuk suami istri. Dalam mazhab Hanafi tidak batal. Dalam mazhab Maliki dan Hanbali, batal hanya jika disertai syahwat.",
        },
        {
          en: 'Hanafis repeat an obligatory Tawaf when its count is in doubt. The other schools take the lower number.',
          ms: 'Mazhab Hanafi mengulangi Tawaf yang wajib jika bilangannya diragui. Mazhab lain mengambil bilangan yang lebih sedikit.',
          id: 'Mazhab Hanafi mengulang Tawaf yang wajib jika hitungannya diragukan. Mazhab lain mengambil hitungan yang lebih sedikit.',
        },
      ],
    },
  ],
};
