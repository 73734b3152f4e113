import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('account', {
  en: {
    signIn: {
      heading: 'Keep your journey with you',
      free: "Prayer times, the Qur'an and the rite guides never need an account.",
      benefit: {
        trip: 'Find your trip on any phone',
        giving: 'Give, and keep every receipt',
        services: 'Arrange a visa, insurance and a guide',
      },
      google: 'Continue with Google',
      stayGuest: 'Not now',
      failed: "We couldn't sign you in, so you are still a guest. Check your connection and retry.",
    },
    signOut: {
      title: 'Sign out?',
      message: 'Your trips and orders stay in your account, and are removed from this phone.',
      unsent:
        'Some trip edits have not reached your account yet. If you sign out now, they are lost.',
      confirm: 'Sign out',
    },
    switchAccount: {
      title: 'This is another account',
      message:
        'Some trip edits have not reached the account of {{name}} yet. If you switch, they are lost.',
      confirm: 'Switch account',
    },
    gate: { title: 'Sign in to continue', message: 'This is kept in your account.' },
    denied: { message: 'Your sign-in has ended, or this belongs to another account.' },
    only: {
      staff: 'This area is for Marhala staff',
      mutawwif: 'This area is for Mutawwif guides',
      message: 'If you should have access, ask a member of staff to add it to your account.',
    },
  },
  ms: {
    signIn: {
      heading: 'Bawa perjalanan anda bersama',
      free: 'Waktu solat, al-Quran dan panduan ibadah tidak memerlukan akaun.',
      benefit: {
        trip: 'Buka perjalanan anda pada mana-mana telefon',
        giving: 'Bersedekah, dan simpan setiap resit',
        services: 'Urus visa, insurans dan mutawwif',
      },
      google: 'Teruskan dengan Google',
      stayGuest: 'Bukan sekarang',
      failed: 'Log masuk tidak berjaya, jadi anda masih tetamu. Semak sambungan dan cuba lagi.',
    },
    signOut: {
      title: 'Log keluar?',
      message: 'Perjalanan dan pesanan anda kekal dalam akaun, dan dipadam daripada telefon ini.',
      unsent:
        'Ada suntingan perjalanan yang belum sampai ke akaun anda. Jika log keluar sekarang, ia akan hilang.',
      confirm: 'Log keluar',
    },
    switchAccount: {
      title: 'Ini akaun lain',
      message:
        'Ada suntingan perjalanan yang belum sampai ke akaun {{name}}. Jika bertukar akaun, ia akan hilang.',
      confirm: 'Tukar akaun',
    },
    gate: { title: 'Log masuk untuk meneruskan', message: 'Ini disimpan dalam akaun anda.' },
    denied: { message: 'Log masuk anda telah tamat, atau ini milik akaun lain.' },
    only: {
      staff: 'Bahagian ini untuk kakitangan Marhala',
      mutawwif: 'Bahagian ini untuk Mutawwif',
      message: 'Jika anda sepatutnya ada akses, minta kakitangan menambahnya pada akaun anda.',
    },
  },
  id: {
    signIn: {
      heading: 'Bawa perjalanan Anda ke mana saja',
      free: "Jadwal salat, Al-Qur'an, dan panduan manasik tidak memerlukan akun.",
      benefit: {
        trip: 'Buka perjalanan Anda di ponsel mana pun',
        giving: 'Bersedekah, dan simpan setiap kuitansi',
        services: 'Urus visa, asuransi, dan mutawwif',
      },
      google: 'Lanjutkan dengan Google',
      stayGuest: 'Nanti saja',
      failed: 'Gagal masuk, jadi Anda masih tamu. Periksa koneksi lalu coba lagi.',
    },
    signOut: {
      title: 'Keluar dari akun?',
      message: 'Perjalanan dan pesanan Anda tetap ada di akun, dan dihapus dari ponsel ini.',
      unsent:
        'Ada perubahan perjalanan yang belum sampai ke akun Anda. Jika keluar sekarang, perubahan itu hilang.',
      confirm: 'Keluar',
    },
    switchAccount: {
      title: 'Ini akun lain',
      message:
        'Ada perubahan perjalanan yang belum sampai ke akun {{name}}. Jika berganti akun, perubahan itu hilang.',
      confirm: 'Ganti akun',
    },
    gate: { title: 'Masuk untuk melanjutkan', message: 'Ini tersimpan di akun Anda.' },
    denied: { message: 'Masa masuk Anda telah berakhir, atau ini milik akun lain.' },
    only: {
      staff: 'Bagian ini untuk staf Marhala',
      mutawwif: 'Bagian ini untuk Mutawwif',
      message: 'Jika Anda seharusnya punya akses, minta staf menambahkannya ke akun Anda.',
    },
  },
});
