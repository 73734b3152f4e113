import { defineStrings } from '@/platform/i18n';

/** The strings in the first load: Home's card and `TripRequired`. */
export const [useCardStrings] = defineStrings('tripCard', {
  en: {
    plan: 'Plan a trip',
    planDetail: 'A day-by-day Umrah plan at your own pace, built around the prayers.',
    required: 'Plan your trip first',
    requiredDetail: 'We take the dates and travellers from your trip. It only takes a minute.',
    yourUmrah: 'Your Umrah',
    daysToGo_one: 'day to go',
    daysToGo_other: 'days to go',
    dayOf: 'Day {{day}} of {{dayCount}}',
  },
  ms: {
    plan: 'Rancang perjalanan',
    planDetail: 'Jadual umrah harian mengikut rentak anda, disusun mengikut waktu solat.',
    required: 'Rancang perjalanan anda dahulu',
    requiredDetail: 'Tarikh dan bilangan jemaah diambil daripada perjalanan anda. Seminit sahaja.',
    yourUmrah: 'Umrah anda',
    daysToGo_other: 'hari lagi',
    dayOf: 'Hari {{day}} daripada {{dayCount}}',
  },
  id: {
    plan: 'Rencanakan perjalanan',
    planDetail: 'Jadwal umrah harian sesuai ritme Anda, disusun mengikuti waktu salat.',
    required: 'Rencanakan perjalanan Anda dulu',
    requiredDetail: 'Tanggal dan jumlah jemaah diambil dari perjalanan Anda. Hanya semenit.',
    yourUmrah: 'Umrah Anda',
    daysToGo_other: 'hari lagi',
    dayOf: 'Hari ke-{{day}} dari {{dayCount}}',
  },
});
