import { useLiveQuery, type Live } from '@/platform/backend';
import { useProfile } from './account-store';

/** The user's documents in `collection`, newest first and cached. `data` is undefined for a guest. */
export function useOwnDocuments<Document>(collection: string): Live<Document[]> {
  const profile = useProfile();
  return useLiveQuery(
    profile && {
      path: collection,
      where: [['profileId', '==', profile.id]],
      orderBy: [['createdAt', 'desc']],
    },
    { saveFor: 'account' },
  );
}
