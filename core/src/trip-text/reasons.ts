import type { Language } from '../account/profile';
import type { ReasonCode } from '../trip';
import type { LocalizedText } from '../trip-summary/localized-text';

const REASONS: Record<ReasonCode, LocalizedText> = {
  ihramOnPlane: {
    en: 'Change before you board. Make the intention before the plane passes the miqat, and ask the crew when that is.',
    ms: 'Pakai ihram sebelum menaiki pesawat. Berniat sebelum pesawat melintasi miqat, dan tanya anak kapal bila waktunya.',
    id: 'Kenakan ihram sebelum naik pesawat. Berniatlah sebelum pesawat melewati mikat, dan tanyakan waktunya kepada awak kabin.',
  },
  ihramAtMiqat: {
    en: 'Dhul Hulayfah is the miqat from Madinah. Make the intention here, before you drive on.',
    ms: 'Zulhulaifah ialah miqat dari Madinah. Berniat di sini sebelum meneruskan perjalanan.',
    id: 'Zulhulaifah adalah mikat dari Madinah. Berniatlah di sini sebelum melanjutkan perjalanan.',
  },
  ihramOnTrain: {
    en: 'The train does not stop at the miqat. Dress at the hotel, and make the intention as the train leaves.',
    ms: 'Kereta api tidak berhenti di miqat. Pakai ihram di hotel, dan berniat sebaik sahaja kereta api bergerak.',
    id: 'Kereta tidak berhenti di mikat. Kenakan ihram di hotel, dan berniatlah begitu kereta berangkat.',
  },
  noIhramYet: {
    en: 'No ihram yet: you enter it when you leave Madinah for Makkah.',
    ms: 'Belum perlu berihram: anda berihram apabila bertolak dari Madinah ke Makkah.',
    id: 'Belum perlu berihram: Anda berihram saat berangkat dari Madinah ke Makkah.',
  },
  betweenPrayers: {
    en: 'Timed so that no prayer interrupts your Tawaf.',
    ms: 'Waktu ini dipilih supaya tawaf tidak terhenti kerana solat.',
    id: 'Waktu ini dipilih agar tawaf tidak terpotong salat.',
  },
  extraRiteTime: {
    en: 'Four hours are allowed for the rites, so there is no need to hurry.',
    ms: 'Empat jam diperuntukkan untuk umrah, jadi tidak perlu tergesa-gesa.',
    id: 'Disediakan empat jam untuk umrah, jadi tidak perlu terburu-buru.',
  },
  ihramEnds: {
    en: 'This completes your Umrah and ends ihram.',
    ms: 'Dengan ini umrah anda selesai dan larangan ihram tamat.',
    id: 'Dengan ini umrah Anda selesai dan larangan ihram berakhir.',
  },
  lastInMecca: {
    en: 'The last thing you do in Makkah: leave straight afterwards.',
    ms: 'Amalan terakhir di Makkah: terus bertolak selepas selesai.',
    id: 'Amalan terakhir di Makkah: langsung berangkat setelah selesai.',
  },
  schoolsDiffer: {
    en: "The schools differ on whether it is required after Umrah; Shafi'i teachers say that it is. A menstruating woman is excused.",
    ms: 'Mazhab berbeza pendapat sama ada ia wajib selepas umrah; ulama Syafie mewajibkannya. Wanita yang haid dikecualikan.',
    id: "Mazhab berbeda pendapat tentang wajibnya setelah umrah; ulama Syafi'i mewajibkannya. Wanita yang haid dikecualikan.",
  },
  afterJumuah: {
    en: "You leave after Jumu'ah.",
    ms: 'Anda bertolak selepas solat Jumaat.',
    id: 'Anda berangkat setelah salat Jumat.',
  },
  mosqueFillsEarly: {
    en: 'Go early: the mosque fills long before the prayer.',
    ms: 'Pergi awal: masjid penuh lama sebelum solat bermula.',
    id: 'Berangkatlah lebih awal: masjid penuh jauh sebelum salat dimulai.',
  },
  jeddahAirportTime: {
    en: 'Be at Jeddah airport 4 hours before take-off.',
    ms: 'Tiba di lapangan terbang Jeddah 4 jam sebelum berlepas.',
    id: 'Tiba di bandara Jeddah 4 jam sebelum lepas landas.',
  },
  medinaAirportTime: {
    en: 'Be at Madinah airport 3 hours before take-off.',
    ms: 'Tiba di lapangan terbang Madinah 3 jam sebelum berlepas.',
    id: 'Tiba di bandara Madinah 3 jam sebelum lepas landas.',
  },
  nusukPermit: {
    en: 'Needs a permit from the Nusuk app. Go at the time on your permit.',
    ms: 'Perlu permit daripada aplikasi Nusuk. Pergi mengikut waktu pada permit anda.',
    id: 'Perlu izin (tasreh) dari aplikasi Nusuk. Datanglah sesuai waktu pada izin Anda.',
  },
  twoRawdahTimes: {
    en: 'Men and women enter at different hours, so both times are kept clear.',
    ms: 'Lelaki dan wanita masuk pada waktu berbeza, jadi kedua-dua waktu dikosongkan.',
    id: 'Pria dan wanita masuk pada jam berbeda, jadi kedua waktunya dikosongkan.',
  },
  womenGreetOutside: {
    en: 'Women give their greeting from outside.',
    ms: 'Wanita memberi salam dari luar.',
    id: 'Wanita mengucap salam dari luar.',
  },
  womenGreetFromTheirSide: {
    en: 'The passage before the grave is for men. Women greet from their own part of the mosque.',
    ms: 'Laluan di hadapan makam untuk lelaki. Wanita memberi salam dari ruang wanita.',
    id: 'Lorong di depan makam khusus pria. Wanita mengucap salam dari area wanita.',
  },
  qubaSaturday: {
    en: 'Saturday is the day for Quba.',
    ms: 'Sabtu ialah hari sunah menziarahi Quba.',
    id: 'Sabtu adalah hari sunah berziarah ke Quba.',
  },
  minaOnTheWay: {
    en: 'You see Muzdalifah and Mina on the way.',
    ms: 'Muzdalifah dan Mina dapat dilihat dalam perjalanan.',
    id: 'Muzdalifah dan Mina terlihat dalam perjalanan.',
  },
  beforeHeat: {
    en: 'Early, to finish before the heat.',
    ms: 'Awal pagi, supaya selesai sebelum panas terik.',
    id: 'Pagi-pagi, agar selesai sebelum terik.',
  },
  sharedOuting: {
    en: 'On the way, so it shares the same outing.',
    ms: 'Sehala, jadi diziarahi dalam perjalanan yang sama.',
    id: 'Searah, jadi dikunjungi sekali jalan.',
  },
  passesMiqat: {
    en: 'The way back passes a miqat, Qarn al-Manazil. If you intend another Umrah, enter ihram there.',
    ms: 'Jalan pulang melalui miqat Qarnul Manazil. Jika berhasrat mengerjakan umrah lagi, berihramlah di sana.',
    id: 'Jalan pulang melewati mikat Qarnul Manazil. Jika hendak umrah lagi, berihramlah di sana.',
  },
  shopBeforeFarewell: {
    en: 'Shop now: after the farewell Tawaf you go straight on.',
    ms: 'Beli sekarang: selepas tawaf wada anda terus bertolak.',
    id: 'Belanjalah sekarang: setelah tawaf wada Anda langsung berangkat.',
  },
  lastTenNights: {
    en: 'One of the last ten nights of Ramadan.',
    ms: 'Salah satu daripada sepuluh malam terakhir Ramadan.',
    id: 'Salah satu dari sepuluh malam terakhir Ramadan.',
  },
  firstTarawih: {
    en: 'Tarawih begins on the evening before the first fast.',
    ms: 'Tarawih bermula pada malam sebelum puasa pertama.',
    id: 'Tarawih dimulai pada malam sebelum puasa pertama.',
  },
  moonSighting: {
    en: 'The moon sighting may move this by a day.',
    ms: 'Rukyah anak bulan boleh mengubah tarikh ini sehari.',
    id: 'Rukyat hilal dapat menggeser tanggal ini sehari.',
  },
  restForLimitedWalking: {
    en: 'Midday is kept for rest every day, to save your legs.',
    ms: 'Tengah hari dikhaskan untuk berehat setiap hari, supaya kaki tidak lenguh.',
    id: 'Siang hari dikhususkan untuk istirahat setiap hari, agar kaki tidak lelah.',
  },
};

export function getReasonText(reason: ReasonCode, language: Language): string {
  return REASONS[reason][language];
}
