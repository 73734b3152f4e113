import { MOSQUE_BY_CITY, type Mosque } from '@marhala/core/mosques';
import { MINUTE_MS } from '@marhala/core/time';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/features/account';
import { PushOptIn } from '@/features/push';
import { useCommon } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { IconButton, Screen, Segments, StateView } from '@/ui';
import { CrowdHero } from './crowd-hero';
import { openUpdate } from './open-update';
import { useUpdateFeed } from './queries';
import { useStrings } from './strings';
import { UpdateCard } from './update-card';

export function UpdatesScreen(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const now = useNow(MINUTE_MS);
  const [mosque, setMosque] = useState<Mosque | null>(null);
  const feed = useUpdateFeed(mosque);
  const filterOptions = [
    { value: null, label: common('all') },
    { value: MOSQUE_BY_CITY.mecca, label: common('city.mecca') },
    { value: MOSQUE_BY_CITY.medina, label: common('city.medina') },
  ];
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton icon="refresh" label={common('action.refresh')} onPress={feed.refresh} />
      }
    >
      <PagedList
        query={feed}
        header={
          <>
            <CrowdHero now={now} />
            <PushOptIn />
            <Segments
              label={t('mosque')}
              options={filterOptions}
              value={mosque}
              onChange={setMosque}
            />
          </>
        }
        emptyState={
          <StateView
            icon="bullhorn-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={(update) => <UpdateCard update={update} now={now} onSelect={openUpdate} />}
      />
    </Screen>
  );
}
