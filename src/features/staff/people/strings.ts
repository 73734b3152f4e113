import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('staffPeople', {
  en: {
    title: 'People and roles',
    role: 'Role',
    email: 'Email',
    emailHelp: 'The address that they sign in with.',
    find: 'Find',
    invalidEmail: 'Enter a whole email address.',
    emailNotFound: 'Nobody has signed in with this email. Ask them to sign in once first.',
    empty: { title: 'Nobody has this role', message: 'Find someone by email to give it to them.' },
    roleDetail: {
      user: 'No console',
      mutawwif: 'Takes bookings as a guide',
      staff: 'Runs the Staff Console',
    },
    confirm: {
      title: 'Change the role to {{role}}?',
      action: 'Change role',
      grantGuide: 'They can write a guide profile, which is listed once staff verify it.',
      grantStaff:
        'They can read passports and orders, send alerts, refund payments and change roles.',
      revokeGuide:
        'They leave the list of guides, their open bookings are cancelled, and paid deposits are owed back.',
      revokeStaff: 'They lose the Staff Console at once.',
      revokeOwnStaff:
        'You lose the Staff Console at once, and only another member of staff can give it back.',
    },
    error: {
      lastStaff: 'This is the last member of staff. Make someone else staff first.',
      profileNotFound: 'This account has been deleted.',
    },
    saved: 'The role was changed.',
  },
  ms: {
    title: 'Pengguna dan peranan',
    role: 'Peranan',
    email: 'E-mel',
    emailHelp: 'Alamat yang digunakan untuk log masuk.',
    find: 'Cari',
    invalidEmail: 'Masukkan alamat e-mel yang lengkap.',
    emailNotFound:
      'Tiada sesiapa log masuk dengan e-mel ini. Minta mereka log masuk sekali dahulu.',
    empty: {
      title: 'Tiada sesiapa dengan peranan ini',
      message: 'Cari melalui e-mel untuk memberikannya.',
    },
    roleDetail: {
      user: 'Tiada konsol',
      mutawwif: 'Menerima tempahan jemaah',
      staff: 'Mengurus Konsol Kakitangan',
    },
    confirm: {
      title: 'Tukar peranan kepada {{role}}?',
      action: 'Tukar peranan',
      grantGuide:
        'Mereka boleh menulis profil Mutawwif, yang disenaraikan selepas disahkan kakitangan.',
      grantStaff:
        'Mereka boleh melihat pasport dan pesanan, menghantar amaran, memulangkan bayaran dan menukar peranan.',
      revokeGuide:
        'Mereka dikeluarkan daripada senarai Mutawwif, tempahan aktif dibatalkan, dan deposit yang dibayar perlu dipulangkan.',
      revokeStaff: 'Akses Konsol Kakitangan mereka tamat serta-merta.',
      revokeOwnStaff:
        'Akses Konsol Kakitangan anda tamat serta-merta, dan hanya kakitangan lain boleh memulihkannya.',
    },
    error: {
      lastStaff: 'Ini kakitangan yang terakhir. Lantik orang lain sebagai kakitangan dahulu.',
      profileNotFound: 'Akaun ini telah dipadam.',
    },
    saved: 'Peranan telah ditukar.',
  },
  id: {
    title: 'Pengguna dan peran',
    role: 'Peran',
    email: 'Email',
    emailHelp: 'Alamat yang dipakai untuk masuk.',
    find: 'Cari',
    invalidEmail: 'Masukkan alamat email yang lengkap.',
    emailNotFound: 'Belum ada yang masuk dengan email ini. Minta dia masuk sekali dulu.',
    empty: {
      title: 'Belum ada yang punya peran ini',
      message: 'Cari lewat email untuk memberikannya.',
    },
    roleDetail: {
      user: 'Tanpa konsol',
      mutawwif: 'Menerima pemesanan jemaah',
      staff: 'Mengelola Konsol Staf',
    },
    confirm: {
      title: 'Ubah peran menjadi {{role}}?',
      action: 'Ubah peran',
      grantGuide: 'Dia dapat menulis profil Mutawwif, yang tampil setelah diverifikasi staf.',
      grantStaff:
        'Dia dapat melihat paspor dan pesanan, mengirim peringatan, mengembalikan dana, dan mengubah peran.',
      revokeGuide:
        'Dia dikeluarkan dari daftar Mutawwif, pemesanan aktifnya dibatalkan, dan uang muka yang dibayar harus dikembalikan.',
      revokeStaff: 'Aksesnya ke Konsol Staf langsung berakhir.',
      revokeOwnStaff:
        'Akses Anda ke Konsol Staf langsung berakhir, dan hanya staf lain yang dapat memulihkannya.',
    },
    error: {
      lastStaff: 'Ini staf yang terakhir. Jadikan orang lain staf terlebih dahulu.',
      profileNotFound: 'Akun ini sudah dihapus.',
    },
    saved: 'Peran sudah diubah.',
  },
});
