import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('activity', {
  en: {
    title: 'My Activity',
    signIn: 'Sign in to see your orders and receipts.',
    filter: 'Kind of order',
    empty: 'Nothing here yet',
    emptyHelp: 'What you give, send and book appears here, with its status.',
    start: {
      all: 'Give',
      donations: 'Give',
      duaRequests: 'Send a Dua',
      sacrificeOrders: 'Order Aqiqah or Qurban',
      visaApplications: 'Apply for a visa',
      insurancePolicies: 'See insurance plans',
      bookings: 'Find a Mutawwif',
    },
  },
  ms: {
    title: 'Aktiviti Saya',
    signIn: 'Log masuk untuk melihat pesanan dan resit anda.',
    filter: 'Jenis pesanan',
    empty: 'Belum ada apa-apa di sini',
    emptyHelp: 'Sumbangan, kiriman dan tempahan anda dipaparkan di sini, bersama statusnya.',
    start: {
      all: 'Sumbang',
      donations: 'Sumbang',
      duaRequests: 'Kirim Doa',
      sacrificeOrders: 'Pesan Akikah atau Korban',
      visaApplications: 'Mohon visa',
      insurancePolicies: 'Lihat pelan insurans',
      bookings: 'Cari Mutawwif',
    },
  },
  id: {
    title: 'Aktivitas Saya',
    signIn: 'Masuk untuk melihat pesanan dan kuitansi Anda.',
    filter: 'Jenis pesanan',
    empty: 'Belum ada apa-apa di sini',
    emptyHelp: 'Donasi, titipan doa, dan pesanan Anda muncul di sini, beserta statusnya.',
    start: {
      all: 'Donasi',
      donations: 'Donasi',
      duaRequests: 'Titip Doa',
      sacrificeOrders: 'Pesan Akikah atau Kurban',
      visaApplications: 'Ajukan visa',
      insurancePolicies: 'Lihat paket asuransi',
      bookings: 'Cari Mutawwif',
    },
  },
});
