import { isAwaitingPayment, type Order, type PayableOrder } from '../checkout';
import { getSaudiDate, type IsoDate } from '../time';
import { PHOTO_KINDS } from './photo';

interface VisaFields extends Order {
  tripId: string;
  /** 1-based index of the traveller within the trip. */
  travellerNumber: number;
  arrival: IsoDate;
  departure: IsoDate;
  fullName: string;
}

export interface VisaDraft extends VisaFields {
  status: 'draft';
}

/** Submission resets `createdAt` to the server's time, which orders the staff queue. */
export interface SubmittedVisa extends VisaFields, PayableOrder {
  status: 'submitted' | 'in_review' | 'approved' | 'rejected';
  feeCents: number;
  decidedAt: number | null;
  /** The staff's reason for a rejection. Null if a refund closed the application. */
  reason: string | null;
}

/** `visaApplications/{id}`. Passport data is in its attachments, so this document can be cached. */
export type VisaApplication = VisaDraft | SubmittedVisa;

export interface VisaFee {
  feeCents: number;
  currency: string;
}

export const VISA_FEE_PATH = 'visaFees/umrah';

export const ATTACHMENT_IDS = ['passport', ...PHOTO_KINDS] as const;

export function getAttachmentPath(
  applicationId: string,
  attachmentId: (typeof ATTACHMENT_IDS)[number],
): string {
  return `visaApplications/${applicationId}/attachments/${attachmentId}`;
}

export function hasTripEnded({ departure }: VisaApplication, now: number): boolean {
  return departure < getSaudiDate(now);
}

export function isVisaFeeDue(application: VisaApplication, now: number): boolean {
  return (
    application.status === 'submitted' &&
    isAwaitingPayment(application) &&
    !hasTripEnded(application, now)
  );
}

/** An application that was never charged is not a financial record, so its owner may delete it. */
export function canDeleteVisa(application: VisaApplication): boolean {
  return application.status === 'draft' || isAwaitingPayment(application);
}

/** The statuses that staff may set next. */
export function getNextVisaStatuses(application: VisaApplication): SubmittedVisa['status'][] {
  if (application.status === 'draft' || application.paymentStatus !== 'paid') return [];
  if (application.status === 'submitted') return ['in_review'];
  if (application.status === 'in_review') return ['approved', 'rejected'];
  return [];
}

/**
 * Returns each traveller's current application, or undefined where there is none.
 * A live submission takes precedence; otherwise the newest draft or rejection is current.
 */
export function listTravellerApplications(
  applications: VisaApplication[],
  trip: { id: string; travellers: number },
): (VisaApplication | undefined)[] {
  return Array.from({ length: trip.travellers }, (_, index) => {
    const candidates = applications
      .filter(({ tripId, travellerNumber }) => tripId === trip.id && travellerNumber === index + 1)
      .sort((first, second) => second.createdAt - first.createdAt);
    return candidates.find(isLiveSubmission) ?? candidates[0];
  });
}

export function isLiveSubmission({ status }: VisaApplication): boolean {
  return status !== 'draft' && status !== 'rejected';
}
