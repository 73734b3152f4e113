import { BENEFITS, type InsurancePlan } from '@marhala/core/insurance';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '@/platform/i18n';
import { Column, Divider, Icon, makeStyles, radius, space, Text, Touchable } from '@/ui';
import { useStrings } from './strings';

export function useLimitFormatter(): (limitCents: number, currency: string) => string {
  const t = useStrings();
  const format = useFormat();
  return (limitCents, currency) =>
    limitCents > 0 ? format.money(limitCents, currency, 0) : t('notCovered');
}

interface PlanColumnProps {
  plan: InsurancePlan;
  isSelected: boolean;
  onPress(): void;
}

function PlanColumn({ plan, isSelected, onPress }: PlanColumnProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const formatLimit = useLimitFormatter();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={null}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selected]}
    >
      <Column gap="xxs" align="center">
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'outline'}
        />
        <Text variant="heading">{plan.name}</Text>
        <Text variant="bodyStrong" color="accent">
          {format.money(plan.dailyRateCents, plan.currency)}
        </Text>
        <Text variant="caption" color="muted">
          {t('plans.rate')}
        </Text>
      </Column>
      <Divider />
      {BENEFITS.map((benefit) => (
        <Column key={benefit} gap={0} align="center">
          <Text variant="caption" color="muted">
            {t(`benefit.${benefit}`)}
          </Text>
          <Text variant="label">{formatLimit(plan.coverCents[benefit], plan.currency)}</Text>
        </Column>
      ))}
    </Touchable>
  );
}

interface PlanComparisonProps {
  plans: InsurancePlan[];
  selectedPlanId: string;
  onSelect(planId: string): void;
}

export function PlanComparison({
  plans,
  selectedPlanId,
  onSelect,
}: PlanComparisonProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('plans.title')}
      contentContainerStyle={styles.columns}
    >
      {plans.map((plan) => (
        <PlanColumn
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ color, tint }) => ({
  columns: { flexGrow: 1, gap: space.sm },
  column: {
    flexGrow: 1,
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  selected: { borderColor: color.accent, backgroundColor: tint.accent },
}));
