import type { FirebaseOptions } from 'firebase/app';

export interface Connection {
  options: FirebaseOptions;
  /** Where the three Firebase services are, when they are not Google's own. */
  address?: { host: string; auth: number; firestore: number; functions: number };
}
