import type { HaramainUpdate } from '@marhala/core/updates';
import { router } from 'expo-router';

export function openUpdate({ id }: HaramainUpdate): void {
  router.navigate(`/updates/${id}`);
}
