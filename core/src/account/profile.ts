export const LANGUAGES = ['en', 'ms', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Role = 'user' | 'mutawwif' | 'staff';

/** `profiles/{uid}`. */
export interface Profile {
  id: string;
  authId: string;
  displayName: string;
  role: Role;
  /** `system` follows each phone's own language. */
  locale: Language | 'system';
  prayerMethod: string;
  createdAt: number;
}

export const UNCHOSEN_SETTINGS = { locale: 'system', prayerMethod: 'auto' } as const;
