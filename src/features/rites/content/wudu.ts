import type { RiteText } from './types';

export const WUDU: RiteText = {
  name: { en: 'Wudu', ms: 'Wuduk', id: 'Wudu' },
  summary: {
    en: 'The washing before prayer and Tawaf',
    ms: 'Bersuci sebelum solat dan Tawaf',
    id: 'Bersuci sebelum salat dan Tawaf',
  },
  steps: [
    {
      title: {
        en: 'Intend, and say Bismillah',
        ms: 'Berniat dan baca Bismillah',
        id: 'Berniat dan baca Bismillah',
      },
      text: {
        en: 'Intend wudu in your heart, and hold that intention as you begin to wash your face.',
        ms: 'Niatkan wuduk di dalam hati, dan hadirkan niat itu ketika mula membasuh muka.',
        id: 'Niatkan wudu di dalam hati, dan hadirkan niat itu saat mulai membasuh wajah.',
      },
      duaIds: ['wudu-before'],
    },
    {
      title: {
        en: 'Hands, mouth and nose',
        ms: 'Tangan, mulut dan hidung',
        id: 'Tangan, mulut, dan hidung',
      },
      text: {
        en: 'Wash your hands, rinse your mouth, then rinse your nose, three times each.',
        ms: 'Basuh tangan, berkumur, kemudian bersihkan hidung, tiga kali setiap satu.',
        id: 'Basuh tangan, berkumur, lalu bersihkan hidung, masing-masing tiga kali.',
      },
    },
    {
      title: { en: 'Face', ms: 'Muka', id: 'Wajah' },
      text: {
        en: 'Wash your whole face three times.',
        ms: 'Basuh seluruh muka tiga kali.',
        id: 'Basuh seluruh wajah tiga kali.',
      },
    },
    {
      title: { en: 'Arms', ms: 'Tangan hingga siku', id: 'Tangan sampai siku' },
      text: {
        en: 'Wash from the fingertips up to and including the elbow, three times. Do the right arm first.',
        ms: 'Basuh dari hujung jari hingga meliputi siku, tiga kali. Dahulukan yang kanan.',
        id: 'Basuh dari ujung jari sampai meliputi siku, tiga kali. Dahulukan yang kanan.',
      },
    },
    {
      title: { en: 'Head and ears', ms: 'Kepala dan telinga', id: 'Kepala dan telinga' },
      text: {
        en: 'Wipe your head once with wet hands, then clean your ears.',
        ms: 'Sapu kepala sekali dengan tangan yang basah, kemudian bersihkan telinga.',
        id: 'Usap kepala satu kali dengan tangan basah, lalu bersihkan telinga.',
      },
    },
    {
      title: { en: 'Feet', ms: 'Kaki', id: 'Kaki' },
      text: {
        en: 'Wash each foot up to and including the ankle, three times. Do the right foot first.',
        ms: 'Basuh setiap kaki hingga meliputi buku lali, tiga kali. Dahulukan yang kanan.',
        id: 'Basuh setiap kaki sampai meliputi mata kaki, tiga kali. Dahulukan yang kanan.',
      },
    },
    {
      title: {
        en: 'Finish with the shahadah',
        ms: 'Akhiri dengan syahadah',
        id: 'Akhiri dengan syahadat',
      },
      text: {
        en: 'When you have finished, say this.',
        ms: 'Setelah selesai, baca bacaan ini.',
        id: 'Setelah selesai, bacalah bacaan ini.',
      },
      duaIds: ['wudu-after-shahadah'],
    },
  ],
  notes: [
    {
      kind: 'practical',
      items: [
        {
          en: 'Wudu breaks when you use the toilet, pass wind, sleep lying down or lose consciousness.',
          ms: 'Wuduk batal apabila anda membuang air, kentut, tidur berbaring atau hilang kesedaran.',
          id: 'Wudu batal jika Anda buang air, buang angin, tidur berbaring, atau hilang kesadaran.',
        },
      ],
    },
    {
      kind: 'women',
      items: [
        {
          en: 'The steps are the same. Take off nail varnish first, so that water reaches the nails.',
          ms: 'Langkahnya sama. Tanggalkan pengilat kuku dahulu supaya air sampai ke kuku.',
          id: 'Langkahnya sama. Hapus dahulu cat kuku agar air mengenai kuku.',
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "Shafi'is accept wiping any part of the head, Hanafis a quarter, and Malikis and Hanbalis only the whole of it.",
          ms: 'Mazhab Syafie menerima sapuan pada mana-mana bahagian kepala, Hanafi suku kepala, manakala Maliki dan Hanbali seluruh kepala.',
          id: "Mazhab Syafi'i menerima usapan pada bagian kepala mana pun, Hanafi seperempatnya, sedangkan Maliki dan Hanbali seluruhnya.",
        },
        {
          en: "Shafi'is and Hanbalis require this order. Malikis and Hanbalis allow no long pause. Malikis also require rubbing, and Hanbalis the mouth and nose.",
          ms: 'Mazhab Syafie dan Hanbali mewajibkan tertib. Maliki dan Hanbali tidak membenarkan jeda yang lama. Maliki juga mewajibkan menggosok, dan Hanbali mewajibkan mulut dan hidung.',
          id: "Mazhab Syafi'i dan Hanbali mewajibkan tertib. Maliki dan Hanbali tidak membolehkan jeda yang lama. Maliki juga mewajibkan menggosok, dan Hanbali mewajibkan mulut dan hidung.",
        },
        {
          en: 'Touching the private parts with a bare hand breaks wudu, except for Hanafis. Flowing blood breaks it for Hanafis, and for Hanbalis if there is much.',
          ms: 'Menyentuh kemaluan tanpa lapik membatalkan wuduk, kecuali dalam mazhab Hanafi. Darah yang mengalir membatalkannya dalam mazhab Hanafi, dan dalam mazhab Hanbali jika banyak.',
          id: 'Menyentuh kemaluan tanpa penghalang membatalkan wudu, kecuali dalam mazhab Hanafi. Darah yang mengalir membatalkannya dalam mazhab Hanafi, dan dalam mazhab Hanbali jika banyak.',
        },
        {
          en: "For Shafi'is, skin contact between a man and a woman who are not mahram also breaks it, even between husband and wife.",
          ms: 'Dalam mazhab Syafie, sentuhan kulit antara lelaki dan wanita bukan mahram juga membatalkannya, termasuk suami isteri.',
          id: "Dalam mazhab Syafi'i, sentuhan kulit antara laki-laki dan perempuan bukan mahram juga membatalkannya, termasuk suami istri.",
        },
      ],
    },
  ],
};
