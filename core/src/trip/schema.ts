import { z } from 'zod';
import { isoDate, optionalText } from '../calls';
import {
  AIRPORTS,
  CITIES,
  MAX_ITEM_MINUTES,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TRAVELLERS,
  PACES,
  PARTIES,
  TRANSPORTS,
} from './types';
import { CLOCK_PATTERN, validateTrip } from './validation';

const clockTime = z.string().regex(CLOCK_PATTERN, 'invalid');

export const tripSchema = z
  .object({
    arrival: isoDate,
    departure: isoDate,
    meccaNights: z.number(),
    medinaNights: z.number(),
    pace: z.enum(PACES),
    travellers: z.number().int().min(1).max(MAX_TRAVELLERS),
    firstCity: z.enum(CITIES),
    party: z.enum(PARTIES).optional(),
    limitedWalking: z.boolean().optional(),
    landingTime: clockTime.nullish(),
    takeoffTime: clockTime.nullish(),
    arrivalAirport: z.enum(AIRPORTS).nullish(),
    departureAirport: z.enum(AIRPORTS).nullish(),
    transport: z.enum(TRANSPORTS).nullish(),
  })
  .superRefine((trip, context) => {
    const problem = validateTrip(trip);
    if (problem) context.addIssue({ code: 'custom', message: problem.code, path: [problem.field] });
  });

/** The fields of an item that the user types. */
export const itemFieldsSchema = z.object({
  title: optionalText(MAX_TITLE_LENGTH),
  time: clockTime.nullable(),
  minutes: z.number().int('invalid').min(0, 'invalid').max(MAX_ITEM_MINUTES, 'invalid'),
  note: optionalText(MAX_NOTE_LENGTH),
});

export type ItemFields = z.infer<typeof itemFieldsSchema>;
