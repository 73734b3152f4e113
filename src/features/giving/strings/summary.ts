import { defineStrings } from '@/platform/i18n';

// A separate namespace, so that Home and My Activity do not load the screens' strings.
export const [useSummaryStrings, getSummaryStrings] = defineStrings('givingSummary', {
  en: {
    type: { sedekah: 'Sedekah', waqaf: 'Waqaf', sabil: 'Sabil' },
    impactTitle: 'My Impact',
    impactHint: 'See your giving add up over time',
    completePayment: 'Complete the payment',
    duaFor: 'Dua for {{name}}',
    duaStatus: { submitted: 'Submitted', recited: 'Recited' },
  },
  ms: {
    type: { sedekah: 'Sedekah', waqaf: 'Wakaf', sabil: 'Sabil' },
    impactTitle: 'Impak Saya',
    impactHint: 'Lihat sumbangan anda dari masa ke masa',
    completePayment: 'Selesaikan bayaran',
    duaFor: 'Doa untuk {{name}}',
    duaStatus: { submitted: 'Dihantar', recited: 'Telah dibacakan' },
  },
  id: {
    type: { sedekah: 'Sedekah', waqaf: 'Wakaf', sabil: 'Sabil' },
    impactTitle: 'Dampak Saya',
    impactHint: 'Lihat donasi Anda dari waktu ke waktu',
    completePayment: 'Selesaikan pembayaran',
    duaFor: 'Doa untuk {{name}}',
    duaStatus: { submitted: 'Terkirim', recited: 'Sudah dibacakan' },
  },
});
