import type { Translation } from '@/platform/i18n';
import type { en } from './en';

export const ms: Translation<typeof en> = {
  pay: 'Bayar',
  payAmount: 'Bayar {{amount}}',
  billTitle: 'Bayaran',
  total: 'Jumlah',
  currency: 'Mata wang',
  created: 'Dibuat',
  received: 'Bayaran diterima',
  awaitingPayment: 'Menunggu bayaran anda',
  interrupted: 'Pesanan anda disimpan, tetapi bayaran belum selesai.',
  collection: {
    donations: 'Sumbangan',
    duaRequests: 'Doa',
    sacrificeOrders: 'Akikah & Korban',
    visaApplications: 'Visa',
    insurancePolicies: 'Insurans',
    bookings: 'Mutawwif',
  },
  status: {
    unpaid: 'Belum dibayar',
    pending: 'Menunggu bayaran',
    failed: 'Bayaran gagal',
    paid: 'Dibayar',
    refund_due: 'Akan dipulangkan',
    refunded: 'Dipulangkan',
  },
  help: {
    pending:
      'Kami belum menerima bayaran ini. Jika anda sudah membayar, tunggu: halaman ini akan dikemas kini sendiri. Jika belum, cuba lagi.',
    failed: 'Bayaran ditolak dan anda tidak dicaj. Cuba lagi, atau gunakan kad lain.',
    refund_due: 'Wang ini akan dipulangkan oleh kakitangan kami melalui cara anda membayar.',
    refunded:
      'Wang ini telah dipulangkan melalui cara anda membayar. Bank mungkin mengambil beberapa hari untuk memaparkannya.',
  },
  duplicate: {
    refundDue: 'Bayaran dibuat dua kali. Lebihan {{amount}} akan dipulangkan kepada anda.',
    refunded: 'Bayaran dibuat dua kali. Lebihan {{amount}} telah dipulangkan.',
  },
  unavailable: {
    title: 'Pembayaran tidak tersedia',
    message: 'Versi Marhala ini tidak dapat menerima bayaran. Anda tidak akan dicaj.',
  },
  refusal: {
    alreadyPaid: 'Pesanan ini sudah dibayar.',
    notPayable: 'Pesanan ini tidak boleh dibayar lagi. Anda tidak dicaj.',
    invalidStatusChange: 'Pesanan ini telah berubah sejak anda membukanya. Tutup dan semak semula.',
  },
  receipt: {
    title: 'Resit',
    heading: 'Resit Marhala',
    paidAt: 'Tarikh bayaran',
    number: 'No. resit',
    status: 'Status',
    share: 'Kongsi resit',
  },
  amount: {
    suggestions: 'Cadangan',
    empty: 'Masukkan amaun.',
    notANumber: 'Gunakan angka untuk amaun, seperti 20 atau 20.50.',
    negative: 'Amaun tidak boleh negatif.',
    ambiguous: 'Amaun itu boleh dibaca lebih daripada satu cara. Tulis seperti 1000 atau 1000.50.',
    tooManyDecimals: 'Gunakan paling banyak dua tempat perpuluhan, seperti 20.50.',
    wrongCurrency: 'Itu mata wang lain. Masukkan amaun dalam {{currency}}.',
    belowMinimum: 'Amaun minimum ialah {{minimum}}.',
    aboveMaximum: 'Amaun maksimum ialah {{maximum}}.',
  },
  queue: {
    owner: 'Dipesan oleh',
    filter: 'Paparkan',
    empty: 'Tiada apa-apa di sini',
    saved: 'Perubahan disimpan.',
  },
};
