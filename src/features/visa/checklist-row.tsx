import { HOUR_MS } from '@marhala/core/time';
import type { Trip } from '@marhala/core/trip';
import { isLiveSubmission, listTravellerApplications } from '@marhala/core/visa';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { ListRow, type Tone } from '@/ui';
import { describeVisa } from './activity';
import { useOwnApplications } from './queries';
import { useStrings } from './strings';

function useVisaProgress(trip: Trip): { label: string; tone: Tone } {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow(HOUR_MS);
  const { data = [] } = useOwnApplications();
  const applications = listTravellerApplications(data, trip).filter((entry) => entry !== undefined);
  if (applications.length === 0) return { label: t('checklist.none'), tone: 'muted' };

  const outdated = applications
    .filter(isLiveSubmission)
    .find(({ arrival, departure }) => arrival !== trip.arrival || departure !== trip.departure);
  if (outdated) {
    const dates = format.dateRange(outdated.arrival, outdated.departure);
    return { label: t('checklist.datesDiffer', { dates }), tone: 'warning' };
  }

  const approvedCount = applications.filter(({ status }) => status === 'approved').length;
  const progress = t('checklist.progress', { approved: approvedCount, count: trip.travellers });
  const unapproved = applications.find(({ status }) => status !== 'approved');
  if (!unapproved) {
    return { label: progress, tone: approvedCount === trip.travellers ? 'accent' : 'info' };
  }
  const { status } = describeVisa(unapproved, language, now);
  return { label: `${status.label} · ${progress}`, tone: status.tone };
}

export function VisaChecklistRow({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const { label, tone } = useVisaProgress(trip);
  return (
    <ListRow
      icon="passport"
      tone={tone}
      title={t('title')}
      detail={label}
      onPress={() => router.navigate('/visa')}
    />
  );
}
