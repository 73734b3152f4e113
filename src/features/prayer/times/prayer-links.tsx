import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { localNotifications } from '@/platform/notifications';
import { GroupedList, ListRow, Section } from '@/ui';
import { useAlertSettings, useAlertStatus } from '../alerts/alert-store';
import { useMethodSummary } from '../labels';
import { useStrings } from '../strings';
import { useViewStore } from './view-store';

function useAlertSummary(): string {
  const t = useStrings();
  const count = useAlertSettings((settings) => settings.enabledPrayers.length);
  const { permission, hasFailed } = useAlertStatus();
  if (!localNotifications) return t('alerts.unsupported');
  if (count === 0) return t('alerts.off');
  if (hasFailed) return t('alerts.failed');
  return permission && permission !== 'granted' ? t('alerts.denied') : t('alerts.on', { count });
}

function openMonthScreen(): void {
  const { city } = useViewStore.getState();
  router.navigate(city ? `/prayer/month?city=${city}` : '/prayer/month');
}

export const PrayerLinks = memo(function PrayerLinks(): ReactNode {
  const t = useStrings();
  const alertSummary = useAlertSummary();
  const methodSummary = useMethodSummary();
  return (
    <Section title={t('screen.more')}>
      <GroupedList>
        <ListRow
          icon="calendar-month-outline"
          title={t('month.title')}
          detail={t('month.summary')}
          onPress={openMonthScreen}
        />
        <ListRow
          icon="bell-outline"
          tone="gold"
          title={t('alerts.title')}
          detail={alertSummary}
          onPress={() => router.navigate('/prayer/alerts')}
        />
        <ListRow
          icon="compass-outline"
          tone="info"
          title={t('screen.qibla')}
          detail={t('screen.qiblaHelp')}
          onPress={() => router.navigate('/qibla')}
        />
        <ListRow
          icon="tune-variant"
          tone="violet"
          title={t('settings.method')}
          detail={methodSummary}
          onPress={() => router.navigate('/prayer/settings')}
        />
      </GroupedList>
    </Section>
  );
});
