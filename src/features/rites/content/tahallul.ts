import type { RiteText } from './types';

export const TAHALLUL: RiteText = {
  name: { en: 'Hair cut (Tahallul)', ms: 'Tahallul', id: 'Tahalul' },
  summary: {
    en: 'Shave or trim, and your Umrah is complete',
    ms: 'Bercukur atau bergunting, dan Umrah anda selesai',
    id: 'Cukur atau potong rambut, dan Umrah Anda selesai',
  },
  steps: [
    {
      title: {
        en: "Finish Sa'i first",
        ms: 'Selesaikan Saie dahulu',
        id: "Selesaikan Sa'i dahulu",
      },
      text: {
        en: 'Every rule of ihram still applies until your hair has been cut. Do not change into ordinary clothes or use perfume yet.',
        ms: 'Semua larangan ihram masih terpakai sehingga rambut dipotong. Jangan salin pakaian biasa atau memakai wangian dahulu.',
        id: 'Semua larangan ihram masih berlaku sampai rambut dipotong. Jangan dulu berganti pakaian biasa atau memakai wewangian.',
      },
    },
    {
      title: { en: 'Cut your hair', ms: 'Potong rambut', id: 'Potong rambut' },
      text: {
        en: "A man shaves his head, which is better, or trims his hair all over. A woman gathers her hair and cuts about a fingertip's length from the ends.",
        ms: 'Lelaki mencukur kepala, dan ini lebih afdal, atau memendekkan seluruh rambut. Wanita mengumpulkan rambut dan menggunting hujungnya kira-kira seruas jari.',
        id: 'Laki-laki mencukur habis rambutnya, dan ini lebih utama, atau memendekkan seluruhnya. Perempuan mengumpulkan rambut dan memotong ujungnya kira-kira seruas jari.',
      },
    },
    {
      title: {
        en: 'Your Umrah is complete',
        ms: 'Umrah anda selesai',
        id: 'Umrah Anda selesai',
      },
      text: {
        en: 'Ihram has ended, and its rules no longer apply. May Allah accept your Umrah.',
        ms: 'Ihram telah tamat, dan larangannya tidak lagi terpakai. Semoga Allah menerima Umrah anda.',
        id: 'Ihram telah berakhir, dan larangannya tidak berlaku lagi. Semoga Allah menerima Umrah Anda.',
      },
    },
  ],
  notes: [
    {
      kind: 'women',
      items: [
        {
          en: 'A woman does not shave. Cut your hair where unrelated men cannot see it.',
          ms: 'Wanita tidak bercukur. Gunting rambut di tempat yang tidak dilihat lelaki bukan mahram.',
          id: 'Perempuan tidak mencukur habis. Potonglah rambut di tempat yang tidak terlihat laki-laki bukan mahram.',
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "The least that counts is three hairs for Shafi'is, a quarter of the head for Hanafis, and most or all of the head for Malikis and Hanbalis. Trimming all over satisfies every school.",
          ms: 'Kadar minimum ialah tiga helai dalam mazhab Syafie, suku kepala dalam mazhab Hanafi, dan kebanyakan atau seluruh kepala dalam mazhab Maliki dan Hanbali. Memendekkan seluruh rambut memenuhi semua mazhab.',
          id: "Batas minimalnya tiga helai dalam mazhab Syafi'i, seperempat kepala dalam mazhab Hanafi, dan sebagian besar atau seluruh kepala dalam mazhab Maliki dan Hanbali. Memendekkan seluruh rambut memenuhi semua mazhab.",
        },
      ],
    },
  ],
};
