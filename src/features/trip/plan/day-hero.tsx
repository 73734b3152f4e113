import { formatHijriDate } from '@marhala/core/hijri';
import type { DayView } from '@marhala/core/planner';
import { getDayTitle, getLoadText } from '@marhala/core/trip-text';
import type { ReactNode } from 'react';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { Badge, Column, Hero, Row, Text, type GradientName, type IconName } from '@/ui';
import { DayArc } from '../art/day-arc';
import { Skyline } from '../art/skyline';
import { useStrings } from '../strings';

const LOAD_ICONS: Record<DayView['load'], IconName> = {
  light: 'signal-cellular-1',
  moderate: 'signal-cellular-2',
  heavy: 'signal-cellular-3',
};

function getGradient({ type, city }: DayView): GradientName {
  if (type === 'transfer') return 'steel';
  return city === 'mecca' ? 'amber' : 'hero';
}

interface DayHeroProps {
  dayView: DayView;
  /** `HH:MM`, for today only. */
  currentTime?: string;
}

export function DayHero({ dayView, currentTime }: DayHeroProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const language = useLanguage();
  const { day, date, hijri, city, type, theme, load, visitCount, entries } = dayView;
  const cityName = common(`city.${city}`);
  const otherCityName = common(city === 'mecca' ? 'city.medina' : 'city.mecca');
  const location =
    type === 'transfer' ? t('day.transfer', { from: otherCityName, to: cityName }) : cityName;
  return (
    <Hero gradient={getGradient(dayView)}>
      <Column gap="xxs">
        <Text variant="eyebrow" color="heroGold">
          {t('dayNumber', { day })} · {location}
        </Text>
        <Text role="heading" aria-level={2} variant="headline" color="onHero">
          {getDayTitle(theme, language)}
        </Text>
        <Text variant="detail" color="onHeroSoft">
          {format.date(date, 'weekdayShort')} · {formatHijriDate(hijri, language)}
        </Text>
      </Column>
      <Row gap="sm" wrap>
        <Badge tone="glass" icon={LOAD_ICONS[load]} label={getLoadText(load, language)} />
        {visitCount > 0 && (
          <Badge
            tone="glass"
            icon="map-marker-outline"
            label={t('visits', { count: visitCount })}
          />
        )}
      </Row>
      <Skyline city={city}>
        <DayArc entries={entries} currentTime={currentTime} />
      </Skyline>
    </Hero>
  );
}
