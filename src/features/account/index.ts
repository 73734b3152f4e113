export { currentProfile, useProfile } from './account-store';
export { RoleOnly, SignedInOnly } from './gates';
export { LiveContent, SavedBanner } from './live-content';
export { PagedList } from './paged-list';
export { leaveAccount, useSignOut, warnBeforeSignOut } from './sign-out';
export { promptSignIn, requireSignIn } from './sign-in-sheet';
export { useProfileSetting } from './use-profile-setting';
export { useProfileWatch } from './use-profile-watch';
export { useServerAction } from './use-server-action';
