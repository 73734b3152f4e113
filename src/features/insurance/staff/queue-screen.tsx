import {
  changePolicyStatus,
  failureReasonSchema,
  isAwaitingPolicyNumber,
  policyNumberSchema,
  type InsurancePolicy,
} from '@marhala/core/insurance';
import { HOUR_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { OrderQueue, type QueueAction } from '@/features/checkout';
import { callServer, type QuerySpec } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Fact } from '@/ui';
import { describePolicy } from '../activity';
import { WAITING_POLICIES } from '../queries';
import { useStrings } from '../strings';

const ISSUED_POLICIES: QuerySpec = {
  path: 'insurancePolicies',
  where: [['status', '==', 'active']],
  orderBy: [['createdAt', 'desc']],
};

export function PolicyQueueScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow(HOUR_MS);

  function getActions(policy: InsurancePolicy): QueueAction[] {
    if (!isAwaitingPolicyNumber(policy)) return [];
    const policyId = policy.id;
    return [
      {
        label: t('staff.issue'),
        input: { label: t('policyNumber'), schema: policyNumberSchema },
        submit: (policyNo) =>
          callServer(changePolicyStatus, { policyId, status: 'active', policyNo }),
      },
      {
        label: t('staff.fail'),
        destructive: true,
        confirmMessage: t('staff.failMessage'),
        input: { label: t('staff.reason'), schema: failureReasonSchema },
        submit: (reason) => callServer(changePolicyStatus, { policyId, status: 'failed', reason }),
      },
    ];
  }

  return (
    <OrderQueue<InsurancePolicy>
      title={t('staff.queue')}
      tabs={[
        {
          label: t('staff.waiting'),
          query: WAITING_POLICIES,
          emptyMessage: t('staff.emptyWaiting'),
        },
        { label: t('staff.issued'), query: ISSUED_POLICIES, emptyMessage: t('staff.emptyIssued') },
      ]}
      describeOrder={(policy) => describePolicy(policy, language, now)}
      renderDetails={(policy) => (
        <>
          {policy.policyNo && <Fact label={t('policyNumber')} value={policy.policyNo} />}
          <Fact label={t('dates')} value={format.dateRange(policy.startDate, policy.endDate)} />
          {policy.travellerNames.map((name, index) => (
            <Fact key={index} label={t('travellerName', { number: index + 1 })} value={name} />
          ))}
        </>
      )}
      getActions={getActions}
    />
  );
}
