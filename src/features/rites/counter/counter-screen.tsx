import { MINUTE_MS } from '@marhala/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DuaCard, type DuaId } from '@/features/duas';
import { haptics } from '@/platform/haptics';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import { useKeepScreenAwake } from '@/platform/keep-awake';
import { useNow } from '@/platform/visibility';
import { Button, confirm, goBack, Row, Screen, Sheet, space } from '@/ui';
import { RITES } from '../catalogue';
import { RiteNotFoundScreen } from '../rite-not-found-screen';
import { useStrings } from '../strings';
import { CountWarning } from './count-warning';
import { CounterButton } from './counter-button';
import { isCountedRiteId, ROUND_COUNT, type CountedRiteId } from './rounds';
import { addRound, removeLastRound, resetRounds, useRoundsStore } from './rounds-store';
import { useCounterStrings } from './strings';

const TAWAF_DUA_IDS: DuaId[] = ['black-stone', 'yemeni-corner'];
const SAI_OPENING_DUA_IDS: DuaId[] = ['safa-verse', 'safa-begin', 'safa-marwah-dhikr'];
const SAI_DUA_IDS: DuaId[] = ['safa-marwah-dhikr'];

function getRoundDuaIds(riteId: CountedRiteId, completedRounds: number): DuaId[] {
  if (riteId !== 'sai') return TAWAF_DUA_IDS;
  return completedRounds === 0 ? SAI_OPENING_DUA_IDS : SAI_DUA_IDS;
}

function DuasButton({ duaIds }: { duaIds: DuaId[] }): ReactNode {
  const t = useCounterStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        grow
        variant="tonal"
        icon="book-open-variant"
        label={t('duas')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('duas')} onClose={() => setIsOpen(false)}>
          {duaIds.map((duaId) => (
            <DuaCard key={duaId} duaId={duaId} />
          ))}
        </Sheet>
      )}
    </>
  );
}

function NextRiteButton({ riteId }: { riteId: CountedRiteId }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const language = useLanguage();
  const { nextRiteId } = RITES[riteId];
  if (!nextRiteId)
    return <Button grow label={common('action.done')} onPress={() => goBack(`/rites/${riteId}`)} />;
  return (
    <Button
      grow
      label={t('next', { name: RITES[nextRiteId].name[language] })}
      onPress={() => router.replace(`/rites/${nextRiteId}`)}
    />
  );
}

function RoundCounter({ riteId }: { riteId: CountedRiteId }): ReactNode {
  const t = useCounterStrings();
  const common = useCommon();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow(MINUTE_MS);
  const roundTimes = useRoundsStore((state) => state[riteId]);
  const completedRounds = roundTimes.length;
  const lastRoundTime = roundTimes.at(-1);
  const isComplete = completedRounds === ROUND_COUNT;
  useKeepScreenAwake();

  function countRound(): void {
    if (isComplete) haptics.warning();
    else if (completedRounds + 1 === ROUND_COUNT) haptics.success();
    else haptics.count();
    addRound(riteId, Date.now());
  }

  function undoRound(): void {
    haptics.light();
    removeLastRound(riteId);
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('resetQuestion'),
      message: t('resetWarning', { completed: completedRounds }),
      confirmLabel: t('reset'),
      cancelLabel: t('keepCount'),
      destructive: true,
    });
    if (isConfirmed) resetRounds(riteId);
  }

  return (
    <Screen
      title={RITES[riteId].name[language]}
      subtitle={
        lastRoundTime ? t('lastCounted', { ago: format.ago(lastRoundTime, now) }) : t('notStarted')
      }
      parent={`/rites/${riteId}`}
      scroll={false}
      actions={
        completedRounds > 0 && (
          <Button compact variant="text" label={t('reset')} onPress={confirmReset} />
        )
      }
      footer={
        <Row gap="sm" align="stretch">
          <Button
            grow
            variant="outlined"
            icon="undo"
            label={common('action.undo')}
            disabled={completedRounds === 0}
            onPress={undoRound}
          />
          {isComplete ? (
            <NextRiteButton riteId={riteId} />
          ) : (
            <DuasButton duaIds={getRoundDuaIds(riteId, completedRounds)} />
          )}
        </Row>
      }
    >
      {/* Without bounce, a tap that slides while walking is not taken for a scroll. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CounterButton riteId={riteId} completedRounds={completedRounds} onPress={countRound} />
        <CountWarning roundTimes={roundTimes} now={now} />
      </ScrollView>
    </Screen>
  );
}

export function CounterScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return isCountedRiteId(id) ? <RoundCounter riteId={id} /> : <RiteNotFoundScreen />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
