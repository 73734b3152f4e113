import { z } from 'zod';
import type { Profile } from '../account';
import { defineCall, documentId, requiredText } from '../calls';

export const ROLES = ['user', 'mutawwif', 'staff'] as const;

const MAX_EMAIL_LENGTH = 254;

/** Resolves to null if no account with a Profile has that email. */
export const findProfileByEmail = defineCall<Profile | null>()(
  'findProfileByEmail',
  'staff',
  z.object({ email: requiredText(MAX_EMAIL_LENGTH).toLowerCase().email('invalidEmail') }),
);

/** Refuses with `profileNotFound` or `lastStaff`. */
export const setRole = defineCall()(
  'setRole',
  'staff',
  z.object({ profileId: documentId, role: z.enum(ROLES) }),
);
