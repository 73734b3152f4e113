import type { RiteText } from './types';

export const GHUSL: RiteText = {
  name: { en: 'Ghusl', ms: 'Mandi wajib', id: 'Mandi wajib' },
  summary: {
    en: 'The full bath that restores purity',
    ms: 'Mandi untuk mengangkat hadas besar',
    id: 'Mandi untuk menghilangkan hadas besar',
  },
  steps: [
    {
      title: {
        en: 'Intend, and say Bismillah',
        ms: 'Berniat dan baca Bismillah',
        id: 'Berniat dan baca Bismillah',
      },
      text: {
        en: 'Intend in your heart to become pure, and hold that intention as you begin to wash.',
        ms: 'Niatkan di dalam hati untuk mengangkat hadas besar, dan hadirkan niat itu ketika mula membasuh.',
        id: 'Niatkan di dalam hati untuk menghilangkan hadas besar, dan hadirkan niat itu saat mulai membasuh.',
      },
    },
    {
      title: { en: 'Clean yourself', ms: 'Bersihkan diri', id: 'Bersihkan diri' },
      text: {
        en: 'Wash your hands, then your private parts.',
        ms: 'Basuh tangan, kemudian kemaluan.',
        id: 'Basuh tangan, lalu kemaluan.',
      },
    },
    {
      title: { en: 'Make wudu', ms: 'Ambil wuduk', id: 'Berwudu' },
      text: {
        en: 'Make wudu as you would for prayer.',
        ms: 'Ambil wuduk seperti untuk solat.',
        id: 'Berwudulah seperti untuk salat.',
      },
    },
    {
      title: { en: 'Wash your head', ms: 'Basuh kepala', id: 'Basuh kepala' },
      text: {
        en: 'Pour water over your head three times, and work it down to the roots of the hair.',
        ms: 'Jirus air ke kepala tiga kali, dan ratakan hingga ke pangkal rambut.',
        id: 'Siramkan air ke kepala tiga kali, dan ratakan sampai ke pangkal rambut.',
      },
    },
    {
      title: {
        en: 'Wash your whole body',
        ms: 'Basuh seluruh badan',
        id: 'Basuh seluruh tubuh',
      },
      text: {
        en: 'Let water run over every part, and leave no place dry.',
        ms: 'Alirkan air ke setiap bahagian, dan jangan biarkan mana-mana tempat kering.',
        id: 'Alirkan air ke setiap bagian, dan jangan biarkan ada yang kering.',
      },
    },
  ],
  notes: [
    {
      kind: 'practical',
      items: [
        {
          en: 'Ghusl is needed after sexual intercourse or orgasm. The least that counts is the intention, and water over the whole body, with the mouth and nose.',
          ms: 'Mandi wajib diperlukan selepas bersetubuh atau keluar mani. Kadar minimumnya ialah niat dan meratakan air ke seluruh badan, berserta mulut dan hidung.',
          id: 'Mandi wajib diperlukan setelah bersetubuh atau keluar mani. Batas minimalnya adalah niat dan meratakan air ke seluruh tubuh, beserta mulut dan hidung.',
        },
      ],
    },
    {
      kind: 'women',
      items: [
        {
          en: 'Ghusl is also needed when a period, or bleeding after childbirth, has ended.',
          ms: 'Mandi wajib juga diperlukan setelah haid atau nifas berhenti.',
          id: 'Mandi wajib juga diperlukan setelah haid atau nifas berhenti.',
        },
        {
          en: "Braids may stay tied if water reaches the roots. Shafi'is undo them if water cannot soak through.",
          ms: 'Tocang boleh dibiarkan terikat jika air sampai ke pangkal rambut. Dalam mazhab Syafie, ia perlu dibuka jika air tidak dapat meresap.',
          id: "Kepangan boleh tetap terikat jika air sampai ke pangkal rambut. Dalam mazhab Syafi'i, kepangan harus dibuka jika air tidak dapat meresap.",
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "Rinsing the mouth and nose is obligatory for Hanafis and Hanbalis, and recommended for Shafi'is and Malikis.",
          ms: 'Berkumur dan membersihkan hidung adalah wajib dalam mazhab Hanafi dan Hanbali, dan sunat dalam mazhab Syafie dan Maliki.',
          id: "Berkumur dan membersihkan hidung hukumnya wajib dalam mazhab Hanafi dan Hanbali, dan sunah dalam mazhab Syafi'i dan Maliki.",
        },
      ],
    },
  ],
};
