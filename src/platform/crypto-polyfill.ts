import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto global, and `ics` calls `crypto.getRandomValues` for every event.
globalThis.crypto ??= { getRandomValues } as Crypto;
