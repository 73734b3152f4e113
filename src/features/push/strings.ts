import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('push', {
  en: {
    title: 'Alerts and order news',
    detail: 'Urgent mosque alerts, bookings and visas',
    denied: 'Your phone has not allowed notifications. Alerts still show in Haramain Updates.',
    unsupported:
      'Notifications need the installed phone app. Alerts still show in Haramain Updates.',
    syncPending: 'This takes effect once we can reach the service.',
  },
  ms: {
    title: 'Amaran dan berita pesanan',
    detail: 'Amaran segera masjid, tempahan dan visa',
    denied: 'Telefon anda tidak membenarkan pemberitahuan. Amaran masih ada dalam Berita Haramain.',
    unsupported:
      'Pemberitahuan memerlukan aplikasi telefon. Amaran masih ada dalam Berita Haramain.',
    syncPending: 'Ini berkuat kuasa sebaik sahaja ada sambungan.',
  },
  id: {
    title: 'Peringatan dan kabar pesanan',
    detail: 'Peringatan mendesak masjid, pemesanan, dan visa',
    denied: 'Ponsel Anda tidak mengizinkan notifikasi. Peringatan tetap tampil di Kabar Haramain.',
    unsupported:
      'Notifikasi memerlukan aplikasi ponsel. Peringatan tetap tampil di Kabar Haramain.',
    syncPending: 'Ini berlaku begitu layanan dapat dihubungi.',
  },
});
