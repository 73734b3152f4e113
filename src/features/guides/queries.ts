import { OPEN_BOOKING_STATUSES, type Booking, type Mutawwif } from '@marhala/core/guides';
import { useOwnDocuments, useProfile } from '@/features/account';
import { useLiveDoc, useLiveQuery, type Live, type QuerySpec } from '@/platform/backend';

export const VERIFIED_GUIDES: QuerySpec = { path: 'mutawwifs', where: [['verified', '==', true]] };

export const WAITING_GUIDES: QuerySpec = {
  path: 'mutawwifs',
  where: [['awaitingReview', '==', true]],
};

/** Requests that their guide has not answered. */
export const WAITING_BOOKINGS: QuerySpec = {
  path: 'bookings',
  where: [['status', '==', 'requested']],
};

export function useVerifiedGuides(): Live<Mutawwif[]> {
  return useLiveQuery(VERIFIED_GUIDES, { saveFor: 'device' });
}

/** Every booking that the signed-in user requested, newest first. */
export function usePilgrimBookings(): Live<Booking[]> {
  return useOwnDocuments('bookings');
}

/** The signed-in guide's open bookings, by start date. Other roles get no data. */
export function useOpenGuideBookings(): Live<Booking[]> {
  const profile = useProfile();
  const query: QuerySpec = {
    path: 'bookings',
    where: [
      ['mutawwifId', '==', profile?.id],
      ['status', 'in', OPEN_BOOKING_STATUSES],
    ],
    orderBy: [['startDate', 'asc']],
  };
  return useLiveQuery(profile?.role === 'mutawwif' ? query : null, { saveFor: 'account' });
}

/**
 * While `document` has no server data, substitutes the newest cached copy of it in `lists`, so
 * that a row that was only ever loaded in a list still opens offline.
 */
function applyListFallback<Row extends { id: string }>(
  id: string | null,
  document: Live<Row | null>,
  lists: Live<Row[]>[],
): Live<Row | null> {
  if (document.status === 'live' || document.status === 'denied') return document;
  let newest = document;
  for (const { data: rows, savedAt = 0 } of lists) {
    const row = rows?.find((candidate) => candidate.id === id);
    if (row && savedAt > (newest.savedAt ?? 0)) newest = { ...document, data: row, savedAt };
  }
  return newest;
}

export function useGuide(guideId: string | null): Live<Mutawwif | null> {
  const document = useLiveDoc<Mutawwif>(guideId && `mutawwifs/${guideId}`);
  // Subscribing to the list reads every guide, so it is only consulted without a connection.
  const isDisconnected = document.status === 'offline' || document.status === 'unreachable';
  const list = useLiveQuery<Mutawwif>(isDisconnected ? VERIFIED_GUIDES : null, {
    saveFor: 'device',
  });
  return applyListFallback(guideId, document, [list]);
}

export function useOwnGuideProfile(profileId: string): Live<Mutawwif | null> {
  return useLiveDoc(`mutawwifs/${profileId}`, { saveFor: 'account' });
}

export function useBooking(bookingId: string): Live<Booking | null> {
  const document = useLiveDoc<Booking>(`bookings/${bookingId}`, { saveFor: 'account' });
  return applyListFallback(bookingId, document, [usePilgrimBookings(), useOpenGuideBookings()]);
}
