import type { Language } from '../account/profile';
import type { DayNotice } from '../planner/notices';
import type { AssumptionCode } from '../planner/view/types';
import type { SeasonNotice } from '../trip';
import type { LocalizedText } from '../trip-summary/localized-text';

const NOTICES: Record<DayNotice, LocalizedText> = {
  farewellTawafMissed: {
    en: 'You leave straight after Umrah, with no time for a separate farewell Tawaf. Ask your guide what your school requires.',
    ms: 'Anda bertolak sejurus selepas umrah, tanpa masa untuk tawaf wada yang berasingan. Tanya mutawwif tentang hukumnya dalam mazhab anda.',
    id: 'Anda berangkat segera setelah umrah, tanpa waktu untuk tawaf wada tersendiri. Tanyakan hukumnya menurut mazhab Anda kepada pembimbing.',
  },
  jumuahMissed: {
    en: "Travel or the rites take the time of Jumu'ah today. Join it if you can; a traveller who misses it prays Dhuhr.",
    ms: 'Perjalanan atau ibadah umrah bertembung dengan solat Jumaat hari ini. Sertailah jika sempat; musafir yang terlepas menunaikan solat Zohor.',
    id: 'Perjalanan atau manasik bertepatan dengan salat Jumat hari ini. Ikutlah jika sempat; musafir yang tidak sempat menggantinya dengan salat Zuhur.',
  },
  jumuahLate: {
    en: "Travel or the rites keep you past 10:00, so you may have to pray Jumu'ah in the courtyard.",
    ms: 'Perjalanan atau ibadah umrah berakhir selepas 10:00, jadi anda mungkin bersolat Jumaat di dataran masjid.',
    id: 'Perjalanan atau manasik selesai lewat pukul 10:00, jadi Anda mungkin salat Jumat di pelataran masjid.',
  },
  eidPrayerMissed: {
    en: 'Travel or the rites take the time of the Eid prayer today.',
    ms: 'Perjalanan atau ibadah umrah bertembung dengan solat Aidilfitri hari ini.',
    id: 'Perjalanan atau manasik bertepatan dengan salat Idulfitri hari ini.',
  },
  tarawihMissed: {
    en: 'Travel or the rites take the time of tarawih tonight. You can pray it later on your own.',
    ms: 'Perjalanan atau ibadah umrah bertembung dengan tarawih malam ini. Anda boleh menunaikannya sendiri kemudian.',
    id: 'Perjalanan atau manasik bertepatan dengan tarawih malam ini. Anda dapat mengerjakannya sendiri nanti.',
  },
  suhurOnTheWay: {
    en: 'You are on the move at suhur. Carry food and water, and eat before Fajr.',
    ms: 'Anda masih bergerak pada waktu sahur. Bawa bekal dan air, dan makan sebelum Subuh.',
    id: 'Anda masih di perjalanan saat sahur. Bawa bekal dan air, dan makanlah sebelum Subuh.',
  },
  iftarOnTheWay: {
    en: 'You are on the move at Maghrib. Carry dates and water to break your fast.',
    ms: 'Anda masih bergerak pada waktu Maghrib. Bawa kurma dan air untuk berbuka.',
    id: 'Anda masih di perjalanan saat Magrib. Bawa kurma dan air untuk berbuka.',
  },
  umrahAfterMidnight: {
    en: 'Your Umrah ends after midnight. If you are too tired you may sleep first, staying in ihram.',
    ms: 'Umrah anda selesai selepas tengah malam. Jika terlalu letih, anda boleh tidur dahulu dalam keadaan berihram.',
    id: 'Umrah Anda selesai lewat tengah malam. Jika terlalu lelah, Anda boleh tidur dulu dalam keadaan berihram.',
  },
  ihramContinues: {
    en: 'Ihram continues until the hair cut, with all its restrictions. You may wash and change your ihram clothes.',
    ms: 'Ihram dan semua larangannya berterusan sehingga tahalul. Anda boleh mandi dan menukar pakaian ihram.',
    id: 'Ihram dan semua larangannya berlanjut sampai tahalul. Anda boleh mandi dan mengganti pakaian ihram.',
  },
  morningClear: {
    en: 'After a late night, the morning is left clear for sleep.',
    ms: 'Selepas berjaga malam, waktu pagi dikosongkan untuk tidur.',
    id: 'Setelah terjaga hingga larut, pagi ini dikosongkan untuk tidur.',
  },
  lightDay: {
    en: 'The day after Umrah is light, and stays near the hotel.',
    ms: 'Hari selepas umrah sengaja diringankan, di sekitar hotel sahaja.',
    id: 'Sehari setelah umrah dibuat ringan, di sekitar hotel saja.',
  },
  leaveTonight: {
    en: 'Your flight is early tomorrow, so you leave for the airport without spending the night.',
    ms: 'Penerbangan anda awal pagi esok, jadi anda bertolak ke lapangan terbang tanpa bermalam.',
    id: 'Penerbangan Anda besok pagi-pagi, jadi Anda berangkat ke bandara tanpa bermalam.',
  },
  earlyStartTomorrow: {
    en: 'You start very early tomorrow. Pack tonight and set an alarm.',
    ms: 'Esok anda bermula sangat awal. Berkemas malam ini dan pasang penggera.',
    id: 'Besok Anda mulai sangat pagi. Berkemaslah malam ini dan pasang alarm.',
  },
  shortSleep: {
    en: 'Last night and today leave under six hours for sleep. Rest whenever you can.',
    ms: 'Masa tidur malam tadi dan hari ini kurang daripada enam jam. Berehatlah apabila sempat.',
    id: 'Waktu tidur tadi malam dan hari ini kurang dari enam jam. Beristirahatlah setiap ada kesempatan.',
  },
  fewerOnArrival: {
    en: 'Fewer visits today, because you have just flown in.',
    ms: 'Ziarah dikurangkan hari ini kerana anda baru tiba.',
    id: 'Ziarah dikurangi hari ini karena Anda baru tiba.',
  },
  fewerOnTransfer: {
    en: 'Fewer visits today, because you travel between the cities.',
    ms: 'Ziarah dikurangkan hari ini kerana anda berpindah kota.',
    id: 'Ziarah dikurangi hari ini karena Anda pindah kota.',
  },
  fewerOnDeparture: {
    en: 'Fewer visits today, to leave time for the journey home.',
    ms: 'Ziarah dikurangkan hari ini untuk memberi masa bagi perjalanan pulang.',
    id: 'Ziarah dikurangi hari ini agar ada waktu untuk perjalanan pulang.',
  },
};

