import type { RiteText } from './types';

export const TRAVELLERS_PRAYER: RiteText = {
  name: { en: "The traveller's prayer", ms: 'Solat musafir', id: 'Salat musafir' },
  summary: {
    en: 'When you may shorten and join prayers',
    ms: 'Bila solat boleh diqasar dan dijamak',
    id: 'Kapan salat boleh diqasar dan dijamak',
  },
  steps: [
    {
      title: {
        en: 'Check the journey',
        ms: 'Semak jarak perjalanan',
        id: 'Periksa jarak perjalanan',
      },
      text: {
        en: 'The journey must be about 80 km or more. You count as a traveller once you have left your own town.',
        ms: 'Perjalanan mestilah kira-kira 80 km atau lebih. Anda dikira musafir setelah melepasi sempadan tempat tinggal.',
        id: 'Perjalanan harus sekitar 80 km atau lebih. Anda terhitung musafir setelah melewati batas tempat tinggal.',
      },
    },
    {
      title: { en: 'Check your stay', ms: 'Semak tempoh tinggal', id: 'Periksa lama tinggal' },
      text: {
        en: "For Shafi'is, if you plan to stay in one city for four days or more, not counting the days you arrive and leave, you stop being a traveller on arrival. Five nights in Makkah or Madinah already reach this limit. Pray in full there, each prayer in its own time.",
        ms: 'Dalam mazhab Syafie, jika anda berniat tinggal di satu kota empat hari atau lebih, tidak termasuk hari tiba dan hari bertolak, status musafir tamat sebaik tiba. Lima malam di Makkah atau Madinah sudah mencapai had ini. Solatlah dengan sempurna di sana, setiap satu dalam waktunya.',
        id: "Dalam mazhab Syafi'i, jika Anda berniat tinggal di satu kota empat hari atau lebih, di luar hari tiba dan hari berangkat, status musafir berakhir begitu tiba. Lima malam di Makkah atau Madinah sudah mencapai batas ini. Salatlah dengan sempurna di sana, masing-masing pada waktunya.",
      },
    },
    {
      title: { en: 'Shorten (qasr)', ms: 'Qasar', id: 'Qasar' },
      text: {
        en: "Intend to shorten as you begin, and pray Dhuhr, Asr and Isha as two rak'ahs each. Fajr and Maghrib are never shortened.",
        ms: 'Berniat qasar ketika memulakan solat, dan tunaikan Zohor, Asar dan Isyak dua rakaat setiap satu. Subuh dan Maghrib tidak boleh diqasar.',
        id: 'Berniatlah qasar saat memulai salat, dan kerjakan Zuhur, Asar, dan Isya masing-masing dua rakaat. Subuh dan Magrib tidak boleh diqasar.',
      },
    },
    {
      title: { en: 'Join at the earlier time', ms: 'Jamak takdim', id: 'Jamak takdim' },
      text: {
        en: 'You may pray Asr with Dhuhr in the time of Dhuhr, or Isha with Maghrib in the time of Maghrib. Keep their order, intend to join during the first prayer, and leave no gap between them. Fajr is never joined.',
        ms: 'Anda boleh menunaikan Asar bersama Zohor dalam waktu Zohor, atau Isyak bersama Maghrib dalam waktu Maghrib. Ikut tertibnya, berniat jamak dalam solat pertama, dan jangan berjeda di antaranya. Subuh tidak boleh dijamak.',
        id: 'Anda boleh mengerjakan Asar bersama Zuhur pada waktu Zuhur, atau Isya bersama Magrib pada waktu Magrib. Jaga urutannya, berniat jamak dalam salat pertama, dan jangan ada jeda di antaranya. Subuh tidak boleh dijamak.',
      },
    },
    {
      title: {
        en: 'Or join at the later time',
        ms: 'Atau jamak takhir',
        id: 'Atau jamak takhir',
      },
      text: {
        en: "You may instead pray the pair in the time of Asr, or of Isha. Intend this before the first prayer's time runs out.",
        ms: 'Anda juga boleh menunaikan kedua-duanya dalam waktu Asar, atau waktu Isyak. Berniatlah sebelum waktu solat pertama tamat.',
        id: 'Anda juga boleh mengerjakan keduanya pada waktu Asar, atau waktu Isya. Berniatlah sebelum waktu salat pertama habis.',
      },
    },
  ],
  notes: [
    {
      kind: 'practical',
      items: [
        {
          en: 'Behind a resident imam, as in both holy mosques, always pray in full. These rules are the same for men and women.',
          ms: 'Di belakang imam yang bermukim, seperti di kedua-dua masjid suci, sentiasa solat dengan sempurna. Hukum ini sama bagi lelaki dan wanita.',
          id: 'Di belakang imam yang mukim, seperti di kedua masjid suci, selalu salat dengan sempurna. Ketentuan ini sama bagi laki-laki dan perempuan.',
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: 'The limit on a stay is about four days for Malikis and Hanbalis, and fifteen for Hanafis.',
          ms: 'Had tempoh tinggal ialah kira-kira empat hari dalam mazhab Maliki dan Hanbali, dan lima belas hari dalam mazhab Hanafi.',
          id: 'Batas lama tinggal sekitar empat hari dalam mazhab Maliki dan Hanbali, dan lima belas hari dalam mazhab Hanafi.',
        },
        {
          en: 'Hanafis hold that a traveller must shorten, and they do not join prayers for travel.',
          ms: 'Mazhab Hanafi mewajibkan musafir mengqasar, dan tidak menjamak solat kerana musafir.',
          id: 'Mazhab Hanafi mewajibkan musafir mengqasar, dan tidak menjamak salat karena safar.',
        },
      ],
    },
  ],
};
