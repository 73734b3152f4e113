export { CAUSE_TYPES, causeSchema, GOAL_RANGE, saveCause } from './cause';
export type { Cause, CauseType } from './cause';
export { createDonation, dedicationSchema, DONATION_RANGE, type Donation } from './donation';
export { duaTextSchema, getNextDuaStatuses, markDuaRecited, type DuaRequest } from './dua-request';
