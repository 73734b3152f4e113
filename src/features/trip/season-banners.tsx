import type { SeasonNotice } from '@marhala/core/trip';
import { getSeasonText } from '@marhala/core/trip-text';
import type { ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import { Banner, type IconName, type Tone } from '@/ui';

const APPEARANCES: Record<SeasonNotice, { icon: IconName; tone: Tone }> = {
  hajjClosure: { icon: 'alert-outline', tone: 'warning' },
  ramadan: { icon: 'star-crescent', tone: 'violet' },
  lastTenNights: { icon: 'weather-night', tone: 'violet' },
  eid: { icon: 'mosque', tone: 'accent' },
  summer: { icon: 'white-balance-sunny', tone: 'gold' },
};

export function SeasonBanners({ seasons }: { seasons: SeasonNotice[] }): ReactNode {
  const language = useLanguage();
  return seasons.map((season) => (
    <Banner key={season} {...APPEARANCES[season]} message={getSeasonText(season, language)} />
  ));
}
