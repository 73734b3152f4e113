import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('settings', {
  en: {
    title: 'Settings',
    section: {
      prayer: 'Prayer times',
      notifications: 'Notifications',
      display: 'Language and display',
      about: 'About',
    },
    method: 'Calculation method',
    alerts: { title: 'Prayer alerts', detail: 'Choose the prayers and a lead time' },
    language: { title: 'Language', system: 'Same as the phone' },
    theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
    readingSize: 'Text size',
    credits: 'Credits',
    version: 'Version',
    storage: {
      title: 'What is stored where',
      device: {
        title: 'Only on this phone',
        detail:
          'Your location, prayer alerts, reading position, bookmarks, favourites and counters. None of it is sent anywhere.',
      },
      account: {
        title: 'In your account',
        detail:
          'Your name, email, language, prayer method, trips and orders. This phone keeps a copy for when there is no signal, and removes it when you sign out.',
      },
      passport: {
        title: 'Passports and photos',
        detail:
          'In your account only, with no copy kept by the app on this phone. Only you can see a draft. Staff see an application once you submit it.',
      },
      others: {
        title: 'What others see',
        detail:
          'Staff see your orders and duas, never your trips. A Mutawwif sees your request, and your phone number once the deposit is paid.',
      },
    },
    deletion: {
      title: 'Delete account',
      intro: 'This cannot be undone. Please read what happens first.',
      removed: {
        title: 'What goes',
        detail:
          'Your profile and sign-in, trips, drafts, duas, passport details and photos, any Mutawwif profile, and everything that Marhala saved on this phone.',
      },
      cancelled: {
        title: 'What is cancelled',
        detail:
          'Open bookings, and paid orders not yet carried out. What you paid for them is marked for staff to refund.',
      },
      kept: {
        title: 'What stays',
        detail:
          'Records of payments and your ratings, without your name, dedications or beneficiaries. Your donations still count towards their causes.',
      },
      action: 'Delete my account',
      confirmTitle: 'Delete your account for good?',
      confirmMessage: 'The account of {{name}} and its data will be deleted.',
      done: 'Your account has been deleted.',
      lastStaff: 'You are the only staff member. Give the staff role to someone else first.',
    },
  },
  ms: {
    title: 'Tetapan',
    section: {
      prayer: 'Waktu solat',
      notifications: 'Pemberitahuan',
      display: 'Bahasa dan paparan',
      about: 'Perihal',
    },
    method: 'Kaedah pengiraan',
    alerts: { title: 'Peringatan solat', detail: 'Pilih solat dan masa peringatan' },
    language: { title: 'Bahasa', system: 'Ikut telefon' },
    theme: { title: 'Tema', system: 'Automatik', light: 'Cerah', dark: 'Gelap' },
    readingSize: 'Saiz teks',
    credits: 'Penghargaan',
    version: 'Versi',
    storage: {
      title: 'Di mana data disimpan',
      device: {
        title: 'Dalam telefon ini sahaja',
        detail:
          'Lokasi, peringatan solat, kedudukan bacaan, penanda, kegemaran dan kiraan anda. Semuanya tidak dihantar ke mana-mana.',
      },
      account: {
        title: 'Dalam akaun anda',
        detail:
          'Nama, e-mel, bahasa, kaedah waktu solat, perjalanan dan pesanan anda. Telefon ini menyimpan salinan untuk kegunaan tanpa isyarat, dan memadamnya apabila anda log keluar.',
      },
      passport: {
        title: 'Pasport dan gambar',
        detail:
          'Dalam akaun anda sahaja; aplikasi tidak menyimpan salinan dalam telefon ini. Hanya anda dapat melihat draf. Kakitangan melihat permohonan selepas anda menghantarnya.',
      },
      others: {
        title: 'Apa yang orang lain lihat',
        detail:
          'Kakitangan melihat pesanan dan doa anda, tetapi bukan perjalanan anda. Mutawwif melihat permintaan anda, dan nombor telefon anda selepas deposit dibayar.',
      },
    },
    deletion: {
      title: 'Padam akaun',
      intro: 'Tindakan ini tidak boleh dibatalkan. Sila baca dahulu.',
      removed: {
        title: 'Yang dipadam',
        detail:
          'Profil dan log masuk, perjalanan, draf, doa, butiran dan gambar pasport, profil Mutawwif jika ada, serta semua yang disimpan oleh Marhala dalam telefon ini.',
      },
      cancelled: {
        title: 'Yang dibatalkan',
        detail:
          'Tempahan yang masih terbuka, dan pesanan berbayar yang belum dilaksanakan. Bayarannya ditandakan untuk dipulangkan oleh kakitangan.',
      },
      kept: {
        title: 'Yang kekal',
        detail:
          'Rekod bayaran dan penilaian anda, tanpa nama, dedikasi atau nama penerima. Sumbangan anda tetap dikira untuk tabungnya.',
      },
      action: 'Padam akaun saya',
      confirmTitle: 'Padam akaun anda selama-lamanya?',
      confirmMessage: 'Akaun {{name}} dan datanya akan dipadam.',
      done: 'Akaun anda telah dipadam.',
      lastStaff: 'Anda satu-satunya kakitangan. Berikan peranan itu kepada orang lain dahulu.',
    },
  },
  id: {
    title: 'Pengaturan',
    section: {
      prayer: 'Waktu salat',
      notifications: 'Notifikasi',
      display: 'Bahasa dan tampilan',
      about: 'Tentang',
    },
    method: 'Metode perhitungan',
    alerts: { title: 'Pengingat salat', detail: 'Pilih salat dan waktu pengingat' },
    language: { title: 'Bahasa', system: 'Ikuti ponsel' },
    theme: { title: 'Tema', system: 'Otomatis', light: 'Terang', dark: 'Gelap' },
    readingSize: 'Ukuran teks',
    credits: 'Sumber dan kredit',
    version: 'Versi',
    storage: {
      title: 'Tempat data disimpan',
      device: {
        title: 'Hanya di ponsel ini',
        detail:
          'Lokasi, pengingat salat, posisi bacaan, penanda, favorit, dan hitungan Anda. Semuanya tidak dikirim ke mana pun.',
      },
      account: {
        title: 'Di akun Anda',
        detail:
          'Nama, email, bahasa, metode waktu salat, perjalanan, dan pesanan Anda. Ponsel ini menyimpan salinan untuk saat tidak ada sinyal, dan menghapusnya saat Anda keluar.',
      },
      passport: {
        title: 'Paspor dan foto',
        detail:
          'Hanya di akun Anda; aplikasi tidak menyimpan salinan di ponsel ini. Draf hanya dapat dilihat oleh Anda. Staf melihat permohonan setelah Anda mengirimnya.',
      },
      others: {
        title: 'Yang dilihat orang lain',
        detail:
          'Staf melihat pesanan dan doa Anda, tetapi tidak perjalanan Anda. Mutawwif melihat permintaan Anda, dan nomor telepon Anda setelah uang muka dibayar.',
      },
    },
    deletion: {
      title: 'Hapus akun',
      intro: 'Tindakan ini tidak dapat dibatalkan. Harap baca dahulu.',
      removed: {
        title: 'Yang dihapus',
        detail:
          'Profil dan akses masuk, perjalanan, draf, doa, data dan foto paspor, profil Mutawwif jika ada, serta semua yang disimpan Marhala di ponsel ini.',
      },
      cancelled: {
        title: 'Yang dibatalkan',
        detail:
          'Pemesanan yang masih berjalan, dan pesanan lunas yang belum dilaksanakan. Pembayarannya ditandai untuk dikembalikan oleh staf.',
      },
      kept: {
        title: 'Yang tetap ada',
        detail:
          'Catatan pembayaran dan penilaian Anda, tanpa nama, dedikasi, atau nama penerima. Donasi Anda tetap dihitung untuk programnya.',
      },
      action: 'Hapus akun saya',
      confirmTitle: 'Hapus akun Anda selamanya?',
      confirmMessage: 'Akun {{name}} beserta datanya akan dihapus.',
      done: 'Akun Anda telah dihapus.',
      lastStaff: 'Anda satu-satunya staf. Berikan peran staf kepada orang lain dahulu.',
    },
  },
});
