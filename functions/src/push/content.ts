import type { Language } from '@marhala/core/account';
import type { Mosque } from '@marhala/core/mosques';
import type { Notice } from '@marhala/core/notices';
import type { PushContent } from '@marhala/core/push';
import { clockIn, SAUDI_ZONE } from '@marhala/core/time';
import type { HaramainUpdate } from '@marhala/core/updates';

type PersonalNotice = Exclude<Notice, { kind: 'alert' }>;
type Template = [title: string, body: string];

// APNs and FCM reject payloads over 4 KB. The linked screen shows the full text.
const MAX_BODY_CODE_POINTS = 240;

const MOSQUE_NAMES: Record<Language, Record<Mosque, string>> = {
  en: { masjid_al_haram: 'Masjid al-Haram', masjid_nabawi: 'Masjid an-Nabawi' },
  ms: { masjid_al_haram: 'Masjidil Haram', masjid_nabawi: 'Masjid Nabawi' },
  id: { masjid_al_haram: 'Masjidil Haram', masjid_nabawi: 'Masjid Nabawi' },
};

// Lock screens display these, so they contain no names, amounts or passport details.
const TEMPLATES: Record<Language, Record<PersonalNotice['kind'], Template>> = {
  en: {
    bookingRequested: ['New booking request', 'A pilgrim has asked for you. Accept or decline.'],
    bookingAccepted: [
      'Your Mutawwif has accepted',
      'Pay the deposit by {deadline} Saudi time to keep your dates.',
    ],
    bookingDeclined: ['Booking request declined', 'You can choose another Mutawwif.'],
    bookingCancelled: ['Booking cancelled', 'Open the booking for details.'],
    bookingExpired: [
      'Booking expired',
      'The deposit was not paid within 48 hours, so the dates were released.',
    ],
    visaApproved: ['Visa approved', 'Open your application for details.'],
    visaRejected: ['Visa not approved', 'Open your application to see why, and to apply again.'],
  },
  ms: {
    bookingRequested: [
      'Permintaan tempahan baharu',
      'Seorang jemaah memohon khidmat anda. Terima atau tolak.',
    ],
    bookingAccepted: [
      'Mutawwif telah menerima tempahan anda',
      'Bayar deposit sebelum {deadline} waktu Saudi untuk mengekalkan tarikh anda.',
    ],
    bookingDeclined: ['Permintaan tempahan ditolak', 'Anda boleh memilih Mutawwif lain.'],
    bookingCancelled: ['Tempahan dibatalkan', 'Buka tempahan untuk melihat butiran.'],
    bookingExpired: [
      'Tempahan tamat tempoh',
      'Deposit tidak dibayar dalam masa 48 jam, jadi tarikhnya telah dilepaskan.',
    ],
    visaApproved: ['Visa diluluskan', 'Buka permohonan anda untuk melihat butiran.'],
    visaRejected: [
      'Visa tidak diluluskan',
      'Buka permohonan anda untuk melihat sebabnya dan memohon semula.',
    ],
  },
  id: {
    bookingRequested: [
      'Permintaan pemesanan baru',
      'Seorang jemaah meminta pendampingan Anda. Terima atau tolak.',
    ],
    bookingAccepted: [
      'Mutawwif menerima pemesanan Anda',
      'Bayar uang muka sebelum {deadline} waktu Saudi agar tanggal Anda tidak dilepas.',
    ],
    bookingDeclined: ['Permintaan pemesanan ditolak', 'Anda dapat memilih Mutawwif lain.'],
    bookingCancelled: ['Pemesanan dibatalkan', 'Buka pemesanan untuk melihat rinciannya.'],
    bookingExpired: [
      'Pemesanan kedaluwarsa',
      'Uang muka tidak dibayar dalam 48 jam, jadi tanggalnya dilepas.',
    ],
    visaApproved: ['Visa disetujui', 'Buka pengajuan Anda untuk melihat rinciannya.'],
    visaRejected: [
      'Visa tidak disetujui',
      'Buka pengajuan Anda untuk melihat alasannya dan mengajukan lagi.',
    ],
  },
};

function formatDeadline(instant: number, language: Language): string {
  const dateFormat = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    timeZone: SAUDI_ZONE,
    day: 'numeric',
    month: 'long',
  });
  return `${dateFormat.format(instant)}, ${clockIn(instant, SAUDI_ZONE)}`;
}

function truncateBody(body: string): string {
  const codePoints = [...body];
  if (codePoints.length <= MAX_BODY_CODE_POINTS) return body;
  return `${codePoints.slice(0, MAX_BODY_CODE_POINTS - 1).join('')}…`;
}

export function formatAlertContent(update: HaramainUpdate, language: Language): PushContent {
  return {
    title: `${MOSQUE_NAMES[language][update.mosque]}: ${update.title}`,
    body: truncateBody(update.body),
    link: `/updates/${update.id}`,
  };
}

export function formatPersonalContent(notice: PersonalNotice, language: Language): PushContent {
  const [title, body] = TEMPLATES[language][notice.kind];
  return {
    title,
    body:
      'payBy' in notice ? body.replace('{deadline}', formatDeadline(notice.payBy, language)) : body,
    link: 'bookingId' in notice ? `/bookings/${notice.bookingId}` : `/visa/${notice.applicationId}`,
  };
}
