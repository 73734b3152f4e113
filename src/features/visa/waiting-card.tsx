import { HOUR_MS } from '@marhala/core/time';
import { isVisaFeeDue } from '@marhala/core/visa';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/platform/visibility';
import { GroupedList, ListRow } from '@/ui';
import { useOwnApplications } from './queries';
import { useStrings } from './strings';

/** Lists the submitted applications whose fee is unpaid. Renders nothing if there are none. */
export function VisaWaitingCard(): ReactNode {
  const t = useStrings();
  const now = useNow(HOUR_MS);
  const { data: applications = [] } = useOwnApplications();
  const unpaidApplications = applications.filter((application) => isVisaFeeDue(application, now));
  if (unpaidApplications.length === 0) return null;
  return (
    <GroupedList>
      {unpaidApplications.map(({ id, fullName }) => (
        <ListRow
          key={id}
          icon="passport"
          tone="warning"
          title={t('waiting.feeDue')}
          detail={t('waiting.feeDueDetail', { name: fullName })}
          onPress={() => router.navigate(`/visa/${id}`)}
        />
      ))}
    </GroupedList>
  );
}
