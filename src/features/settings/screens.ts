export { CreditsScreen } from './credits/credits-screen';
export { DeleteAccountScreen } from './delete-account-screen';
export { SettingsScreen } from './settings-screen';
export { StorageScreen } from './storage-screen';
