import type { Role } from '@marhala/core/account';

export interface TestAccount {
  email: string;
  name: string;
}

export const TEST_ACCOUNTS = {
  pilgrim: {
    uid: 'test-pilgrim',
    email: 'pilgrim@marhala.test',
    name: 'Aminah Yusof',
    role: 'user',
  },
  guide: { uid: 'test-guide', email: 'guide@marhala.test', name: 'Hafiz Rahman', role: 'mutawwif' },
  staff: { uid: 'test-staff', email: 'staff@marhala.test', name: 'Nur Izzati', role: 'staff' },
} satisfies Record<string, TestAccount & { uid: string; role: Role }>;

/** The Auth emulator takes plain JSON in place of a token signed by Google. */
export function unsignedGoogleToken({ email, name }: TestAccount): string {
  return JSON.stringify({ sub: email, email, email_verified: true, name });
}
