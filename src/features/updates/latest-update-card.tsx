import { MINUTE_MS } from '@marhala/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedBanner } from '@/features/account';
import { useNow } from '@/platform/visibility';
import { Button, Section } from '@/ui';
import { openUpdate } from './open-update';
import { useUpdateFeed } from './queries';
import { useStrings } from './strings';
import { UpdateCard } from './update-card';

/** Renders nothing until there is an update. Reading the feed also saves it for offline use. */
export function LatestUpdateCard(): ReactNode {
  const t = useStrings();
  const now = useNow(MINUTE_MS);
  const feed = useUpdateFeed(null);
  const latestUpdate = feed.data?.[0];
  if (!latestUpdate) return null;
  return (
    <Section
      title={t('latest')}
      action={
        <Button
          compact
          variant="text"
          label={t('seeAll')}
          spokenLabel={t('seeAllUpdates')}
          onPress={() => router.navigate('/updates')}
        />
      }
    >
      <UpdateCard update={latestUpdate} now={now} onSelect={openUpdate} />
      <SavedBanner live={feed} />
    </Section>
  );
}