const SEASONS: Record<SeasonNotice, LocalizedText> = {
  hajjClosure: {
    en: "Umrah visitors are usually kept out around Hajj. In 1447 the last entry was 15 Shawwal and the last exit 1 Dhul Qa'dah, and arrivals resume in mid Dhul Hijjah. The dates move each year, so check before you book.",
    ms: 'Jemaah umrah biasanya tidak dibenarkan masuk sekitar musim haji. Pada 1447, tarikh akhir masuk ialah 15 Syawal dan tarikh akhir keluar 1 Zulkaedah, dan kemasukan dibuka semula pada pertengahan Zulhijah. Tarikhnya berubah setiap tahun, jadi semak sebelum menempah.',
    id: 'Umrah biasanya ditutup sekitar musim haji. Pada 1447, batas masuk 15 Syawal dan batas keluar 1 Zulkaidah, lalu kedatangan dibuka lagi pertengahan Zulhijah. Tanggalnya berubah tiap tahun, jadi periksa sebelum memesan.',
  },
  ramadan: {
    en: 'These dates include Ramadan. The plan keeps suhur, iftar and tarawih, with at most one outing a day.',
    ms: 'Tarikh ini termasuk Ramadan. Jadual memuatkan sahur, berbuka dan tarawih, dengan paling banyak satu ziarah luar sehari.',
    id: 'Tanggal ini mencakup Ramadan. Jadwal memuat sahur, buka puasa, dan tarawih, dengan paling banyak satu ziarah luar sehari.',
  },
  lastTenNights: {
    en: 'The last ten nights of Ramadan are very crowded. The plan has no day trips then.',
    ms: 'Sepuluh malam terakhir Ramadan sangat sesak. Tiada lawatan ke luar kota pada hari-hari itu.',
    id: 'Sepuluh malam terakhir Ramadan sangat padat. Tidak ada perjalanan ke luar kota pada hari-hari itu.',
  },
  eid: {
    en: 'Eid al-Fitr falls within these dates. The moon sighting may move it by a day.',
    ms: 'Aidilfitri jatuh dalam tarikh ini. Rukyah anak bulan boleh mengubahnya sehari.',
    id: 'Idulfitri jatuh dalam rentang tanggal ini. Rukyat hilal dapat menggesernya sehari.',
  },
  summer: {
    en: 'May to September is very hot. Nothing is planned outdoors from 11:00 to 16:00.',
    ms: 'Mei hingga September sangat panas. Tiada aktiviti luar dari 11:00 hingga 16:00.',
    id: 'Mei hingga September sangat panas. Tidak ada kegiatan di luar ruangan pukul 11:00 hingga 16:00.',
  },
};

const ASSUMPTIONS: Record<AssumptionCode, LocalizedText> = {
  landInJeddah: {
    en: 'We assume you land at Jeddah.',
    ms: 'Kami andaikan anda mendarat di Jeddah.',
    id: 'Kami anggap Anda mendarat di Jeddah.',
  },
  landInMedina: {
    en: 'We assume you land at Madinah.',
    ms: 'Kami andaikan anda mendarat di Madinah.',
    id: 'Kami anggap Anda mendarat di Madinah.',
  },
  afternoonLanding: {
    en: 'We assume an afternoon landing, at 14:00.',
    ms: 'Kami andaikan pesawat tiba pada 14:00.',
    id: 'Kami anggap pesawat tiba pukul 14:00.',
  },
  road: {
    en: 'We assume you go between the cities by road.',
    ms: 'Kami andaikan anda berpindah kota melalui jalan raya.',
    id: 'Kami anggap Anda pindah kota dengan bus atau mobil.',
  },
  leaveFromJeddah: {
    en: 'We assume you fly home from Jeddah.',
    ms: 'Kami andaikan anda pulang dari Jeddah.',
    id: 'Kami anggap Anda pulang dari Jeddah.',
  },
  leaveFromMedina: {
    en: 'We assume you fly home from Madinah.',
    ms: 'Kami andaikan anda pulang dari Madinah.',
    id: 'Kami anggap Anda pulang dari Madinah.',
  },
  eveningTakeoff: {
    en: 'We assume an evening flight home, at 22:00.',
    ms: 'Kami andaikan penerbangan pulang berlepas pada 22:00.',
    id: 'Kami anggap penerbangan pulang berangkat pukul 22:00.',
  },
};

export function getNoticeText(notice: DayNotice, language: Language): string {
  return NOTICES[notice][language];
}

export function getSeasonText(season: SeasonNotice, language: Language): string {
  return SEASONS[season][language];
}

export function getAssumptionText(assumption: AssumptionCode, language: Language): string {
  return ASSUMPTIONS[assumption][language];
}
