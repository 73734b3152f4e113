import type { Translation } from '@/platform/i18n';
import type { en } from './en';

export const id: Translation<typeof en> = {
  pay: 'Bayar',
  payAmount: 'Bayar {{amount}}',
  billTitle: 'Pembayaran',
  total: 'Total',
  currency: 'Mata uang',
  created: 'Dibuat',
  received: 'Pembayaran diterima',
  awaitingPayment: 'Menunggu pembayaran Anda',
  interrupted: 'Pesanan Anda tersimpan, tetapi pembayarannya belum selesai.',
  collection: {
    donations: 'Donasi',
    duaRequests: 'Doa',
    sacrificeOrders: 'Akikah & Kurban',
    visaApplications: 'Visa',
    insurancePolicies: 'Asuransi',
    bookings: 'Mutawwif',
  },
  status: {
    unpaid: 'Belum dibayar',
    pending: 'Menunggu pembayaran',
    failed: 'Pembayaran gagal',
    paid: 'Lunas',
    refund_due: 'Akan dikembalikan',
    refunded: 'Dikembalikan',
  },
  help: {
    pending:
      'Pembayaran ini belum kami terima. Jika Anda sudah membayar, tunggu: halaman ini akan diperbarui otomatis. Jika belum, coba lagi.',
    failed: 'Pembayaran ditolak dan dana Anda tidak terpotong. Coba lagi, atau pakai kartu lain.',
    refund_due: 'Dana ini akan dikembalikan oleh petugas kami lewat metode pembayaran Anda.',
    refunded:
      'Dana ini sudah dikembalikan lewat metode pembayaran Anda. Bank mungkin perlu beberapa hari untuk menampilkannya.',
  },
  duplicate: {
    refundDue: 'Pesanan ini terbayar dua kali. Kelebihan {{amount}} akan dikembalikan kepada Anda.',
    refunded: 'Pesanan ini terbayar dua kali. Kelebihan {{amount}} sudah dikembalikan.',
  },
  unavailable: {
    title: 'Pembayaran tidak tersedia',
    message: 'Versi Marhala ini tidak bisa menerima pembayaran. Anda tidak akan ditagih.',
  },
  refusal: {
    alreadyPaid: 'Pesanan ini sudah dibayar.',
    notPayable: 'Pesanan ini sudah tidak bisa dibayar. Dana Anda tidak terpotong.',
    invalidStatusChange: 'Pesanan ini berubah sejak Anda membukanya. Tutup lalu periksa lagi.',
  },
  receipt: {
    title: 'Kuitansi',
    heading: 'Kuitansi Marhala',
    paidAt: 'Tanggal bayar',
    number: 'No. kuitansi',
    status: 'Status',
    share: 'Bagikan kuitansi',
  },
  amount: {
    suggestions: 'Pilihan cepat',
    empty: 'Masukkan nominal.',
    notANumber: 'Tulis nominal dengan angka, misalnya 20 atau 20,50.',
    negative: 'Nominal tidak boleh negatif.',
    ambiguous: 'Nominal itu bisa dibaca lebih dari satu cara. Tulis seperti 1000 atau 1000,50.',
    tooManyDecimals: 'Pakai paling banyak dua angka di belakang koma, misalnya 20,50.',
    wrongCurrency: 'Itu mata uang lain. Masukkan nominal dalam {{currency}}.',
    belowMinimum: 'Nominal minimum adalah {{minimum}}.',
    aboveMaximum: 'Nominal maksimum adalah {{maximum}}.',
  },
  queue: {
    owner: 'Dipesan oleh',
    filter: 'Tampilkan',
    empty: 'Belum ada apa-apa',
    saved: 'Perubahan tersimpan.',
  },
};
