import type { ReactNode } from 'react';
import { Column, Row } from '../basics/flow';
import { Text } from '../basics/text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row>
        <Text role="heading" aria-level={2} variant="eyebrow" color="muted" grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
