import { MOSQUES, type Mosque } from '@marhala/core/mosques';
import { HOUR_MS } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { Column, GreenDome, Hero, Kaaba, makeStyles, radius, Row, space, Text } from '@/ui';
import { CrowdMeter } from './crowd-meter';
import { useLatestCrowdReport } from './queries';
import { useStrings } from './strings';

// Crowds change with every prayer.
const STALE_REPORT_AGE_MS = 3 * HOUR_MS;

const LANDMARKS = { masjid_al_haram: Kaaba, masjid_nabawi: GreenDome };

function MosqueCrowd({ mosque, now }: { mosque: Mosque; now: number }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const styles = useStyles();
  const { data, status } = useLatestCrowdReport(mosque);
  const report = data?.[0];
  const level = report?.crowdLevel ?? null;
  const emptyLabel = !data && status === 'loading' ? common('loading') : t('noCrowdReport');
  const Landmark = LANDMARKS[mosque];
  return (
    <Row accessible style={styles.mosque}>
      <Landmark size={52} />
      <Column gap={0} grow>
        <Text variant="label" color="onHeroSoft">
          {common(`mosque.${mosque}`)}
        </Text>
        <Text variant={level ? 'title' : 'heading'} color="onHero">
          {level ? t(`crowdLevel.${level}`) : emptyLabel}
        </Text>
        {report && (
          <Text variant="detail" color="onHeroSoft">
            {t(now - report.publishedAt > STALE_REPORT_AGE_MS ? 'staleReport' : 'recentReport', {
              age: format.ago(report.publishedAt, now),
            })}
          </Text>
        )}
      </Column>
      <CrowdMeter level={level} color="heroGold" trackColor="heroGlass" height={36} />
    </Row>
  );
}

export function CrowdHero({ now }: { now: number }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Hero style={styles.hero}>
      <Text role="heading" aria-level={2} variant="eyebrow" color="heroGold" style={styles.title}>
        {t('latestCrowds')}
      </Text>
      {MOSQUES.map((mosque) => (
        <MosqueCrowd key={mosque} mosque={mosque} now={now} />
      ))}
    </Hero>
  );
}

const useStyles = makeStyles(({ color }) => ({
  hero: { gap: space.sm, padding: space.md },
  title: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  mosque: { padding: space.md, borderRadius: radius.md, backgroundColor: color.heroShade },
}));
