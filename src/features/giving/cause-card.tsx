import type { Cause } from '@marhala/core/giving';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Badge, Card, Column, Icon, ProgressBar, Row, Text } from '@/ui';
import { CAUSE_STYLES } from './cause-styles';
import { useStrings } from './strings';
import { useSummaryStrings } from './strings/summary';

export function CauseCard({ cause, onPress }: { cause: Cause; onPress(): void }): ReactNode {
  const t = useStrings();
  const summary = useSummaryStrings();
  const format = useFormat();
  const { icon, tone } = CAUSE_STYLES[cause.type];
  const raisedText = format.money(cause.raisedCents, cause.currency);
  const goalText = t('cause.ofGoal', { goal: format.money(cause.goalCents, cause.currency) });
  return (
    <Card label={`${cause.title}. ${raisedText} ${goalText}`} onPress={onPress}>
      <Row>
        <Column gap="sm" grow>
          <Badge label={summary(`type.${cause.type}`)} tone={tone} icon={icon} />
          <Text variant="heading">{cause.title}</Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <ProgressBar
        label={t('cause.raised')}
        progress={cause.raisedCents / cause.goalCents}
        color={tone}
      />
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="bodyStrong" color={tone}>
          {raisedText}
        </Text>
        <Text variant="detail" color="muted">
          {goalText}
        </Text>
      </Row>
    </Card>
  );
}
