import type { CauseType } from '@marhala/core/giving';
import { listCurrencyTotals, type CurrencyTotals } from '@marhala/core/impact';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/i18n';
import { Card, Column, Icon, IconWell, radius, Row, space, Text, useTheme } from '@/ui';
import { CAUSE_STYLES } from './cause-styles';
import { useGivingTotals } from './queries';
import { useSummaryStrings } from './strings/summary';

function TypeBreakdown({ totals }: { totals: CurrencyTotals }): ReactNode {
  const t = useSummaryStrings();
  const format = useFormat();
  const { color } = useTheme();
  const segments = (Object.keys(CAUSE_STYLES) as CauseType[])
    .map((type) => ({ type, cents: totals.centsByType[type] ?? 0, ...CAUSE_STYLES[type] }))
    .filter(({ cents }) => cents > 0);
  return (
    <Column gap="sm">
      <Row gap="xxs">
        {segments.map(({ type, cents, tone }) => (
          <View
            key={type}
            style={[styles.segment, { flexGrow: cents, backgroundColor: color[tone] }]}
          />
        ))}
      </Row>
      {segments.map(({ type, cents, tone, icon }) => (
        <Row key={type} gap="sm">
          <Icon name={icon} size={18} color={tone} />
          <Text variant="detail" color="soft" grow>
            {t(`type.${type}`)}
          </Text>
          <Text variant="label" tabular>
            {format.money(cents, totals.currency)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** Home's summary of My Impact. */
export function ImpactCard(): ReactNode {
  const t = useSummaryStrings();
  const format = useFormat();
  const currencyTotals = listCurrencyTotals(useGivingTotals().data);
  return (
    <Card onPress={() => router.navigate('/impact')}>
      <Row>
        <IconWell icon="chart-bar" tone="gold" size={46} />
        <Column gap={0} grow>
          <Text variant="bodyStrong">{t('impactTitle')}</Text>
          {currencyTotals.length === 0 && (
            <Text variant="detail" color="muted">
              {t('impactHint')}
            </Text>
          )}
          {currencyTotals.map(({ currency, totalCents }) => (
            <Text key={currency} variant="title" color="accent">
              {format.money(totalCents, currency)}
            </Text>
          ))}
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      {currencyTotals.map((totals) => (
        <TypeBreakdown key={totals.currency} totals={totals} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { height: space.sm, minWidth: space.sm, borderRadius: radius.pill },
});
