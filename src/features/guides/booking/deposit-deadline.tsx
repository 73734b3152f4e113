import type { BookingActor } from '@marhala/core/guides';
import { MINUTE_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Banner } from '@/ui';
import { useStrings } from '../strings';

interface DepositDeadlineProps {
  payBy: number;
  actor: BookingActor;
  now: number;
}

export function DepositDeadline({ payBy, actor, now }: DepositDeadlineProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const deadline = format.moment(payBy);
  if (now >= payBy) return <Banner tone="warning" title={t('booking.deadlinePassed')} />;
  if (actor !== 'pilgrim') {
    return <Banner icon="timer-sand" title={t('booking.awaitingDeposit', { deadline })} />;
  }
  const timeLeft = format.duration(Math.floor((payBy - now) / MINUTE_MS));
  return (
    <Banner
      tone="warning"
      icon="timer-sand"
      title={t('booking.payBy', { deadline })}
      message={t('booking.payByHelp', { timeLeft })}
    />
  );
}
