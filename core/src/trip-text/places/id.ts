import type { PlaceGuides } from './types';

export const id: PlaceGuides = {
  'extra-tawaf': {
    description:
      "Tujuh putaran mengelilingi Ka'bah dengan pakaian biasa, lalu salat dua rakaat. Tanpa sa'i.",
    advice:
      'Pastikan berwudu. Lantai dasar khusus untuk yang sedang umrah, dan putaran di lantai atas lebih jauh.',
  },
  'haram-quran': {
    description: "Satu jam yang tenang bersama Al-Qur'an di Masjidil Haram.",
    advice:
      'Niatkan iktikaf saat masuk. Pintu ditutup bila penuh, jadi tetaplah hingga salat berikutnya.',
  },
  'haram-night-prayer': {
    description: "Salat sunah di penghujung malam, di dekat Ka'bah.",
    advice: 'Tidurlah lebih awal dan bawa syal. Tunda ke malam lain jika Anda tidur larut.',
  },
  'haram-dzikir': {
    description: 'Tetap duduk setelah Subuh untuk zikir pagi, saat masjid mulai lengang.',
    advice: 'Zikir pagi tersedia di aplikasi ini, dan bisa dibaca tanpa sinyal.',
  },
  'haram-dua': {
    description: 'Waktu tenang untuk mendoakan diri sendiri dan mereka yang menitip doa.',
    advice: 'Bawa daftar nama, dan tetap di tempat Anda untuk salat berikutnya.',
  },
  'haram-study-circle': {
    description: 'Para ustaz mengadakan kajian terbuka di masjid, biasanya antara Magrib dan Isya.',
    advice:
      'Tanyakan kajian berbahasa Indonesia di pos bimbingan, atau mengajilah bersama rombongan.',
  },
  'umrah-tanim': {
    description:
      "Berihram lagi di Masjid Aisyah, titik terdekat di luar Tanah Haram, lalu kembali untuk tawaf, sa'i, dan tahalul.",
    advice:
      'Durasinya termasuk perjalanan. Ulama berbeda pendapat tentang mengulang umrah dalam satu safar. Paling ramai setelah Isya.',
  },
  'umrah-jiranah': {
    description:
      'Berihram di tempat Nabi berihram setelah Perang Hunain, di timur laut Makkah, lalu kembali untuk umrah.',
    advice:
      'Durasinya termasuk perjalanan. Rombongan sering singgah setelah Arafah, jadi bawa pakaian ihram. Ulama berbeda pendapat tentang mengulang umrah.',
  },
  hudaybiyyah: {
    description: 'Tempat Baiat Ridwan dan perjanjian dengan Quraisy, di jalan lama menuju Jeddah.',
    advice:
      'Persinggahan singkat yang minim peneduh. Di sini juga bisa berihram untuk umrah berikutnya.',
  },
  'birthplace-library': {
    description:
      'Sebuah perpustakaan kecil berdiri di lokasi yang diyakini sebagai tempat kelahiran Nabi.',
    advice: "Dilihat dari luar saja, di seberang pelataran sisi tempat sa'i.",
  },
  'masjid-jinn': {
    description: "Menandai tempat serombongan jin diriwayatkan menyimak bacaan Al-Qur'an Nabi.",
    advice: "Letaknya di sebelah Ma'la, dan mungkin hanya buka pada waktu salat.",
  },
  mualla: {
    description: 'Pemakaman tua Makkah, tempat Siti Khadijah dan keluarga Nabi lainnya dimakamkan.',
    advice:
      'Sekitar 20 menit jalan kaki dari Masjidil Haram. Pria masuk pada jam tertentu; wanita mengucap salam dari luar.',
  },
  'clock-tower-museum': {
    description:
      'Galeri tentang langit dan penentuan waktu, dengan balkon tinggi yang menghadap Masjidil Haram.',
    advice: 'Perlu tiket. Naik dengan lift. Tanyakan ke hotel apakah sedang buka.',
  },
  'gift-shopping': {
    description: 'Kurma, sajadah, dan parfum, di mal berpendingin udara di depan masjid.',
    advice: 'Belanjalah sebelum tawaf wada, dan periksa dulu jatah bagasi Anda.',
  },
  'hira-district': {
    description:
      'Pameran tentang wahyu pertama di kaki Jabal Nur, dengan pemandangan jalur ke Gua Hira.',
    advice: 'Pameran memerlukan tiket, dan mungkin tutup pada Jumat pagi. Tidak perlu mendaki.',
  },
  'hira-climb': {
    description: 'Gua di dekat puncak Jabal Nur, tempat turunnya wahyu pertama.',
    advice:
      'Hingga dua jam menaiki tangga curam yang tidak rata. Pergilah hanya jika bugar, saat subuh, dan bawa air. Ini bukan bagian dari umrah.',
  },
  'thawr-view': {
    description: 'Gunung yang guanya melindungi Nabi dan Abu Bakar di awal hijrah.',
    advice: 'Singgah sebentar di tepi jalan. Anda boleh tetap di kendaraan.',
  },
  'thawr-climb': {
    description: 'Gua tempat Nabi dan Abu Bakar bersembunyi selama tiga malam.',
    advice:
      'Dua sampai tiga jam mendaki, lebih berat daripada Hira: hanya untuk yang bugar. Mulailah saat subuh. Ini bukan bagian dari umrah.',
  },
  arafat: {
    description: 'Padang tempat jemaah haji wukuf, dengan Jabal Rahmah dan Masjid Namirah.',
    advice:
      'Minim peneduh, jadi bawa payung dan air. Tidak perlu mendaki bukit. Masjid Namirah biasanya tutup.',
  },
  'muzdalifah-mina': {
    description: 'Tanah lapang tempat jemaah haji mabit, lalu lembah tenda dan Jamarat.',
    advice: 'Dilihat dari kendaraan. Mina memerlukan izin pada musim haji.',
  },
  'two-mosques-exhibition': {
    description:
      'Pintu, tiang, dan naskah kuno dari kedua masjid, serta perlengkapan lama sumur Zamzam.',
    advice: 'Di dalam ruangan, dengan lantai datar. Rombongan mungkin perlu reservasi.',
  },
  'kiswa-factory': {
    description: "Tempat kain penutup Ka'bah ditenun dan disulam setiap tahun.",
    advice: 'Hanya dengan perjanjian. Letaknya di sebelah Museum Dua Masjid Suci.',
  },
  'kakiyah-market': {
    description: 'Pasar grosir di selatan pusat kota, untuk membeli oleh-oleh lusinan.',
    advice: 'Bawa uang tunai, dan sepakati ongkos taksi dulu. Kebanyakan kios tutup Jumat pagi.',
  },
  'taif-ibn-abbas': {
    description: 'Masjid utama Taif, dinamai menurut sepupu Nabi yang dimakamkan di sebelahnya.',
    advice:
      'Seluruh perjalanan memakan 8 sampai 10 jam, dan Taif lebih sejuk. Jalan pulang melewati mikat Qarnul Manazil.',
  },
  'taif-addas': {
    description:
      'Masjid kecil di dekat kebun tempat Addas memberikan anggur kepada Nabi setelah beliau ditolak penduduk Taif.',
    advice: 'Sering kali hanya dilihat dari luar.',
  },
  'taif-roses': {
    description: 'Lihat cara mawar Taif diolah menjadi air mawar dan minyak wangi.',
    advice: 'Musim panennya Maret dan April. Jangan mencoba parfum saat berihram.',
  },
  'taif-cable-car': {
    description: 'Menuruni tebing Al-Hada, di atas jalan yang berkelok.',
    advice: 'Perlu tiket. Tutup saat cuaca buruk atau perbaikan, jadi tanyakan dulu.',
  },
  'jeddah-balad': {
    description:
      'Rumah batu karang dan lorong pasar di pelabuhan tua tempat jemaah dahulu berlabuh.',
    advice:
      'Paling nyaman pada malam hari. Jeddah berada di dalam batas mikat, jadi jalan pulang tidak melewati mikat.',
  },
  'jeddah-corniche': {
    description: 'Tepi Laut Merah, dengan masjid putih yang dibangun di atas air.',
    advice: 'Datanglah menjelang matahari terbenam, dan salat Magrib di masjid itu.',
  },
  greeting: {
    description:
      'Melewati makam Rasulullah sambil mengucap salam kepada beliau, lalu kepada Abu Bakar dan Umar.',
    advice:
      'Rendahkan suara dan terus berjalan. Lorong depan khusus pria; wanita mengucap salam dari area wanita.',
  },
  rawdah: {
    description: 'Bagian masjid di antara rumah Nabi dan mimbar beliau.',
    advice:
      'Pesan lewat aplikasi Nusuk, dan datang 30 menit lebih awal di seberang pintu 37. Waktu di dalam 10 sampai 15 menit. Lansia boleh memakai kursi roda manual.',
  },
  'nabawi-quran': {
    description: "Satu jam yang tenang bersama Al-Qur'an di Masjid Nabawi.",
    advice: 'Ingat nomor pintu saat masuk, dan bawa alas kaki Anda.',
  },
  'nabawi-night-prayer': {
    description: 'Salat sunah di penghujung malam, saat masjid paling tenang.',
    advice: 'Tidurlah lebih awal. Malam musim dingin di Madinah menusuk, jadi kenakan baju hangat.',
  },
  'nabawi-dzikir': {
    description: 'Tetap duduk setelah Subuh untuk zikir pagi, saat payung di pelataran dibuka.',
    advice: 'Zikir pagi tersedia di aplikasi ini, dan bisa dibaca tanpa sinyal.',
  },
  'nabawi-dua': {
    description: 'Waktu tenang untuk berselawat dan berdoa.',
    advice: 'Menghadaplah ke kiblat saat berdoa, dan tetap di tempat Anda untuk salat berikutnya.',
  },
  'nabawi-study-circle': {
    description:
      'Kajian terbuka diadakan di berbagai sudut masjid, biasanya antara Magrib dan Isya.',
    advice:
      'Tanyakan kajian berbahasa Indonesia di pos bimbingan, atau mengajilah bersama rombongan.',
  },
  baqi: {
    description:
      'Pemakaman Madinah di sebelah masjid, tempat Utsman serta banyak keluarga dan sahabat Nabi dimakamkan.',
    advice:
      'Hanya pria yang boleh masuk; wanita mengucap salam dari luar. Makam-makamnya tidak bernama.',
  },
  ijabah: {
    description: 'Masjid tempat Nabi memohon tiga hal untuk umatnya, dan dua dikabulkan.',
    advice: 'Jaraknya 600 m jalan kaki dari Baqi.',
  },
  ghamamah: {
    description:
      'Tempat Nabi salat Id, berdekatan dengan masjid-masjid kecil Abu Bakar, Umar, dan Ali.',
    advice: 'Sering hanya buka pada waktu salat, tetapi mudah dilihat dari lapangan.',
  },
  saqifah: {
    description: 'Taman di tempat para sahabat memilih Abu Bakar sebagai khalifah pertama.',
    advice: 'Dilihat dari luar, di sebelah barat pelataran masjid.',
  },
  'seerah-museum': {
    description: 'Kehidupan Nabi dan kota beliau, ditampilkan lewat maket dan film.',
    advice:
      'Perlu tiket. Letaknya di sisi pelataran selatan. Mintalah pemandu berbahasa Indonesia.',
  },
  'date-market': {
    description: 'Kurma Ajwa dan kurma Madinah lainnya, dijual per kilo.',
    advice:
      'Cicipi sebelum membeli. Lokasinya mungkin pindah karena pembangunan, jadi tanyakan ke hotel.',
  },
  quba: {
    description: 'Masjid pertama yang didirikan Nabi. Beliau biasa mengunjunginya pada hari Sabtu.',
    advice:
      'Berwudulah di hotel, lalu salat dua rakaat di sana. Hindari waktu terlarang untuk salat sunah.',
  },
  'date-farm': {
    description: 'Kebun kurma di dekat Quba, dengan kurma untuk dicicipi dan tempat duduk.',
    advice: 'Ini terutama tempat belanja, dan Anda tidak harus membeli.',
  },
  'ghars-well': {
    description: 'Sumur yang dipugar di dekat Quba. Nabi diriwayatkan pernah meminum airnya.',
    advice:
      'Persinggahan singkat. Jam bukanya tidak diketahui, jadi mungkin hanya terlihat dari luar.',
  },
  uhud: {
    description: 'Medan perang di kaki Jabal Uhud, tempat Hamzah dan para syuhada dimakamkan.',
    advice:
      'Ucapkan salam dari luar pagar. Bukit pemanah tidak rata, dan Anda tidak perlu mendakinya.',
  },
  qiblatayn: {
    description: "Masjid yang dikenang karena perpindahan kiblat dari Baitulmaqdis ke Ka'bah.",
    advice: 'Buka pada semua waktu salat. Datanglah dalam keadaan berwudu untuk salat dua rakaat.',
  },
  khandaq: {
    description:
      "Masjid-masjid kecil di kaki Bukit Sala', tempat kaum muslim berjaga dalam Perang Khandaq.",
    advice: 'Sebagian harus lewat tangga, tetapi semuanya terlihat dari pelataran di bawah.',
  },
  'quran-complex': {
    description:
      "Percetakan Raja Fahd, yang mencetak Al-Qur'an dan terjemahannya untuk seluruh dunia.",
    advice: 'Tanyakan dulu soal reservasi, dan apakah wanita boleh masuk.',
  },
  'railway-museum': {
    description: 'Stasiun zaman Utsmani, tempat kereta jemaah dari Damaskus dahulu tiba.',
    advice: 'Jam bukanya tidak tentu, jadi tanyakan dulu.',
  },
  'dar-al-madinah': {
    description: 'Maket menunjukkan perkembangan kota dan masjidnya sejak zaman Nabi.',
    advice: 'Perlu tiket. Pastikan sedang buka, terutama pada hari Jumat.',
  },
  badr: {
    description: 'Medan perang besar pertama dalam Islam, dan makam para syuhadanya.',
    advice: 'Jaraknya 150 km, dua jam sekali jalan, dan minim peneduh. Bawa sarapan dan air.',
  },
};
