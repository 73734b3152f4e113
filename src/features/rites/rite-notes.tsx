import { Fragment, type ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import { Card, Divider, IconWell, Row, Text, type IconName, type Tone } from '@/ui';
import type { NoteKind, RiteText } from './content/types';
import { GuideText } from './guide-text';
import { useStrings } from './strings';

const NOTE_ICONS: Record<NoteKind, { icon: IconName; tone: Tone }> = {
  prohibitions: { icon: 'cancel', tone: 'danger' },
  practical: { icon: 'lightbulb-on-outline', tone: 'gold' },
  women: { icon: 'flower-tulip-outline', tone: 'violet' },
  schools: { icon: 'scale-balance', tone: 'info' },
};

export function RiteNotes({ kind, items }: RiteText['notes'][number]): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  return (
    <Card>
      <Row>
        <IconWell {...NOTE_ICONS[kind]} />
        <Text role="heading" aria-level={2} variant="heading" grow>
          {t(`notes.${kind}`)}
        </Text>
      </Row>
      {items.map((item, index) => (
        <Fragment key={item.en}>
          {index > 0 && <Divider />}
          <GuideText>{item[language]}</GuideText>
        </Fragment>
      ))}
    </Card>
  );
}
