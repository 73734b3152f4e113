import type { Translation } from '@/platform/i18n';
import type { en } from './en';

export const ms: Translation<typeof en> = {
  title: 'Akikah & Korban',
  kind: {
    aqiqah: 'Akikah',
    qurban: 'Korban',
  },
  animal: {
    goat: 'Kambing',
    sheep: 'Biri-biri',
    cow_share: 'Bahagian lembu (1/7)',
  },
  quantity: {
    goat_other: '{{count}} ekor kambing',
    sheep_other: '{{count}} ekor biri-biri',
    cow_share_other: '{{count}} bahagian lembu',
  },
  status: {
    paid: 'Dibayar',
    performed: 'Disempurnakan',
    proof_sent: 'Bukti dihantar',
  },
  eid: 'Aidiladha {{year}}\u00A0H',
  completePayment: 'Selesaikan bayaran',
  guidance: {
    aqiqahTitle: 'Tanda syukur atas kelahiran',
    aqiqah:
      'Dilakukan selepas kelahiran, sebaiknya pada hari ketujuh. Ia boleh dibuat kemudian, dan orang dewasa boleh mengakikahkan diri sendiri.',
    qurban:
      'Dilaksanakan selepas solat Aidiladha, pada 10 hingga 13 Zulhijah. Aidiladha dijangka pada {{date}}; rukyah mungkin mengubahnya sehari.',
    aqiqahCount:
      'Sunahnya dua ekor untuk anak lelaki dan seekor untuk anak perempuan. Seekor untuk anak lelaki juga sah.',
    qurbanCount:
      'Seekor kambing atau biri-biri ialah satu bahagian. Seekor lembu ada tujuh bahagian.',
    aqiqahCowShare:
      'Bahagian lembu sah untuk akikah dalam mazhab Syafie dan Hanafi, tetapi tidak dalam mazhab Maliki dan Hanbali.',
  },
  form: {
    kind: 'Jenis',
    animal: 'Haiwan',
    unitPrice: '{{price}} setiap satu',
    countSection: 'Bilangan',
    child: 'Akikah untuk',
    boy: 'Anak lelaki',
    girl: 'Anak perempuan',
    animalCount: 'Ekor',
    shareCount: 'Bahagian',
    beneficiaries: 'Bagi pihak',
    name: 'Nama {{number}}',
    nameHelp: {
      aqiqah: 'Nama penuh anak.',
      qurban:
        'Satu nama bagi setiap bahagian. Seekor kambing atau biri-biri boleh untuk sekeluarga, seperti "Ahmad sekeluarga".',
    },
    addName: 'Tambah nama lain',
    removeName: 'Buang nama {{number}}',
    tooManyBeneficiaries:
      'Setiap nama memerlukan seekor haiwan atau satu bahagian. Tambah bilangan, atau buang nama.',
    summary: 'Pesanan anda',
    total: 'Jumlah',
    proofHelp: 'Bukti dihantar ke e-mel log masuk anda.',
    quoteChanged:
      'Harga atau tahun Aidiladha telah berubah. Semak pesanan dan tarikh telefon anda, kemudian bayar semula.',
    unavailable: 'Tiada haiwan tersedia sekarang',
    unavailableHelp: 'Sila kembali nanti.',
  },
  order: {
    title: 'Pesanan anda',
    progress: 'Perkembangan',
    toPerform: 'Akan disempurnakan',
    proofToSend: 'Bukti akan dihantar',
    recordedAt: 'Direkodkan {{moment}}',
    expectedFrom: 'Dijangka mulai {{date}}',
    occasion: 'Untuk',
    expired: 'Pesanan ini tidak boleh dibayar lagi',
    expiredHelp: 'Harga, haiwan atau Aidiladha bagi pesanan ini tidak lagi ditawarkan.',
    orderAgain: 'Buat pesanan baharu',
  },
  queue: {
    aqiqah: 'Akikah menunggu',
    qurban: 'Korban menunggu',
    proofDue: 'Bukti belum dihantar',
    completed: 'Selesai',
    empty: 'Tiada pesanan pada langkah ini.',
    contactEmail: 'Hantar bukti kepada',
    action: {
      performed: 'Tandakan disempurnakan',
      proof_sent: 'Tandakan bukti dihantar',
    },
    note: {
      performed: 'Nota (pilihan)',
      proof_sent: 'Cara bukti dihantar',
    },
    noteHelp: 'Pemesan akan melihat nota ini.',
    qurbanConfirm:
      'Rekodkan hanya jika ia dilaksanakan selepas solat Aidiladha, pada 10 hingga 13 Zulhijah.',
    outOfSeason: 'Korban ini hanya boleh direkodkan dari {{date}} hingga akhir Zulhijah.',
    refund: 'Batal dan pulangkan wang',
    refundConfirm:
      'Pesanan tidak akan dilaksanakan, dan bayarannya dipulangkan sepenuhnya. Tindakan ini tidak boleh dibatalkan.',
  },
  prices: {
    title: 'Harga haiwan',
    help: 'Harga pesanan yang telah dibayar tidak berubah. Pesanan belum dibayar pada harga lama perlu dibuat semula.',
    price: 'Harga',
    active: 'Boleh dipesan',
    inactive: 'Tidak ditawarkan',
    saved: 'Harga disimpan.',
  },
};
