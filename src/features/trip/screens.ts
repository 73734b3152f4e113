import type { Trip } from '@marhala/core/trip';
import type { ComponentType } from 'react';
import { NotFound } from '@/ui';

export const TripScreen: ComponentType<{ ServiceRows: ComponentType<{ trip: Trip }> }> = NotFound;
