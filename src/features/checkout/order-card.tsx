import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { Badge, Card, Column, Divider, Icon, IconWell, Row, Text } from '@/ui';
import type { OrderSummary } from './order-summary';

interface OrderCardProps {
  summary: OrderSummary;
  createdAt: number;
  onPress(): void;
}

export function OrderCard({ summary, createdAt, onPress }: OrderCardProps): ReactNode {
  const format = useFormat();
  const { icon, title, detail, amount, status, nextAction } = summary;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconWell icon={icon} tone={status.tone} size={44} />
        <Column gap="sm" grow>
          <Column gap="xxs">
            <Text variant="bodyStrong">{title}</Text>
            {detail ? (
              <Text variant="detail" color="soft" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
            <Text variant="caption" color="muted">
              {format.moment(createdAt)}
            </Text>
          </Column>
          <Row gap="sm" justify="space-between" wrap>
            <Badge {...status} />
            {amount ? (
              <Text variant="bodyStrong" tabular>
                {amount}
              </Text>
            ) : null}
          </Row>
        </Column>
      </Row>
      {nextAction ? (
        <>
          <Divider />
          <Row>
            <Text variant="label" color="accent" grow>
              {nextAction}
            </Text>
            <Icon name="arrow-right" size={20} color="accent" />
          </Row>
        </>
      ) : null}
    </Card>
  );
}
