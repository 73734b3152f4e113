import type { Language } from '@marhala/core/account';
import { getEidDate, type SacrificeOrder } from '@marhala/core/sacrifices';
import { createOrderTimeline } from '@/features/checkout';
import { formatIn } from '@/platform/i18n';
import type { TimelineStep } from '@/ui';
import { getStrings } from './strings';

export function createSacrificeTimeline(order: SacrificeOrder, language: Language): TimelineStep[] {
  const t = getStrings(language);
  const format = formatIn(language);
  const { status, performedAt, proofSentAt, eidYear } = order;

  function createRecordedStep(
    title: string,
    recordedAt: number,
    note: string | null,
  ): TimelineStep {
    const timestamp = t('order.recordedAt', { moment: format.moment(recordedAt) });
    return { title, detail: note ? `${timestamp}\n${note}` : timestamp, state: 'done' };
  }

  const expectedDetail = eidYear
    ? t('order.expectedFrom', { date: format.date(getEidDate(eidYear), 'long') })
    : undefined;
  const performanceStep: TimelineStep = performedAt
    ? createRecordedStep(t('status.performed'), performedAt, order.performedNote)
    : {
        title: t('order.toPerform'),
        detail: expectedDetail,
        state: status === 'paid' ? 'current' : 'upcoming',
      };
  const proofStep: TimelineStep = proofSentAt
    ? createRecordedStep(t('status.proof_sent'), proofSentAt, order.proofNote)
    : { title: t('order.proofToSend'), state: status === 'performed' ? 'current' : 'upcoming' };
  return createOrderTimeline(order, language, [performanceStep, proofStep]);
}
