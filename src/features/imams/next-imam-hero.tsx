import { resolveSlot } from '@marhala/core/imams';
import type { Mosque } from '@marhala/core/mosques';
import { getPrayerStatus, HOLY_CITIES } from '@marhala/core/prayer';
import { clockIn, MINUTE_MS, SAUDI_ZONE } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import { Badge, Column, GreenDome, Hero, Kaaba, Row, Text } from '@/ui';
import { useStrings } from './strings';
import { useImamName } from './use-schedule';

const MOSQUE_DETAILS = {
  masjid_al_haram: { city: 'mecca', Landmark: Kaaba },
  masjid_nabawi: { city: 'medina', Landmark: GreenDome },
} as const;

/** The next prayer at `mosque`, and its imam if announced. */
export function NextImamHero({ mosque }: { mosque: Mosque }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const { city, Landmark } = MOSQUE_DETAILS[mosque];
  const { date, prayer, startsAt } = getPrayerStatus(HOLY_CITIES[city], now).next;
  const imamName = useImamName(city, date, prayer);
  const duration = format.duration(Math.ceil((startsAt - now) / MINUTE_MS));
  return (
    <Hero>
      <Row>
        <Column gap="xs" grow>
          <Text variant="eyebrow" color="heroGold">
            {t('nextInCity', { city: common(`city.${city}`) })}
          </Text>
          <Text variant="headline" color="onHero">
            {common(`prayer.${resolveSlot(date, prayer).prayer}`)} {clockIn(startsAt, SAUDI_ZONE)}
          </Text>
          {imamName ? (
            <Text variant="bodyStrong" color="onHero">
              {imamName}
            </Text>
          ) : null}
          <Badge tone="glass" icon="clock-outline" label={t('startsIn', { duration })} />
        </Column>
        <Landmark size={72} />
      </Row>
    </Hero>
  );
}
