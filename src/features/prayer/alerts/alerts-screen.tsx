import {
  LEAD_MINUTE_OPTIONS,
  prayerDay,
  PRAYERS,
  type Place,
  type Prayer,
} from '@marhala/core/prayer';
import { clockIn, dateIn } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCommon, useFormat } from '@/platform/i18n';
import { localNotifications } from '@/platform/notifications';
import { Banner, ChipGroup, GroupedList, ListRow, Screen, Section, SwitchRow, Text } from '@/ui';
import { TIME_ICONS, useToday } from '../labels';
import { PlaceRequired } from '../place/place-required';
import { usePlace } from '../place/place-store';
import { usePrayerSettings } from '../settings/settings-store';
import { useStrings } from '../strings';
import { useAlertSettings, useAlertStatus } from './alert-store';
import { scheduleAlerts } from './schedule-alerts';

function requestAlertPermission(): void {
  void scheduleAlerts({ shouldPrompt: true });
}

function setPrayersEnabled(prayers: readonly Prayer[], isEnabled: boolean): void {
  useAlertSettings.setState(({ enabledPrayers }) => ({
    enabledPrayers: PRAYERS.filter((prayer) =>
      prayers.includes(prayer) ? isEnabled : enabledPrayers.includes(prayer),
    ),
  }));
  if (isEnabled && useAlertStatus.getState().permission !== 'granted') requestAlertPermission();
}

function StatusBanner({ place }: { place: Place }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { permission, scheduledUntil, hasFailed } = useAlertStatus();
  const hasEnabledPrayers = useAlertSettings((settings) => settings.enabledPrayers.length > 0);

  if (!localNotifications) {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('alerts.unsupported')}
        message={t('alerts.unsupportedHelp')}
      />
    );
  }
  if (permission === 'denied' || (permission === 'requestable' && hasEnabledPrayers)) {
    const action =
      permission === 'denied'
        ? { label: common('action.openSettings'), onPress: () => Linking.openSettings() }
        : { label: t('alerts.allow'), onPress: requestAlertPermission };
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('alerts.denied')}
        message={t('alerts.deniedHelp')}
        action={action}
      />
    );
  }
  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message={t('alerts.failed')}
        action={{ label: common('action.retry'), onPress: scheduleAlerts }}
      />
    );
  }
  if (!scheduledUntil) return <Banner icon="bell-outline" message={t('alerts.intro')} />;
  const date = format.date(dateIn(scheduledUntil, place.timeZone), 'long');
  return (
    <Banner tone="accent" icon="bell-check-outline" message={t('alerts.scheduled', { date })} />
  );
}

function AlertOptions({ place }: { place: Place }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { enabledPrayers, leadMinutes } = useAlertSettings();
  const day = prayerDay(place, useToday(place), usePrayerSettings());
  const openExactAlarmSettings = localNotifications?.openExactAlarmSettings;
  return (
    <>
      <StatusBanner place={place} />
      {openExactAlarmSettings && (
        <GroupedList>
          <ListRow
            icon="alarm-check"
            tone="gold"
            title={t('alerts.exact')}
            detail={t('alerts.exactHelp')}
            onPress={openExactAlarmSettings}
          />
        </GroupedList>
      )}
      <GroupedList>
        <SwitchRow
          icon="bell-ring-outline"
          title={t('alerts.all')}
          disabled={!localNotifications}
          value={enabledPrayers.length === PRAYERS.length}
          onChange={(isEnabled) => setPrayersEnabled(PRAYERS, isEnabled)}
        />
      </GroupedList>
      <GroupedList>
        {PRAYERS.map((prayer) => (
          <SwitchRow
            key={prayer}
            icon={TIME_ICONS[prayer]}
            title={common(`prayer.${prayer}`)}
            detail={t('alerts.todayAt', { time: clockIn(day[prayer], place.timeZone) })}
            disabled={!localNotifications}
            value={enabledPrayers.includes(prayer)}
            onChange={(isEnabled) => setPrayersEnabled([prayer], isEnabled)}
          />
        ))}
      </GroupedList>
      {localNotifications && (
        <Section title={t('alerts.lead')}>
          <Text variant="detail" color="muted">
            {t('alerts.leadHelp')}
          </Text>
          <ChipGroup
            label={t('alerts.lead')}
            value={leadMinutes}
            options={LEAD_MINUTE_OPTIONS.map((minutes) => ({
              value: minutes,
              label: minutes ? format.duration(minutes) : t('alerts.noLead'),
            }))}
            onChange={(minutes) => useAlertSettings.setState({ leadMinutes: minutes })}
          />
        </Section>
      )}
    </>
  );
}

export function AlertsScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('alerts.title')} subtitle={usePlace()?.name} parent="/prayer">
      <PlaceRequired>{(place) => <AlertOptions place={place} />}</PlaceRequired>
    </Screen>
  );
}
