import { HOUR_MS } from '@marhala/core/time';
import type { Trip } from '@marhala/core/trip';
import {
  listTravellerApplications,
  type VisaApplication,
  type VisaDraft,
} from '@marhala/core/visa';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerAction } from '@/features/account';
import { readRows, writeDocs } from '@/platform/backend';
import { useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { ActionNotice, GroupedList, ListRow, Section } from '@/ui';
import { describeVisa } from './activity';
import { useStrings } from './strings';

/** Resolves to the traveller's application id. A user who has just signed in may already have one. */
async function findOrCreateApplication(
  profileId: string,
  trip: Trip,
  travellerNumber: number,
): Promise<string> {
  const applications = await readRows<VisaApplication>({
    path: 'visaApplications',
    where: [['profileId', '==', profileId]],
  });
  const existing = listTravellerApplications(applications, trip)[travellerNumber - 1];
  if (existing) return existing.id;

  const applicationId = randomUUID();
  const draft: Omit<VisaDraft, 'id'> = {
    profileId,
    tripId: trip.id,
    travellerNumber,
    arrival: trip.arrival,
    departure: trip.departure,
    fullName: '',
    status: 'draft',
    createdAt: Date.now(),
  };
  await writeDocs([{ path: `visaApplications/${applicationId}`, set: draft }]);
  return applicationId;
}

interface TravellerListProps {
  trip: Trip;
  /** The result of `listTravellerApplications`. */
  travellerApplications: (VisaApplication | undefined)[];
}

export function TravellerList({ trip, travellerApplications }: TravellerListProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const now = useNow(HOUR_MS);
  const action = useServerAction();

  function startApplication(travellerNumber: number): void {
    void action.run(async (profile) => {
      router.navigate(`/visa/${await findOrCreateApplication(profile.id, trip, travellerNumber)}`);
    });
  }

  const rows = travellerApplications.map((application, index) => {
    const defaultTitle = t('list.traveller', { number: index + 1 });
    if (!application) {
      return (
        <ListRow
          key={index}
          icon="account-plus-outline"
          title={defaultTitle}
          detail={t('list.start')}
          disabled={action.offline || action.busy}
          onPress={() => startApplication(index + 1)}
        />
      );
    }
    const { status } = describeVisa(application, language, now);
    return (
      <ListRow
        key={index}
        icon="passport"
        tone={status.tone}
        title={application.fullName || defaultTitle}
        detail={status.label}
        onPress={() => router.navigate(`/visa/${application.id}`)}
      />
    );
  });

  return (
    <Section title={t('list.travellers')}>
      <ActionNotice action={action} />
      <GroupedList>{rows}</GroupedList>
    </Section>
  );
}
