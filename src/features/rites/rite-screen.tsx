import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReadingSizeButton } from '@/features/preferences';
import { useLanguage } from '@/platform/i18n';
import { Button, GroupedList, Hero, Row, Screen, Section, Text } from '@/ui';
import { getUmrahPosition, isRiteId, RITES, type RiteId } from './catalogue';
import { isCountedRiteId } from './counter/rounds';
import { RiteNotFoundScreen } from './rite-not-found-screen';
import { RiteNotes } from './rite-notes';
import { RiteRow } from './rite-row';
import { RiteStepView } from './rite-step';
import { useStrings } from './strings';

function RiteHero({ riteId }: { riteId: RiteId }): ReactNode {
  const language = useLanguage();
  const { summary, Diagram, Emblem } = RITES[riteId];
  return (
    <Hero>
      <Row>
        <Text variant="title" color="onHero" grow>
          {summary[language]}
        </Text>
        {!Diagram && <Emblem size={104} />}
      </Row>
      {Diagram && <Diagram />}
    </Hero>
  );
}

function NextRiteLink({ riteId }: { riteId: RiteId }): ReactNode {
  const t = useStrings();
  const name = RITES[riteId].name[useLanguage()];
  const title = t(riteId === 'farewell-tawaf' ? 'beforeLeaving' : 'next', { name });
  return (
    <GroupedList>
      <RiteRow riteId={riteId} title={title} onPress={() => router.replace(`/rites/${riteId}`)} />
    </GroupedList>
  );
}

function RiteGuide({ riteId }: { riteId: RiteId }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const { name, steps, notes, nextRiteId } = RITES[riteId];
  const position = getUmrahPosition(riteId);
  return (
    <Screen
      title={name[language]}
      subtitle={position ? t('umrahPosition', { position }) : undefined}
      parent="/rites"
      actions={<ReadingSizeButton />}
      footer={
        isCountedRiteId(riteId) && (
          <Button
            icon="gesture-tap"
            label={t('openCounter')}
            onPress={() => router.navigate(`/rites/${riteId}/counter`)}
          />
        )
      }
    >
      <RiteHero riteId={riteId} />
      <Section title={t('steps')}>
        {steps.map((step, index) => (
          <RiteStepView key={step.title.en} step={step} stepNumber={index + 1} />
        ))}
      </Section>
      {notes.map((note) => (
        <RiteNotes key={note.kind} {...note} />
      ))}
      {nextRiteId && <NextRiteLink riteId={nextRiteId} />}
      <Text variant="detail" color="muted" center>
        {t('advice')}
      </Text>
    </Screen>
  );
}

export function RiteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return isRiteId(id) ? <RiteGuide key={id} riteId={id} /> : <RiteNotFoundScreen />;
}
