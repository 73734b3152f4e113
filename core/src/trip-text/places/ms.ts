import type { PlaceGuides } from './types';

export const ms: PlaceGuides = {
  'extra-tawaf': {
    description:
      'Tujuh pusingan mengelilingi Kaabah dengan pakaian biasa, diikuti solat dua rakaat. Tiada saie.',
    advice:
      'Pastikan berwuduk. Aras bawah dikhaskan untuk jemaah umrah, dan pusingan di aras atas lebih jauh.',
  },
  'haram-quran': {
    description: 'Sejam yang tenang bersama al-Quran di Masjidil Haram.',
    advice:
      'Berniat iktikaf semasa masuk. Pintu ditutup apabila penuh, jadi tunggulah hingga solat berikutnya.',
  },
  'haram-night-prayer': {
    description: 'Solat sunat pada penghujung malam, berhampiran Kaabah.',
    advice: 'Tidur awal dan bawa selendang. Tangguhkan ke malam lain jika anda tidur lewat.',
  },
  'haram-dzikir': {
    description: 'Kekal duduk selepas Subuh untuk berzikir pagi, sementara masjid semakin lengang.',
    advice: 'Zikir pagi ada dalam aplikasi ini, dan boleh dibaca tanpa internet.',
  },
  'haram-dua': {
    description: 'Waktu tenang untuk berdoa bagi diri sendiri dan mereka yang berkirim doa.',
    advice: 'Bawa senarai nama, dan kekal di tempat anda untuk solat berikutnya.',
  },
  'haram-study-circle': {
    description:
      'Para guru mengadakan kuliah terbuka di masjid, lazimnya antara Maghrib dan Isyak.',
    advice:
      'Tanya di kaunter bimbingan tentang kuliah dalam bahasa anda, atau bertadarus bersama kumpulan.',
  },
  'umrah-tanim': {
    description:
      'Berihram semula di Masjid Aisyah, tempat terdekat di luar Tanah Haram, kemudian kembali untuk tawaf, saie dan tahalul.',
    advice:
      'Tempohnya termasuk perjalanan. Ulama berbeza pendapat tentang mengulang umrah dalam satu perjalanan. Paling sesak selepas Isyak.',
  },
  'umrah-jiranah': {
    description:
      'Berihram di tempat Nabi berihram selepas Perang Hunain, di timur laut Makkah, kemudian kembali untuk umrah.',
    advice:
      'Tempohnya termasuk perjalanan. Rombongan sering singgah selepas Arafah, jadi bawa pakaian ihram. Ulama berbeza pendapat tentang mengulang umrah.',
  },
  hudaybiyyah: {
    description: 'Tempat Baiatur Ridwan dan perjanjian dengan Quraisy, di jalan lama ke Jeddah.',
    advice:
      'Persinggahan singkat yang kurang teduh. Di sini juga boleh berihram untuk umrah berikutnya.',
  },
  'birthplace-library': {
    description:
      'Sebuah perpustakaan kecil berdiri di tapak yang dipercayai tempat kelahiran Nabi.',
    advice: 'Dilihat dari luar sahaja, di seberang dataran sebelah tempat saie.',
  },
  'masjid-jinn': {
    description: 'Menandakan tempat sekumpulan jin dikatakan mendengar bacaan al-Quran oleh Nabi.',
    advice: "Terletak di sebelah Ma'la, dan mungkin dibuka pada waktu solat sahaja.",
  },
  mualla: {
    description:
      'Perkuburan lama Makkah, tempat bersemadinya Saidatina Khadijah dan ahli keluarga Nabi yang lain.',
    advice:
      'Kira-kira 20 minit berjalan dari Masjidil Haram. Lelaki masuk pada waktu tertentu; wanita memberi salam dari luar.',
  },
  'clock-tower-museum': {
    description:
      'Galeri tentang angkasa dan pengukuran waktu, dengan anjung tinggi yang menghadap Masjidil Haram.',
    advice: 'Perlu tiket. Naik dengan lif. Tanya pihak hotel sama ada ia dibuka.',
  },
  'gift-shopping': {
    description:
      'Kurma, sejadah dan minyak wangi, di pusat beli-belah berhawa dingin di hadapan masjid.',
    advice: 'Beli sebelum tawaf wada, dan semak had bagasi anda dahulu.',
  },
  'hira-district': {
    description:
      'Pameran tentang wahyu pertama di kaki Jabal Nur, dengan pemandangan laluan ke Gua Hira.',
    advice: 'Pameran memerlukan tiket, dan mungkin ditutup pada pagi Jumaat. Tidak perlu mendaki.',
  },
  'hira-climb': {
    description: 'Gua berhampiran puncak Jabal Nur, tempat turunnya wahyu pertama.',
    advice:
      'Sehingga dua jam menaiki tangga curam yang tidak rata. Pergi hanya jika cergas, pada waktu subuh, dan bawa air. Ia bukan sebahagian daripada umrah.',
  },
  'thawr-view': {
    description: 'Gunung yang guanya melindungi Nabi dan Abu Bakar pada permulaan hijrah.',
    advice: 'Singgah sebentar di tepi jalan. Anda boleh menunggu di dalam kenderaan.',
  },
  'thawr-climb': {
    description: 'Gua tempat Nabi dan Abu Bakar berlindung selama tiga malam.',
    advice:
      'Dua hingga tiga jam mendaki, lebih sukar daripada Hira: untuk yang cergas sahaja. Mula pada waktu subuh. Ia bukan sebahagian daripada umrah.',
  },
  arafat: {
    description: 'Padang tempat jemaah haji berwukuf, dengan Jabal Rahmah dan Masjid Namirah.',
    advice:
      'Kurang tempat teduh, jadi bawa payung dan air. Tidak perlu mendaki bukit. Masjid Namirah biasanya ditutup.',
  },
  'muzdalifah-mina': {
    description: 'Tanah lapang tempat jemaah haji bermalam, kemudian lembah khemah dan jamrah.',
    advice: 'Dilihat dari dalam kenderaan. Mina memerlukan permit pada musim haji.',
  },
  'two-mosques-exhibition': {
    description:
      'Pintu, tiang dan manuskrip lama dari kedua-dua masjid, serta kelengkapan lama telaga Zamzam.',
    advice: 'Di dalam bangunan, dengan laluan rata. Rombongan mungkin perlu menempah.',
  },
  'kiswa-factory': {
    description: 'Tempat kelambu Kaabah ditenun dan disulam setiap tahun.',
    advice: 'Dengan janji temu sahaja. Terletak di sebelah Muzium Dua Masjid Suci.',
  },
  'kakiyah-market': {
    description: 'Pasar borong di selatan pusat kota, untuk membeli buah tangan secara pukal.',
    advice:
      'Bawa wang tunai, dan setuju tambang teksi dahulu. Kebanyakan kedai tutup pada pagi Jumaat.',
  },
  'taif-ibn-abbas': {
    description: 'Masjid utama Taif, dinamakan sempena sepupu Nabi yang dimakamkan di sebelahnya.',
    advice:
      'Seluruh lawatan mengambil 8 hingga 10 jam, dan Taif lebih sejuk. Jalan pulang melalui miqat Qarnul Manazil.',
  },
  'taif-addas': {
    description:
      'Masjid kecil di sisi kebun tempat Addas menghulurkan anggur kepada Nabi selepas baginda ditolak penduduk Taif.',
    advice: 'Selalunya dilihat dari luar sahaja.',
  },
  'taif-roses': {
    description: 'Lihat cara mawar Taif dijadikan air mawar dan minyak atar.',
    advice: 'Musim menuai pada Mac dan April. Jangan cuba wangian semasa dalam ihram.',
  },
  'taif-cable-car': {
    description: 'Menuruni tebing Al-Hada, di atas jalan yang berliku.',
    advice: 'Perlu tiket. Ia ditutup semasa cuaca buruk atau penyelenggaraan, jadi tanya dahulu.',
  },
  'jeddah-balad': {
    description:
      'Rumah batu karang dan lorong pasar di pelabuhan lama tempat jemaah dahulu mendarat.',
    advice:
      'Paling sesuai pada waktu malam. Jeddah berada di dalam sempadan miqat, jadi jalan pulang tidak melalui miqat.',
  },
  'jeddah-corniche': {
    description: 'Persiaran Laut Merah, dengan masjid putih yang dibina di atas air.',
    advice: 'Datang menjelang matahari terbenam, dan solat Maghrib di masjid itu.',
  },
  greeting: {
    description:
      'Melintasi makam Rasulullah sambil memberi salam kepada baginda, kemudian kepada Abu Bakar dan Umar.',
    advice:
      'Rendahkan suara dan terus berjalan. Laluan hadapan untuk lelaki; wanita memberi salam dari ruang wanita.',
  },
  rawdah: {
    description: 'Bahagian masjid di antara rumah Nabi dan mimbar baginda.',
    advice:
      'Tempah dalam aplikasi Nusuk, dan tiba 30 minit awal di hadapan pintu 37. Masa di dalam 10 hingga 15 minit. Warga emas boleh menggunakan kerusi roda manual.',
  },
  'nabawi-quran': {
    description: 'Sejam yang tenang bersama al-Quran di Masjid Nabawi.',
    advice: 'Ingat nombor pintu semasa masuk, dan bawa kasut bersama anda.',
  },
  'nabawi-night-prayer': {
    description: 'Solat sunat pada penghujung malam, ketika masjid paling tenang.',
    advice: 'Tidur awal. Malam musim sejuk di Madinah dingin, jadi pakai baju tebal.',
  },
  'nabawi-dzikir': {
    description:
      'Kekal duduk selepas Subuh untuk berzikir pagi, sementara payung di dataran dibuka.',
    advice: 'Zikir pagi ada dalam aplikasi ini, dan boleh dibaca tanpa internet.',
  },
  'nabawi-dua': {
    description: 'Waktu tenang untuk berselawat dan berdoa.',
    advice: 'Menghadap kiblat semasa berdoa, dan kekal di tempat anda untuk solat berikutnya.',
  },
  'nabawi-study-circle': {
    description: 'Kuliah terbuka diadakan di sekitar masjid, lazimnya antara Maghrib dan Isyak.',
    advice:
      'Tanya di kaunter bimbingan tentang kuliah dalam bahasa anda, atau bertadarus bersama kumpulan.',
  },
  baqi: {
    description:
      'Perkuburan Madinah di sebelah masjid, tempat bersemadinya Saidina Uthman serta ramai ahli keluarga dan sahabat Nabi.',
    advice:
      'Hanya lelaki dibenarkan masuk; wanita memberi salam dari luar. Kubur-kuburnya tidak bernama.',
  },
  ijabah: {
    description: 'Masjid tempat Nabi memohon tiga perkara untuk umatnya, dan dua dimakbulkan.',
    advice: 'Jaraknya 600 m berjalan kaki dari Baqi.',
  },
  ghamamah: {
    description:
      'Tapak Nabi bersolat hari raya, berhampiran masjid-masjid kecil Abu Bakar, Umar dan Ali.',
    advice: 'Selalunya dibuka pada waktu solat sahaja, tetapi mudah dilihat dari dataran.',
  },
  saqifah: {
    description: 'Taman di tempat para sahabat memilih Abu Bakar sebagai khalifah pertama.',
    advice: 'Dilihat dari luar, di sebelah barat dataran masjid.',
  },
  'seerah-museum': {
    description: 'Kehidupan Nabi dan kota baginda, dipaparkan melalui model dan filem.',
    advice: 'Perlu tiket. Terletak di sisi dataran selatan. Minta lawatan dalam bahasa anda.',
  },
  'date-market': {
    description: 'Kurma Ajwa dan kurma Madinah yang lain, dijual mengikut kilo.',
    advice:
      'Rasa dahulu sebelum membeli. Lokasinya mungkin berubah kerana kerja pembinaan, jadi tanya pihak hotel.',
  },
  quba: {
    description:
      'Masjid pertama yang diasaskan oleh Nabi. Baginda biasa menziarahinya pada hari Sabtu.',
    advice:
      'Berwuduk di hotel, dan solat dua rakaat di sana. Elakkan waktu yang dilarang untuk solat sunat.',
  },
  'date-farm': {
    description: 'Kebun kurma berhampiran Quba, dengan kurma untuk dirasa dan tempat duduk.',
    advice: 'Ini lebih kepada tempat membeli-belah, dan anda tidak wajib membeli.',
  },
  'ghars-well': {
    description:
      'Telaga yang dipulihara berhampiran Quba. Nabi diriwayatkan pernah meminum airnya.',
    advice:
      'Persinggahan singkat. Waktu bukanya tidak diketahui, jadi mungkin dilihat dari luar sahaja.',
  },
  uhud: {
    description:
      'Medan perang di kaki Jabal Uhud, tempat Saidina Hamzah dan para syuhada dimakamkan.',
    advice:
      'Beri salam dari luar pagar. Bukit pemanah tidak rata, dan anda tidak perlu mendakinya.',
  },
  qiblatayn: {
    description: 'Masjid yang dikenang kerana pertukaran kiblat dari Baitulmaqdis ke Kaabah.',
    advice: 'Dibuka untuk semua waktu solat. Datang dengan wuduk untuk solat dua rakaat.',
  },
  khandaq: {
    description:
      "Masjid-masjid kecil di kaki Bukit Sala', tempat umat Islam berkawal dalam Perang Khandaq.",
    advice: 'Sebahagiannya bertangga, tetapi semuanya kelihatan dari dataran di bawah.',
  },
  'quran-complex': {
    description:
      'Percetakan Raja Fahd, yang mencetak al-Quran dan terjemahannya untuk seluruh dunia.',
    advice: 'Tanya dahulu tentang tempahan, dan sama ada wanita dibenarkan masuk.',
  },
  'railway-museum': {
    description: 'Stesen zaman Uthmaniyah, tempat kereta api jemaah dari Damsyik dahulu tiba.',
    advice: 'Waktu bukanya tidak tetap, jadi tanya dahulu.',
  },
  'dar-al-madinah': {
    description: 'Model berskala menunjukkan perkembangan kota dan masjidnya sejak zaman Nabi.',
    advice: 'Perlu tiket. Pastikan ia dibuka, terutamanya pada hari Jumaat.',
  },
  badr: {
    description: 'Medan perang besar pertama dalam Islam, dan makam para syuhadanya.',
    advice: 'Jaraknya 150 km, dua jam sehala, dan kurang teduh. Bawa sarapan dan air.',
  },
};
