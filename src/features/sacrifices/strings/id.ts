import type { Translation } from '@/platform/i18n';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Akikah & Kurban',
  kind: {
    aqiqah: 'Akikah',
    qurban: 'Kurban',
  },
  animal: {
    goat: 'Kambing',
    sheep: 'Domba',
    cow_share: 'Bagian sapi (1/7)',
  },
  quantity: {
    goat_other: '{{count}} ekor kambing',
    sheep_other: '{{count}} ekor domba',
    cow_share_other: '{{count}} bagian sapi',
  },
  status: {
    paid: 'Lunas',
    performed: 'Dilaksanakan',
    proof_sent: 'Bukti terkirim',
  },
  eid: 'Iduladha {{year}}\u00A0H',
  completePayment: 'Selesaikan pembayaran',
  guidance: {
    aqiqahTitle: 'Wujud syukur atas kelahiran',
    aqiqah:
      'Dilakukan setelah kelahiran, paling utama pada hari ketujuh. Boleh menyusul, dan orang dewasa boleh mengakikahi diri sendiri.',
    qurban:
      'Dilaksanakan setelah salat Id, pada 10 sampai 13 Zulhijah. Iduladha diperkirakan pada {{date}}; hasil rukyat bisa menggesernya sehari.',
    aqiqahCount:
      'Sunahnya dua ekor untuk anak laki-laki dan satu untuk anak perempuan. Satu ekor untuk anak laki-laki juga sah.',
    qurbanCount:
      'Seekor kambing atau domba adalah satu bagian. Seekor sapi terdiri dari tujuh bagian.',
    aqiqahCowShare:
      "Bagian sapi sah untuk akikah menurut mazhab Syafi'i dan Hanafi, tetapi tidak menurut mazhab Maliki dan Hanbali.",
  },
  form: {
    kind: 'Jenis',
    animal: 'Hewan',
    unitPrice: '{{price}} per satuan',
    countSection: 'Berapa banyak',
    child: 'Akikah untuk',
    boy: 'Anak laki-laki',
    girl: 'Anak perempuan',
    animalCount: 'Ekor',
    shareCount: 'Bagian',
    beneficiaries: 'Atas nama',
    name: 'Nama {{number}}',
    nameHelp: {
      aqiqah: 'Nama lengkap anak.',
      qurban:
        'Satu nama untuk setiap bagian. Seekor kambing atau domba boleh untuk sekeluarga, misalnya "Ahmad sekeluarga".',
    },
    addName: 'Tambah nama lain',
    removeName: 'Hapus nama {{number}}',
    tooManyBeneficiaries:
      'Setiap nama perlu satu hewan atau satu bagian. Tambah jumlahnya, atau hapus nama.',
    summary: 'Pesanan Anda',
    total: 'Total',
    proofHelp: 'Bukti dikirim ke email akun Anda.',
    quoteChanged:
      'Harga atau tahun Iduladha berubah. Periksa pesanan dan tanggal di ponsel Anda, lalu bayar lagi.',
    unavailable: 'Belum ada hewan yang tersedia',
    unavailableHelp: 'Silakan kembali lagi nanti.',
  },
  order: {
    title: 'Pesanan Anda',
    progress: 'Perkembangan',
    toPerform: 'Akan dilaksanakan',
    proofToSend: 'Bukti akan dikirim',
    recordedAt: 'Dicatat {{moment}}',
    expectedFrom: 'Diperkirakan mulai {{date}}',
    occasion: 'Untuk',
    expired: 'Pesanan ini sudah tidak bisa dibayar',
    expiredHelp: 'Harga, hewan, atau Iduladha untuk pesanan ini sudah tidak ditawarkan.',
    orderAgain: 'Buat pesanan baru',
  },
  queue: {
    aqiqah: 'Akikah menunggu',
    qurban: 'Kurban menunggu',
    proofDue: 'Bukti belum dikirim',
    completed: 'Selesai',
    empty: 'Tidak ada pesanan di tahap ini.',
    contactEmail: 'Kirim bukti ke',
    action: {
      performed: 'Tandai sudah dilaksanakan',
      proof_sent: 'Tandai bukti terkirim',
    },
    note: {
      performed: 'Catatan (opsional)',
      proof_sent: 'Cara bukti dikirim',
    },
    noteHelp: 'Pemesan akan melihat catatan ini.',
    qurbanConfirm: 'Catat hanya jika dilaksanakan setelah salat Id, pada 10 sampai 13 Zulhijah.',
    outOfSeason: 'Kurban ini hanya bisa dicatat mulai {{date}} sampai akhir Zulhijah.',
    refund: 'Batalkan dan kembalikan dana',
    refundConfirm:
      'Pesanan tidak akan dilaksanakan, dan dananya dikembalikan penuh. Ini tidak bisa dibatalkan.',
  },
  prices: {
    title: 'Harga hewan',
    help: 'Harga pesanan yang lunas tidak berubah. Pesanan yang belum dibayar dengan harga lama harus dibuat ulang.',
    price: 'Harga',
    active: 'Bisa dipesan',
    inactive: 'Tidak ditawarkan',
    saved: 'Harga tersimpan.',
  },
};
