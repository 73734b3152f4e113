import { z } from 'zod';
import { defineCall, requiredText } from '../calls';
import type { Profile } from './profile';

export const displayName = requiredText(80);

/** Returns the caller's Profile, creating it if it is missing. */
export const createProfile = defineCall<Profile>()('createProfile', 'token', z.object({}));

/** Needs no Profile, so that a deletion cut off half way can be run again. */
export const deleteAccount = defineCall()('deleteAccount', 'token', z.object({}));
