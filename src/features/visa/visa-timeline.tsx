import type { SubmittedVisa } from '@marhala/core/visa';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { StatusTimeline, type TimelineStep } from '@/ui';
import { useStrings } from './strings';

function getReviewState({ status, decidedAt }: SubmittedVisa): TimelineStep['state'] {
  if (decidedAt) return 'done';
  return status === 'in_review' ? 'current' : 'upcoming';
}

export function VisaTimeline({ application }: { application: SubmittedVisa }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { createdAt, paidAt, decidedAt, status } = application;
  const feeStep: TimelineStep = paidAt
    ? { title: t('timeline.fee'), detail: format.moment(paidAt), state: 'done' }
    : { title: t('status.feeDue'), detail: t('timeline.feeDue'), state: 'current' };
  const decisionStep: TimelineStep = decidedAt
    ? {
        title: t(`status.${status}`),
        detail: format.moment(decidedAt),
        state: status === 'approved' ? 'done' : 'failed',
      }
    : { title: t('timeline.decision'), state: 'upcoming' };
  return (
    <StatusTimeline
      steps={[
        { title: t('timeline.submitted'), detail: format.moment(createdAt), state: 'done' },
        feeStep,
        { title: t('timeline.review'), state: getReviewState(application) },
        decisionStep,
      ]}
    />
  );
}
