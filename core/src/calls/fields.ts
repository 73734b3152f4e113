import { z } from 'zod';
import { isIsoDate } from '../time';

// Messages are codes, which the app's form fields put into the user's language.

export function optionalText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `tooLong:${maxLength}`);
}

export function requiredText(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1, 'required');
}

export const isoDate = z.string().refine(isIsoDate, 'required');

/** Without slashes, so that an id cannot point into another collection. */
export const documentId = z.string().regex(/^[\w-]{1,128}$/);
