import type { ReactNode } from 'react';
import { Card, IconWell, Row, Text, type IconName, type Tone } from '@/ui';

interface ExplanationCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function ExplanationCard({ icon, tone, title, detail }: ExplanationCardProps): ReactNode {
  return (
    <Card>
      <Row>
        <IconWell icon={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="heading" grow>
          {title}
        </Text>
      </Row>
      <Text color="soft">{detail}</Text>
    </Card>
  );
}
