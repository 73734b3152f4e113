import { HOUR_MS } from '@marhala/core/time';
import type { Trip } from '@marhala/core/trip';
import {
  getEarliestPassportExpiry,
  listTravellerApplications,
  type VisaApplication,
} from '@marhala/core/visa';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LiveContent, useProfile } from '@/features/account';
import { OrderCard } from '@/features/checkout';
import { TripRequired, useCurrentTrip } from '@/features/trip';
import { useFormat, useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Badge, Banner, GroupedList, EmblemHero, ListRow, Row, Screen, Section } from '@/ui';
import { describeVisa } from './activity';
import { useOwnApplications, useVisaFee } from './queries';
import { useStrings } from './strings';
import { TravellerList } from './traveller-list';

function VisaHero({ trip }: { trip: Trip | null }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { data: fee } = useVisaFee();
  return (
    <>
      <EmblemHero
        gradient="blue"
        icon="passport"
        title={t('list.heading')}
        detail={t('list.intro')}
      >
        <Row gap="sm" wrap>
          {trip && (
            <Badge
              tone="glass"
              icon="calendar"
              label={format.dateRange(trip.arrival, trip.departure)}
            />
          )}
          {fee && (
            <Badge
              tone="glass"
              icon="tag-outline"
              label={t('list.fee', { amount: format.money(fee.feeCents, fee.currency) })}
            />
          )}
        </Row>
      </EmblemHero>
      {fee === null && <Banner message={t('list.closed')} />}
    </>
  );
}

function Applications({
  trip,
  applications,
}: {
  trip: Trip | null;
  applications: VisaApplication[];
}): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const now = useNow(HOUR_MS);
  const travellerApplications = trip ? listTravellerApplications(applications, trip) : [];
  const otherApplications = applications.filter((entry) => !travellerApplications.includes(entry));
  return (
    <>
      {trip ? (
        <TravellerList trip={trip} travellerApplications={travellerApplications} />
      ) : (
        <TripRequired />
      )}
      {otherApplications.length > 0 && (
        <Section title={t('list.others')}>
          {otherApplications.map((application) => (
            <OrderCard
              key={application.id}
              summary={describeVisa(application, language, now)}
              createdAt={application.createdAt}
              onPress={() => router.navigate(`/visa/${application.id}`)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function Requirements({ trip }: { trip: Trip | null }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const validity = trip
    ? t('list.passportValidUntil', {
        date: format.date(getEarliestPassportExpiry(trip.arrival), 'long'),
      })
    : t('list.passportValidity');
  return (
    <Section title={t('list.requirements')}>
      <GroupedList>
        <ListRow icon="passport" tone="info" title={t('list.passport')} detail={validity} />
        <ListRow
          icon="card-account-details-outline"
          tone="gold"
          title={t('step.passportPhoto')}
          detail={t('photo.hint.passportPhoto')}
        />
        <ListRow
          icon="account-box-outline"
          tone="violet"
          title={t('step.portrait')}
          detail={t('photo.hint.portrait')}
        />
      </GroupedList>
    </Section>
  );
}

export function VisaScreen(): ReactNode {
  const t = useStrings();
  const profile = useProfile();
  const trip = useCurrentTrip();
  const ownApplications = useOwnApplications();
  return (
    <Screen title={t('title')}>
      <VisaHero trip={trip} />
      {profile ? (
        <LiveContent live={ownApplications}>
          {(applications) => <Applications trip={trip} applications={applications} />}
        </LiveContent>
      ) : (
        <Applications trip={trip} applications={[]} />
      )}
      <Requirements trip={trip} />
    </Screen>
  );
}
