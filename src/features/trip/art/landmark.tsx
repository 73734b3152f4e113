import type { City } from '@marhala/core/trip';
import type { ReactNode } from 'react';
import { GreenDome, Kaaba } from '@/ui';

export function Landmark({ city, size }: { city: City; size: number }): ReactNode {
  return city === 'mecca' ? <Kaaba size={size} /> : <GreenDome size={size} />;
}
