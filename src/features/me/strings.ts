import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('me', {
  en: {
    guest: {
      title: 'Guest',
      detail: 'Sign in to keep your trip on every phone, to give and to book.',
    },
    group: { work: 'Your work', mine: 'Yours', app: 'The app' },
    staff: { title: 'Staff Console', detail: 'Updates, schedules and orders' },
    guide: { title: 'Mutawwif Console', detail: 'Requests, calendar and profile' },
    activity: { title: 'My Activity', detail: 'Every order and its status' },
    impact: { title: 'My Impact', detail: 'Your giving over time' },
    trips: { title: 'My trips', detail: 'Coming and past' },
    settings: { title: 'Settings', detail: 'Prayer, alerts, language and text size' },
    credits: { title: 'Credits', detail: 'Where the texts come from' },
    name: {
      change: 'Change your name',
      label: 'Your name',
      help: 'Staff see it beside your orders.',
    },
    signOut: 'Sign out',
  },
  ms: {
    guest: {
      title: 'Tetamu',
      detail: 'Log masuk untuk menyimpan perjalanan, menyumbang dan menempah.',
    },
    group: { work: 'Tugas anda', mine: 'Milik anda', app: 'Aplikasi' },
    staff: { title: 'Konsol Kakitangan', detail: 'Berita, jadual dan pesanan' },
    guide: { title: 'Konsol Mutawwif', detail: 'Permintaan, kalendar dan profil' },
    activity: { title: 'Aktiviti Saya', detail: 'Setiap pesanan dan statusnya' },
    impact: { title: 'Impak Saya', detail: 'Sumbangan anda dari semasa ke semasa' },
    trips: { title: 'Perjalanan saya', detail: 'Akan datang dan lepas' },
    settings: { title: 'Tetapan', detail: 'Solat, peringatan, bahasa dan saiz teks' },
    credits: { title: 'Penghargaan', detail: 'Sumber teks' },
    name: {
      change: 'Tukar nama anda',
      label: 'Nama anda',
      help: 'Kakitangan melihatnya pada pesanan anda.',
    },
    signOut: 'Log keluar',
  },
  id: {
    guest: { title: 'Tamu', detail: 'Masuk untuk menyimpan perjalanan, berdonasi, dan memesan.' },
    group: { work: 'Tugas Anda', mine: 'Milik Anda', app: 'Aplikasi' },
    staff: { title: 'Konsol Staf', detail: 'Kabar, jadwal, dan pesanan' },
    guide: { title: 'Konsol Mutawwif', detail: 'Permintaan, kalender, dan profil' },
    activity: { title: 'Aktivitas Saya', detail: 'Setiap pesanan dan statusnya' },
    impact: { title: 'Dampak Saya', detail: 'Donasi Anda dari waktu ke waktu' },
    trips: { title: 'Perjalanan saya', detail: 'Mendatang dan yang lalu' },
    settings: { title: 'Pengaturan', detail: 'Salat, pengingat, bahasa, dan ukuran teks' },
    credits: { title: 'Sumber dan kredit', detail: 'Asal teks' },
    name: {
      change: 'Ubah nama Anda',
      label: 'Nama Anda',
      help: 'Staf melihatnya pada pesanan Anda.',
    },
    signOut: 'Keluar',
  },
});
