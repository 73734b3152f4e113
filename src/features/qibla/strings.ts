import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('qibla', {
  en: {
    title: 'Qibla',
    changePlace: 'Change place',
    bearing: 'Qibla bearing',
    fromNorth: 'clockwise from true north',
    distance: 'To the Kaaba',
    needle: 'Qibla needle',
    turn: { left: 'Turn left', right: 'Turn right', aligned: 'You are facing the Qibla' },
    hint: 'Hold the phone flat, away from metal and magnets. If the needle wanders, move the phone in a figure of eight.',
    magneticNorth:
      'This compass follows magnetic north, which differs from true north by a few degrees in Southeast Asia and Arabia, and by more elsewhere.',
    calibrate: {
      title: 'Calibrate the compass',
      message: 'Move the phone in a figure of eight, away from metal and magnets.',
    },
    noCompass: {
      title: 'No compass on this device',
      message:
        'Use this bearing with another compass, or look for the Qibla mark in your room or mosque.',
    },
    faceKaaba: 'Face the Kaaba',
    besideKaaba:
      'You are beside it, so you need no compass. If it is out of sight, follow the prayer rows.',
    positionTooCoarse:
      'This close to it, the direction depends on exactly where you stand. Follow the prayer rows, or turn on precise location.',
    useLocation: 'Use my exact location',
    cardinal: { north: 'N', east: 'E', south: 'S', west: 'W' },
  },
  ms: {
    title: 'Kiblat',
    changePlace: 'Tukar tempat',
    bearing: 'Arah kiblat',
    fromNorth: 'ikut arah jam dari utara benar',
    distance: 'Ke Kaabah',
    needle: 'Jarum kiblat',
    turn: { left: 'Pusing ke kiri', right: 'Pusing ke kanan', aligned: 'Anda menghadap kiblat' },
    hint: 'Pegang telefon mendatar, jauh dari logam dan magnet. Jika jarum tidak tetap, gerakkan telefon membentuk angka lapan.',
    magneticNorth:
      'Kompas ini mengikut utara magnet, yang berbeza beberapa darjah daripada utara benar di Asia Tenggara dan Tanah Arab, dan lebih lagi di tempat lain.',
    calibrate: {
      title: 'Tentukur kompas',
      message: 'Gerakkan telefon membentuk angka lapan, jauh dari logam dan magnet.',
    },
    noCompass: {
      title: 'Tiada kompas pada peranti ini',
      message: 'Gunakan arah ini dengan kompas lain, atau cari tanda kiblat di bilik atau masjid.',
    },
    faceKaaba: 'Menghadaplah ke Kaabah',
    besideKaaba:
      'Anda berada di sisinya, jadi kompas tidak diperlukan. Jika ia tidak kelihatan, ikut saf solat.',
    positionTooCoarse:
      'Pada jarak sedekat ini, arahnya bergantung pada tempat anda berdiri. Ikut saf solat, atau hidupkan lokasi tepat.',
    useLocation: 'Guna lokasi tepat saya',
    cardinal: { north: 'U', east: 'T', south: 'S', west: 'B' },
  },
  id: {
    title: 'Kiblat',
    changePlace: 'Ganti tempat',
    bearing: 'Arah kiblat',
    fromNorth: 'searah jarum jam dari utara sejati',
    distance: "Ke Ka'bah",
    needle: 'Jarum kiblat',
    turn: { left: 'Putar ke kiri', right: 'Putar ke kanan', aligned: 'Anda menghadap kiblat' },
    hint: 'Pegang ponsel mendatar, jauh dari logam dan magnet. Jika jarum tidak stabil, gerakkan ponsel membentuk angka delapan.',
    magneticNorth:
      'Kompas ini mengikuti utara magnetis, yang berbeda beberapa derajat dari utara sejati di Asia Tenggara dan Arab, dan lebih besar di tempat lain.',
    calibrate: {
      title: 'Kalibrasi kompas',
      message: 'Gerakkan ponsel membentuk angka delapan, jauh dari logam dan magnet.',
    },
    noCompass: {
      title: 'Tidak ada kompas di perangkat ini',
      message: 'Gunakan arah ini dengan kompas lain, atau cari tanda kiblat di kamar atau masjid.',
    },
    faceKaaba: "Menghadaplah ke Ka'bah",
    besideKaaba:
      'Anda berada di dekatnya, jadi kompas tidak diperlukan. Jika tidak terlihat, ikuti saf salat.',
    positionTooCoarse:
      'Pada jarak sedekat ini, arahnya bergantung pada tempat Anda berdiri. Ikuti saf salat, atau aktifkan lokasi akurat.',
    useLocation: 'Gunakan lokasi akurat saya',
    cardinal: { north: 'U', east: 'T', south: 'S', west: 'B' },
  },
});
