/** What a push is about. The sender words it in each device's language. */
export type Notice =
  | { kind: 'alert'; updateId: string }
  | { kind: 'bookingRequested'; profileId: string; bookingId: string }
  | { kind: 'bookingAccepted'; profileId: string; bookingId: string; payBy: number }
  | {
      kind: 'bookingExpired' | 'bookingDeclined' | 'bookingCancelled';
      profileId: string;
      bookingId: string;
    }
  | { kind: 'visaApproved' | 'visaRejected'; profileId: string; applicationId: string };
