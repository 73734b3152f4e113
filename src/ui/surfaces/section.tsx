import type { ReactNode } from 'react';
import { Column, Row } from '../basics/flow';
import { Text } from '../basics/text';
import { useIsLargeText } from '../theme/large-text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column>
      <Row>
        <Text role="heading" aria-level={2} variant="eyebrow" color="muted" grow>
          {title}
        </Text>
        {!isLargeText && action}
      </Row>
      {isLargeText && action && <Row>{action}</Row>}
      {children}
    </Column>
  );
}
