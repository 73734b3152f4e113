import type { ReactNode } from 'react';
import { Column, IconButton, Row, Text } from '@/ui';

interface PeriodPagerProps {
  title: string;
  subtitle: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: -1 | 1): void;
}

/** The heading of a day or a month, between buttons for the previous and the next one. */
export function PeriodPager({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
}: PeriodPagerProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton
        variant="tonal"
        icon="chevron-left"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Column gap={0} grow aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading" center>
          {title}
        </Text>
        <Text variant="detail" color="muted" center>
          {subtitle}
        </Text>
      </Column>
      <IconButton
        variant="tonal"
        icon="chevron-right"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
