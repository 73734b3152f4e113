import { defineStrings } from '@/platform/i18n';

// A separate namespace for Home, the checklist and My Activity keeps the initial bundle small.
export const [useSummaryStrings, getSummaryStrings] = defineStrings('guidesSummary', {
  en: {
    status: {
      requested: 'Requested',
      accepted: 'Deposit due',
      paid: 'Confirmed',
      completed: 'Completed',
      declined: 'Declined',
      cancelled: 'Cancelled',
    },
    deletedAccount: 'Deleted account',
    activity: {
      title: 'Mutawwif: {{name}}',
      deposit: 'Deposit {{amount}}',
      payDeposit: 'Pay the deposit',
      review: 'Review your guide',
      refund_due: 'The deposit is owed back',
      refunded: 'The deposit was refunded',
    },
    depositDue: {
      title: 'Deposit due: {{amount}}',
      detail: 'Pay by {{deadline}} to keep your Mutawwif.',
    },
    newRequests: {
      title_one: '1 new booking request',
      title_other: '{{count}} new booking requests',
      detail: 'Accept or decline in your console.',
    },
    checklist: {
      title: 'Mutawwif',
      notBooked: 'Find a guide for your dates',
      dateMismatch: 'The booked days fall outside your trip',
    },
  },
  ms: {
    status: {
      requested: 'Menunggu jawapan',
      accepted: 'Deposit perlu dibayar',
      paid: 'Disahkan',
      completed: 'Selesai',
      declined: 'Ditolak',
      cancelled: 'Dibatalkan',
    },
    deletedAccount: 'Akaun dipadam',
    activity: {
      title: 'Mutawwif: {{name}}',
      deposit: 'Deposit {{amount}}',
      payDeposit: 'Bayar deposit',
      review: 'Nilai mutawwif anda',
      refund_due: 'Deposit akan dipulangkan',
      refunded: 'Deposit telah dipulangkan',
    },
    depositDue: {
      title: 'Deposit perlu dibayar: {{amount}}',
      detail: 'Bayar sebelum {{deadline}} untuk mengekalkan Mutawwif anda.',
    },
    newRequests: {
      title_other: '{{count}} permintaan tempahan baharu',
      detail: 'Terima atau tolak di konsol anda.',
    },
    checklist: {
      title: 'Mutawwif',
      notBooked: 'Cari pembimbing untuk tarikh anda',
      dateMismatch: 'Hari yang ditempah di luar tarikh perjalanan anda',
    },
  },
  id: {
    status: {
      requested: 'Menunggu jawaban',
      accepted: 'Menunggu uang muka',
      paid: 'Terkonfirmasi',
      completed: 'Selesai',
      declined: 'Ditolak',
      cancelled: 'Dibatalkan',
    },
    deletedAccount: 'Akun dihapus',
    activity: {
      title: 'Mutawwif: {{name}}',
      deposit: 'Uang muka {{amount}}',
      payDeposit: 'Bayar uang muka',
      review: 'Ulas mutawwif Anda',
      refund_due: 'Uang muka akan dikembalikan',
      refunded: 'Uang muka sudah dikembalikan',
    },
    depositDue: {
      title: 'Bayar uang muka: {{amount}}',
      detail: 'Bayar sebelum {{deadline}} agar pesanan Mutawwif Anda tidak batal.',
    },
    newRequests: {
      title_other: '{{count}} permintaan pesanan baru',
      detail: 'Terima atau tolak di konsol Anda.',
    },
    checklist: {
      title: 'Mutawwif',
      notBooked: 'Cari pembimbing untuk tanggal Anda',
      dateMismatch: 'Hari yang dipesan di luar tanggal perjalanan Anda',
    },
  },
});
