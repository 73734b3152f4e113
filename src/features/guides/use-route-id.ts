import { documentId } from '@marhala/core/calls';
import { useLocalSearchParams } from 'expo-router';

/** The route's `id` parameter, or null if it is not a valid document id. */
export function useRouteId(): string | null {
  const { id } = useLocalSearchParams();
  return documentId.safeParse(id).data ?? null;
}
