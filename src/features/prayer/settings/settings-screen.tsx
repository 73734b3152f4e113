import {
  MAX_ADJUSTMENT_MINUTES,
  MAX_HIJRI_OFFSET_DAYS,
  METHOD_SETTINGS,
  prayerDay,
  PRAYERS,
  resolveMethod,
} from '@marhala/core/prayer';
import { clockIn } from '@marhala/core/time';
import { useState, type ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import {
  Button,
  Card,
  ChoiceList,
  ChoiceSheet,
  Divider,
  GroupedList,
  ListRow,
  Screen,
  Section,
  Stepper,
  Text,
} from '@/ui';
import { joinLabels, useHijriLabel, useMethodSummary, useToday } from '../labels';
import { pickPlace } from '../place/place-picker';
import { usePlace, usePlaceStore } from '../place/place-store';
import { useStrings } from '../strings';
import { updatePrayerSettings, usePrayerSettings } from './settings-store';
import { ZoneSheet } from './zone-sheet';

const ASR_SCHOOLS = ['standard', 'hanafi'] as const;

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

function SourceSection(): ReactNode {
  const t = useStrings();
  const { place, isManual } = usePlaceStore();
  const { method } = usePrayerSettings();
  const methodSummary = useMethodSummary();
  const [openSheet, setOpenSheet] = useState<'method' | 'zone'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const hasJakimZone = place?.jakimZone !== undefined && resolveMethod(place, method) === 'jakim';
  return (
    <>
      <GroupedList>
        <ListRow
          icon="map-marker-outline"
          title={t('settings.place')}
          detail={
            place
              ? joinLabels(place.name, t(isManual ? 'place.manual' : 'place.automatic'))
              : t('place.chooseCity')
          }
          onPress={pickPlace}
        />
        <ListRow
          icon="calculator-variant-outline"
          title={t('settings.method')}
          detail={methodSummary}
          onPress={() => setOpenSheet('method')}
        />
        {hasJakimZone && (
          <ListRow
            icon="map-outline"
            title={t('settings.zone')}
            detail={place.jakimZone}
            onPress={() => setOpenSheet('zone')}
          />
        )}
      </GroupedList>
      {openSheet === 'method' && (
        <ChoiceSheet
          label={t('settings.method')}
          value={method}
          options={METHOD_SETTINGS.map((value) => ({
            value,
            label: t(`method.${value}`),
            detail: t(`methodHelp.${value}`),
          }))}
          onChange={(value) => updatePrayerSettings({ method: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'zone' && hasJakimZone && <ZoneSheet place={place} onClose={closeSheet} />}
    </>
  );
}

function AdjustmentSection(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const place = usePlace();
  const today = useToday(place);
  const settings = usePrayerSettings();
  const { adjustmentMinutes } = settings;
  const day = place && prayerDay(place, today, settings);
  return (
    <Section title={t('settings.adjust')}>
      <Card>
        <Text variant="detail" color="muted">
          {t('settings.adjustHelp')}
        </Text>
        <Divider />
        {PRAYERS.map((prayer) => (
          <Stepper
            key={prayer}
            label={common(`prayer.${prayer}`)}
            detail={place && day ? clockIn(day[prayer], place.timeZone) : undefined}
            value={adjustmentMinutes[prayer] ?? 0}
            min={-MAX_ADJUSTMENT_MINUTES}
            max={MAX_ADJUSTMENT_MINUTES}
            format={formatSigned}
            onChange={(minutes) =>
              updatePrayerSettings({
                adjustmentMinutes: { ...adjustmentMinutes, [prayer]: minutes },
              })
            }
          />
        ))}
        {Object.values(adjustmentMinutes).some(Boolean) && (
          <Button
            compact
            variant="outlined"
            icon="restore"
            label={t('settings.resetMinutes')}
            onPress={() => updatePrayerSettings({ adjustmentMinutes: {} })}
          />
        )}
      </Card>
    </Section>
  );
}

export function PrayerSettingsScreen(): ReactNode {
  const t = useStrings();
  const { asrSchool, hijriOffsetDays } = usePrayerSettings();
  const hijriLabel = useHijriLabel(useToday(usePlace()));
  return (
    <Screen title={t('settings.title')} parent="/prayer">
      <SourceSection />
      <Section title={t('settings.asr')}>
        <ChoiceList
          label={t('settings.asr')}
          value={asrSchool}
          options={ASR_SCHOOLS.map((value) => ({
            value,
            label: t(`asr.${value}`),
            detail: t(`asr.${value}Help`),
          }))}
          onChange={(value) => updatePrayerSettings({ asrSchool: value })}
        />
      </Section>
      <AdjustmentSection />
      <Section title={t('settings.hijri')}>
        <Card>
          <Text variant="detail" color="muted">
            {t('settings.hijriHelp')}
          </Text>
          <Divider />
          <Stepper
            label={t('settings.hijriOffset')}
            detail={hijriLabel}
            value={hijriOffsetDays}
            min={-MAX_HIJRI_OFFSET_DAYS}
            max={MAX_HIJRI_OFFSET_DAYS}
            format={formatSigned}
            onChange={(days) => updatePrayerSettings({ hijriOffsetDays: days })}
          />
        </Card>
      </Section>
    </Screen>
  );
}
