export const MOSQUES = ['masjid_al_haram', 'masjid_nabawi'] as const;
export type Mosque = (typeof MOSQUES)[number];

export const MOSQUE_BY_CITY = { mecca: 'masjid_al_haram', medina: 'masjid_nabawi' } as const;

export function isMosque(value: unknown): value is Mosque {
  return MOSQUES.includes(value as Mosque);
}
