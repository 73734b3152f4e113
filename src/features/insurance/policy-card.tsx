import type { InsurancePolicy } from '@marhala/core/insurance';
import type { ReactNode } from 'react';
import type { OrderSummary } from '@/features/checkout';
import { useCommon, useFormat } from '@/platform/i18n';
import { Badge, Button, Column, Hero, IconWell, Row, shareText, Text } from '@/ui';
import { useStrings } from './strings';

export function PolicyCard({
  policy,
  summary,
}: {
  policy: InsurancePolicy;
  summary: OrderSummary;
}): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const policyNo = policy.status === 'active' ? policy.policyNo : null;
  const fields = [
    { label: t('dates'), value: format.dateRange(policy.startDate, policy.endDate) },
    { label: t('insured'), value: policy.travellerNames.join('\n') },
  ];

  function sharePolicy(): void {
    const lines = fields.map(({ label, value }) => `${label}: ${value}`);
    void shareText([summary.title, `${t('policyNumber')}: ${policyNo}`, ...lines].join('\n'));
  }

  return (
    <Hero gradient={policyNo ? 'teal' : 'steel'}>
      <Row>
        <Column gap="xs" grow>
          <Text variant="heading" color="onHero">
            {summary.title}
          </Text>
          <Badge tone="glass" label={summary.status.label} />
        </Column>
        <IconWell icon={policyNo ? 'shield-check' : 'shield-outline'} tone="glass" size={52} />
      </Row>
      {policyNo && (
        <Column gap={0}>
          <Text variant="eyebrow" color="onHeroSoft">
            {t('policyNumber')}
          </Text>
          <Text selectable variant="headline" color="heroGold">
            {policyNo}
          </Text>
        </Column>
      )}
      {fields.map(({ label, value }) => (
        <Column key={label} gap={0}>
          <Text variant="eyebrow" color="onHeroSoft">
            {label}
          </Text>
          <Text variant="bodyStrong" color="onHero">
            {value}
          </Text>
        </Column>
      ))}
      {policyNo && (
        <Button
          variant="glass"
          icon="share-variant-outline"
          label={common('action.share')}
          onPress={sharePolicy}
        />
      )}
    </Hero>
  );
}
