import type { RiteText } from './types';

export const TAYAMMUM: RiteText = {
  name: { en: 'Tayammum', ms: 'Tayamum', id: 'Tayamum' },
  summary: {
    en: 'Purifying with clean earth, when you cannot use water',
    ms: 'Bersuci dengan debu apabila air tidak dapat digunakan',
    id: 'Bersuci dengan debu saat air tidak dapat digunakan',
  },
  steps: [
    {
      title: {
        en: 'Check that it applies',
        ms: 'Pastikan ia dibenarkan',
        id: 'Pastikan dibolehkan',
      },
      text: {
        en: 'Use tayammum when there is no water, when the water is needed for drinking, or when using it would harm you.',
        ms: 'Bertayamum apabila tiada air, apabila air diperlukan untuk minum, atau apabila menggunakannya memudaratkan anda.',
        id: 'Bertayamumlah jika tidak ada air, jika air diperlukan untuk minum, atau jika memakainya membahayakan Anda.',
      },
    },
    {
      title: {
        en: 'Intend, and pat the earth',
        ms: 'Berniat dan tepuk debu',
        id: 'Berniat dan tepuk debu',
      },
      text: {
        en: 'Intend tayammum so that you may pray. Pat clean, dusty earth with both palms.',
        ms: 'Berniat tayamum untuk mengharuskan solat. Tepuk tanah yang suci dan berdebu dengan kedua-dua tapak tangan.',
        id: 'Berniatlah tayamum agar boleh salat. Tepuk tanah yang suci dan berdebu dengan kedua telapak tangan.',
      },
    },
    {
      title: { en: 'Wipe your face', ms: 'Sapu muka', id: 'Usap wajah' },
      text: {
        en: 'Pass your palms over your whole face.',
        ms: 'Sapukan tapak tangan ke seluruh muka.',
        id: 'Usapkan telapak tangan ke seluruh wajah.',
      },
    },
    {
      title: {
        en: 'Pat again, and wipe your arms',
        ms: 'Tepuk lagi dan sapu tangan',
        id: 'Tepuk lagi dan usap tangan',
      },
      text: {
        en: 'Pat the earth a second time. Wipe each arm up to and including the elbow.',
        ms: 'Tepuk debu kali kedua. Sapu setiap tangan hingga meliputi siku.',
        id: 'Tepuk debu untuk kedua kalinya. Usap setiap tangan sampai meliputi siku.',
      },
    },
  ],
  notes: [
    {
      kind: 'practical',
      items: [
        {
          en: 'Tayammum ends with anything that breaks wudu, and as soon as you can use water. It is the same for men and women.',
          ms: 'Tayamum batal dengan apa-apa yang membatalkan wuduk, dan sebaik sahaja air dapat digunakan. Caranya sama bagi lelaki dan wanita.',
          id: 'Tayamum batal oleh apa pun yang membatalkan wudu, dan begitu air dapat digunakan. Caranya sama bagi laki-laki dan perempuan.',
        },
      ],
    },
    {
      kind: 'schools',
      items: [
        {
          en: "These steps are the Shafi'i and Hanafi form. Hanbalis pat once, then wipe the face and the hands to the wrists. That is also the Maliki minimum.",
          ms: 'Langkah ini mengikut mazhab Syafie dan Hanafi. Mazhab Hanbali menepuk sekali, kemudian menyapu muka dan tangan hingga pergelangan. Itu juga kadar minimum mazhab Maliki.',
          id: "Langkah ini mengikuti mazhab Syafi'i dan Hanafi. Mazhab Hanbali menepuk sekali, lalu mengusap wajah dan tangan sampai pergelangan. Itu juga batas minimal mazhab Maliki.",
        },
        {
          en: "Shafi'is make a new tayammum for each obligatory prayer, after its time has begun. Hanafis and Malikis also accept bare stone in place of earth.",
          ms: 'Mazhab Syafie mewajibkan tayamum baharu bagi setiap solat fardu, selepas masuk waktunya. Mazhab Hanafi dan Maliki juga menerima batu sebagai ganti tanah.',
          id: "Mazhab Syafi'i mewajibkan tayamum baru untuk setiap salat fardu, setelah waktunya masuk. Mazhab Hanafi dan Maliki juga menerima batu sebagai pengganti tanah.",
        },
      ],
    },
  ],
};
