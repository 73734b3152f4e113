import { HOUR_MS } from '@marhala/core/time';
import { getTripStatus } from '@marhala/core/trip-summary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import {
  Card,
  Column,
  GradientPanel,
  Icon,
  Kaaba,
  makeStyles,
  radius,
  Row,
  space,
  Text,
} from '@/ui';
import { CurrentAndNext } from './lazy-views';
import { selectTrip } from './store/selection';
import { useUnfinishedTrips } from './store/use-trips';
import { useCardStrings } from './strings/card';

interface CardHeaderProps {
  title: string;
  detail: string;
  trailing?: ReactNode;
}

function CardHeader({ title, detail, trailing }: CardHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row>
      <GradientPanel gradient="amber" style={styles.artwork}>
        <Kaaba size={42} />
      </GradientPanel>
      <Column gap={0} grow>
        <Text variant="heading">{title}</Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </Column>
      {trailing ?? <Icon name="chevron-right" color="muted" />}
    </Row>
  );
}

export function TripCard(): ReactNode {
  const t = useCardStrings();
  const format = useFormat();
  const styles = useStyles();
  const now = useNow(HOUR_MS);
  const [trip] = useUnfinishedTrips();

  if (!trip) {
    return (
      <Card label={t('plan')} onPress={() => router.push('/trip/new')}>
        <CardHeader title={t('plan')} detail={t('planDetail')} />
      </Card>
    );
  }

  const status = getTripStatus(trip, now);
  const openTrip = (): void => {
    selectTrip(trip.id);
    router.navigate('/trip');
  };
  return (
    <Card onPress={openTrip}>
      {status.phase === 'before' && (
        <CardHeader
          title={t('yourUmrah')}
          detail={format.dateRange(trip.arrival, trip.departure)}
          trailing={
            <Column gap={0} style={styles.countdown}>
              <Text variant="title" color="accent" center>
                {status.daysUntil}
              </Text>
              <Text variant="badge" color="accent" center>
                {t('daysToGo', { count: status.daysUntil })}
              </Text>
            </Column>
          }
        />
      )}
      {status.phase === 'during' && (
        <>
          <CardHeader title={t('yourUmrah')} detail={t('dayOf', status)} />
          <CurrentAndNext trip={trip} />
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ tint }) => ({
  artwork: { padding: space.xs + space.xxs, borderRadius: radius.md + space.xs },
  countdown: {
    maxWidth: '35%',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: tint.accent,
  },
}));
