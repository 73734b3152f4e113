import { LOOPBACK, PROJECT_ID, type Ports } from '../addresses';

/** Points the Admin SDK in this process at the emulators. Call it before the SDK is imported. */
export function pointAdminAt(ports: Ports): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
