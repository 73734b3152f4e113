import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('staffUpdates', {
  en: {
    title: 'Publish updates',
    newUpdate: 'New update',
    correctUpdate: 'Correct this update',
    listHelp: 'Open an update to correct or withdraw it.',
    empty: { title: 'Nothing published yet', message: 'Start with New update, below.' },
    field: {
      kind: 'Kind',
      crowdLevel: 'How crowded',
      severity: 'Urgency',
      title: 'Title',
      body: 'Details (optional)',
      alertHelp: 'An alert is also sent, once, to every phone with notifications on.',
      feedOnlyHelp: 'Shows in the feed. No notification is sent.',
    },
    preview: 'Preview',
    previewTitle: 'As pilgrims will see it',
    backToEditing: 'Back to editing',
    publish: 'Publish',
    publishCorrection: 'Publish correction',
    withdraw: 'Withdraw',
    confirmAlert: {
      title: 'Send this alert to everyone?',
      message:
        'Every phone with notifications on receives it now. A notification cannot be called back.',
      action: 'Send alert',
    },
    confirmWithdraw: {
      title: 'Withdraw this update?',
      message: 'It leaves the feed for good. Notifications already sent stay on phones.',
    },
    saved: {
      notRequired: 'Published.',
      queued: 'Published. The alert is being sent.',
      unavailable:
        'The alert is in the feed, but no notification went out: this server has no push service.',
    },
    withdrawn: 'The update was withdrawn.',
    alreadyWithdrawn: 'Someone has withdrawn this update, so it cannot be corrected.',
  },
  ms: {
    title: 'Terbitkan berita',
    newUpdate: 'Berita baharu',
    correctUpdate: 'Betulkan berita ini',
    listHelp: 'Buka berita untuk membetulkan atau menariknya balik.',
    empty: {
      title: 'Belum ada yang diterbitkan',
      message: 'Mulakan dengan Berita baharu di bawah.',
    },
    field: {
      kind: 'Jenis',
      crowdLevel: 'Tahap kesesakan',
      severity: 'Keutamaan',
      title: 'Tajuk',
      body: 'Butiran (pilihan)',
      alertHelp: 'Amaran juga dihantar, sekali, ke setiap telefon yang menghidupkan pemberitahuan.',
      feedOnlyHelp: 'Dipaparkan dalam senarai. Tiada pemberitahuan dihantar.',
    },
    preview: 'Pratonton',
    previewTitle: 'Seperti yang dilihat jemaah',
    backToEditing: 'Kembali menyunting',
    publish: 'Terbitkan',
    publishCorrection: 'Terbitkan pembetulan',
    withdraw: 'Tarik balik',
    confirmAlert: {
      title: 'Hantar amaran ini kepada semua?',
      message:
        'Setiap telefon yang menghidupkan pemberitahuan akan menerimanya sekarang. Pemberitahuan tidak boleh ditarik balik.',
      action: 'Hantar amaran',
    },
    confirmWithdraw: {
      title: 'Tarik balik berita ini?',
      message:
        'Berita ini dibuang terus daripada senarai. Pemberitahuan yang telah dihantar kekal pada telefon.',
    },
    saved: {
      notRequired: 'Telah diterbitkan.',
      queued: 'Telah diterbitkan. Amaran sedang dihantar.',
      unavailable:
        'Amaran ada dalam senarai, tetapi tiada pemberitahuan dihantar: pelayan ini tiada perkhidmatan pemberitahuan.',
    },
    withdrawn: 'Berita telah ditarik balik.',
    alreadyWithdrawn: 'Berita ini telah ditarik balik, jadi tidak boleh dibetulkan.',
  },
  id: {
    title: 'Terbitkan kabar',
    newUpdate: 'Kabar baru',
    correctUpdate: 'Ralat kabar ini',
    listHelp: 'Buka kabar untuk meralat atau menariknya.',
    empty: { title: 'Belum ada yang terbit', message: 'Mulai dengan Kabar baru di bawah.' },
    field: {
      kind: 'Jenis',
      crowdLevel: 'Tingkat kepadatan',
      severity: 'Urgensi',
      title: 'Judul',
      body: 'Rincian (opsional)',
      alertHelp: 'Peringatan juga dikirim, satu kali, ke setiap ponsel yang menyalakan notifikasi.',
      feedOnlyHelp: 'Tampil di daftar. Tidak ada notifikasi yang dikirim.',
    },
    preview: 'Pratinjau',
    previewTitle: 'Seperti yang dilihat jemaah',
    backToEditing: 'Kembali mengubah',
    publish: 'Terbitkan',
    publishCorrection: 'Terbitkan ralat',
    withdraw: 'Tarik',
    confirmAlert: {
      title: 'Kirim peringatan ini ke semua orang?',
      message:
        'Setiap ponsel yang menyalakan notifikasi akan menerimanya sekarang. Notifikasi tidak dapat ditarik kembali.',
      action: 'Kirim peringatan',
    },
    confirmWithdraw: {
      title: 'Tarik kabar ini?',
      message:
        'Kabar ini dihapus permanen dari daftar. Notifikasi yang sudah terkirim tetap ada di ponsel.',
    },
    saved: {
      notRequired: 'Sudah terbit.',
      queued: 'Sudah terbit. Peringatan sedang dikirim.',
      unavailable:
        'Peringatan sudah ada di daftar, tetapi tidak ada notifikasi yang terkirim: server ini tidak punya layanan notifikasi.',
    },
    withdrawn: 'Kabar sudah ditarik.',
    alreadyWithdrawn: 'Kabar ini sudah ditarik, jadi tidak dapat diralat.',
  },
});
