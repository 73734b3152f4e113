import { getNextDuaStatuses, markDuaRecited, type DuaRequest } from '@marhala/core/giving';
import type { ReactNode } from 'react';
import { OrderQueue } from '@/features/checkout';
import { callServer, type QuerySpec } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Divider, Fact, Text } from '@/ui';
import { duaActivity } from './activity-sources';
import { WAITING_DUAS } from './queries';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

const RECITED_DUAS: QuerySpec = {
  path: 'duaRequests',
  where: [['status', '==', 'recited']],
  orderBy: [['recitedAt', 'desc']],
};

export function StaffDuasScreen(): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const format = useFormat();
  const language = useLanguage();
  return (
    <OrderQueue<DuaRequest>
      title={t('duaQueue.title')}
      tabs={[
        {
          label: t('duaQueue.waiting'),
          query: WAITING_DUAS,
          emptyMessage: t('duaQueue.noneWaiting'),
        },
        {
          label: summary('duaStatus.recited'),
          query: RECITED_DUAS,
          emptyMessage: t('duaQueue.noneRecited'),
        },
      ]}
      describeOrder={(dua) => duaActivity.describeOrder(dua, language)}
      renderDetails={({ intention, createdAt, recitedAt }) => (
        <>
          <Text variant="reading">{intention}</Text>
          <Divider />
          <Fact label={summary('duaStatus.submitted')} value={format.moment(createdAt)} />
          {recitedAt !== null && (
            <Fact label={summary('duaStatus.recited')} value={format.moment(recitedAt)} />
          )}
        </>
      )}
      getActions={(dua) =>
        getNextDuaStatuses(dua).map(() => ({
          label: t('duaQueue.markRecited'),
          submit: () => callServer(markDuaRecited, { duaRequestId: dua.id }),
        }))
      }
    />
  );
}
