import { defineStrings } from '@/platform/i18n';

export const [useCounterStrings] = defineStrings('round-counter', {
  en: {
    roundsCompleted: '{{completed}} of 7 rounds done',
    lengthsCompleted: '{{completed}} of 7 lengths done',
    complete: 'All seven are complete',
    headingTo: {
      blackStone: 'Now in round {{number}}',
      marwah: 'Now: Safa to Marwah',
      safa: 'Now: Marwah to Safa',
    },
    tapAt: {
      blackStone: 'Tap as each round ends',
      marwah: 'Tap when you reach Marwah',
      safa: 'Tap when you reach Safa',
    },
    notStarted: 'Not started',
    lastCounted: 'Last tap {{ago}}',
    duas: 'Duas',
    reset: 'Reset',
    resetQuestion: 'Reset the count?',
    resetWarning: 'Your count of {{completed}} will go back to zero.',
    oldCount: 'This count is from {{ago}}. If you are starting again, tap Reset.',
    doubleTap: 'Your last two taps were moments apart. If one was a mistake, tap Undo.',
    keepCount: 'Keep my count',
    guidance: {
      tawafStart:
        'Start at the Black Stone with “Allahu akbar”. Keep the Kaaba on your left. Men take short, quick steps.',
      tawafRaml:
        "Say “Allahu akbar” at the Black Stone. Men take short, quick steps. Stay outside Hijr Isma'il.",
      tawafWalk:
        "Say “Allahu akbar” at the Black Stone. Walk at a normal pace, outside Hijr Isma'il. Say any dua.",
      tawafComplete: "Men cover the shoulder. Pray two rak'ahs and drink Zamzam, then go to Safa.",
      farewellStart:
        'Start at the Black Stone with “Allahu akbar”. Keep the Kaaba on your left, and walk at a normal pace.',
      farewellComplete: "Pray two rak'ahs, then set out. No Sa'i follows this Tawaf.",
      saiFromSafa:
        'On Safa, face the Kaaba and say the dzikir three times. Men jog between the green lights.',
      saiFromMarwah:
        'On Marwah, face the Kaaba and say the dzikir three times. Men jog between the green lights.',
      saiComplete: 'You have finished at Marwah. You are in ihram until your hair is cut.',
    },
  },
  ms: {
    roundsCompleted: '{{completed}} daripada 7 pusingan selesai',
    lengthsCompleted: '{{completed}} daripada 7 perjalanan selesai',
    complete: 'Ketujuh-tujuhnya selesai',
    headingTo: {
      blackStone: 'Kini pusingan ke-{{number}}',
      marwah: 'Kini: Safa ke Marwah',
      safa: 'Kini: Marwah ke Safa',
    },
    tapAt: {
      blackStone: 'Ketik di akhir pusingan',
      marwah: 'Ketik apabila tiba di Marwah',
      safa: 'Ketik apabila tiba di Safa',
    },
    notStarted: 'Belum bermula',
    lastCounted: 'Dikira {{ago}}',
    duas: 'Doa',
    reset: 'Set semula',
    resetQuestion: 'Set semula kiraan?',
    resetWarning: 'Kiraan anda, iaitu {{completed}}, akan kembali ke sifar.',
    oldCount: 'Kiraan ini dibuat {{ago}}. Jika anda baru bermula, set semula dahulu.',
    doubleTap: 'Dua ketikan terakhir sangat rapat. Jika salah satunya tersilap, buat asal.',
    keepCount: 'Kekalkan kiraan',
    guidance: {
      tawafStart:
        'Mula di Hajar Aswad dengan “Allahu akbar”. Kaabah di sebelah kiri. Lelaki melangkah pendek dan pantas.',
      tawafRaml:
        'Ucap “Allahu akbar” di Hajar Aswad. Lelaki melangkah pendek dan pantas. Kekal di luar Hijir Ismail.',
      tawafWalk:
        'Ucap “Allahu akbar” di Hajar Aswad. Berjalan biasa, di luar Hijir Ismail. Baca apa-apa doa.',
      tawafComplete:
        'Lelaki menutup bahu. Solat dua rakaat dan minum air Zamzam, kemudian pergi ke Safa.',
      farewellStart:
        'Mula di Hajar Aswad dengan “Allahu akbar”. Kaabah di sebelah kiri, dan berjalan seperti biasa.',
      farewellComplete: 'Solat dua rakaat, kemudian berangkat. Tiada Saie selepas Tawaf ini.',
      saiFromSafa:
        'Di Safa, menghadap Kaabah dan baca zikir tiga kali. Lelaki berlari anak di antara lampu hijau.',
      saiFromMarwah:
        'Di Marwah, menghadap Kaabah dan baca zikir tiga kali. Lelaki berlari anak di antara lampu hijau.',
      saiComplete: 'Anda telah tamat di Marwah. Anda masih dalam ihram sehingga rambut dipotong.',
    },
  },
  id: {
    roundsCompleted: '{{completed}} dari 7 putaran selesai',
    lengthsCompleted: '{{completed}} dari 7 lintasan selesai',
    complete: 'Ketujuhnya sudah selesai',
    headingTo: {
      blackStone: 'Kini putaran ke-{{number}}',
      marwah: 'Kini: Safa ke Marwah',
      safa: 'Kini: Marwah ke Safa',
    },
    tapAt: {
      blackStone: 'Ketuk di akhir putaran',
      marwah: 'Ketuk saat tiba di Marwah',
      safa: 'Ketuk saat tiba di Safa',
    },
    notStarted: 'Belum dimulai',
    lastCounted: 'Dihitung {{ago}}',
    duas: 'Doa',
    reset: 'Atur ulang',
    resetQuestion: 'Atur ulang hitungan?',
    resetWarning: 'Hitungan Anda, yaitu {{completed}}, akan kembali ke nol.',
    oldCount: 'Hitungan ini dari {{ago}}. Jika Anda baru mulai, atur ulang dahulu.',
    doubleTap: 'Dua ketukan terakhir sangat berdekatan. Jika salah satunya keliru, urungkan.',
    keepCount: 'Pertahankan hitungan',
    guidance: {
      tawafStart:
        "Mulai di Hajar Aswad dengan “Allahu akbar”. Ka'bah di sebelah kiri. Laki-laki melangkah pendek dan cepat.",
      tawafRaml:
        'Ucapkan “Allahu akbar” di Hajar Aswad. Laki-laki melangkah pendek dan cepat. Tetap di luar Hijir Ismail.',
      tawafWalk:
        'Ucapkan “Allahu akbar” di Hajar Aswad. Berjalan biasa, di luar Hijir Ismail. Baca doa apa saja.',
      tawafComplete:
        'Laki-laki menutup bahu. Salat dua rakaat dan minum air Zamzam, lalu menuju Safa.',
      farewellStart:
        "Mulai di Hajar Aswad dengan “Allahu akbar”. Ka'bah di sebelah kiri, dan berjalanlah seperti biasa.",
      farewellComplete: "Salat dua rakaat, lalu berangkat. Tidak ada Sa'i setelah Tawaf ini.",
      saiFromSafa:
        "Di Safa, menghadap Ka'bah dan baca zikir tiga kali. Laki-laki berlari kecil di antara lampu hijau.",
      saiFromMarwah:
        "Di Marwah, menghadap Ka'bah dan baca zikir tiga kali. Laki-laki berlari kecil di antara lampu hijau.",
      saiComplete: 'Anda sudah selesai di Marwah. Anda masih dalam ihram sampai rambut dipotong.',
    },
  },
});
