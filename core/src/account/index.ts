export { createProfile, deleteAccount, displayName } from './calls';
export { LANGUAGES, UNCHOSEN_SETTINGS } from './profile';
export type { Language, Profile, Role } from './profile';
