import { documentId } from '@marhala/core/calls';
import { clockIn, getSaudiDate, MINUTE_MS, SAUDI_ZONE } from '@marhala/core/time';
import type { HaramainUpdate } from '@marhala/core/updates';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveContent } from '@/features/account';
import { useCommon, useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Button, Card, Column, Fact, NotFound, Screen, shareText, StateView } from '@/ui';
import { useUpdate } from './queries';
import { useStrings } from './strings';
import { UpdateCard } from './update-card';

function openFeed(): void {
  router.dismissTo('/updates');
}

function UpdateDetails({ update }: { update: HaramainUpdate }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { mosque, title, body, publishedAt, correctedAt } = update;

  function formatSaudiTime(instant: number): string {
    return t('saudiTime', {
      date: format.date(getSaudiDate(instant)),
      time: clockIn(instant, SAUDI_ZONE),
    });
  }

  function shareUpdate(): void {
    const source = `${common(`mosque.${mosque}`)}, ${formatSaudiTime(publishedAt)}`;
    void shareText([title, body, source].filter(Boolean).join('\n\n'));
  }

  return (
    <>
      <UpdateCard update={update} now={now} />
      <Card>
        <Fact label={t('published')} value={formatSaudiTime(publishedAt)} />
        {correctedAt !== null && (
          <Fact label={t('corrected')} value={formatSaudiTime(correctedAt)} />
        )}
      </Card>
      <Column gap="sm">
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={common('action.share')}
          onPress={shareUpdate}
        />
        <Button variant="text" label={t('seeAllUpdates')} onPress={openFeed} />
      </Column>
    </>
  );
}

function LiveUpdate({ updateId }: { updateId: string }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  return (
    <LiveContent live={useUpdate(updateId)}>
      {(update) =>
        update ? (
          <UpdateDetails update={update} />
        ) : (
          <StateView
            icon="bullhorn-outline"
            tone="muted"
            title={t('withdrawn.title')}
            message={t('withdrawn.message')}
            action={{ label: t('seeAllUpdates'), onPress: openFeed }}
            secondAction={{ label: common('action.goHome'), onPress: () => router.dismissTo('/') }}
          />
        )
      }
    </LiveContent>
  );
}

export function UpdateScreen(): ReactNode {
  const t = useStrings();
  const { data: updateId } = documentId.safeParse(useLocalSearchParams().id);
  return (
    <Screen title={t('title')} parent="/updates">
      {updateId ? <LiveUpdate updateId={updateId} /> : <NotFound />}
    </Screen>
  );
}
