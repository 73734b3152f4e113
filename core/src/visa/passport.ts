import dayjs from 'dayjs';
import { z } from 'zod';
import { isoDate, requiredText } from '../calls';
import type { IsoDate } from '../time';

const REQUIRED_VALIDITY_MONTHS = 6;

/** The limit that firestore.rules puts on a draft's unvalidated text. */
export const MAX_DRAFT_TEXT_LENGTH = 500;

/** Clamps to the last day of a shorter month: 31 August gives 28 or 29 February. */
export function getEarliestPassportExpiry(arrival: IsoDate): IsoDate {
  return dayjs(arrival).add(REQUIRED_VALIDITY_MONTHS, 'month').format('YYYY-MM-DD');
}

const fullNameSchema = requiredText(100).transform((name) => name.replace(/\s+/g, ' '));

const passportNumberSchema = requiredText(30)
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z0-9]{5,15}$/, 'passportNumberFormat'));

/** Validates and normalises a traveller's details. Used by the form and by `submitVisa`. */
export function createTravellerSchema(arrival: IsoDate): z.ZodType<TravellerDetails> {
  const earliestExpiry = getEarliestPassportExpiry(arrival);
  return z.object({
    fullName: fullNameSchema,
    passportNo: passportNumberSchema,
    nationality: z.string().regex(/^[A-Z]{2}$/, 'required'),
    passportExpiry: isoDate.refine((expiry) => expiry >= earliestExpiry, 'passportExpiresTooSoon'),
  });
}

/** In a draft, any field may be empty or invalid. */
export interface PassportDetails {
  passportNo: string;
  /** ISO 3166-1 alpha-2 code. */
  nationality: string;
  passportExpiry: IsoDate;
}

export interface TravellerDetails extends PassportDetails {
  fullName: string;
}
