import type { Profile } from '@marhala/core/account';
import type { ReactNode } from 'react';
import { useLiveDoc } from '@/platform/backend';
import { Fact } from '@/ui';
import { useStrings } from './strings';

/** The name of an order's owner, for staff. Renders nothing for an anonymised order. */
export function OrderOwner({ profileId }: { profileId: string | null }): ReactNode {
  const t = useStrings();
  const { data: profile } = useLiveDoc<Profile>(profileId && `profiles/${profileId}`);
  return profile && <Fact label={t('queue.owner')} value={profile.displayName} />;
}
