import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ReadingSizeButton } from '@/features/preferences';
import { haptics } from '@/platform/haptics';
import { useCommon, useLanguage } from '@/platform/i18n';
import { useKeepScreenAwake } from '@/platform/keep-awake';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  copyText,
  goBack,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  shareText,
  space,
  Text,
  useIsLargeText,
} from '@/ui';
import { isSetId, type SetId } from './categories';
import type { Dua, DuaId } from './content';
import { saveDuaCounts, useDuaCounts } from './counts-store';
import { formatDuaForSharing } from './dua-format';
import { DuaPassage } from './dua-passage';
import { toggleFavourite, useFavouritesStore, useSetDuas } from './favourites-store';
import { countCompleteDuas, findIncompleteDua } from './progress';
import { DuaNotFoundScreen } from './set-screen';
import { useStrings } from './strings';
import { TapCounter } from './tap-counter';

/** Shows the completed count, and keeps an extra tap from counting toward the next dua. */
const ADVANCE_DELAY_MS = 900;

function FavouriteButton({ duaId }: { duaId: DuaId }): ReactNode {
  const t = useStrings();
  const isFavourite = useFavouritesStore((state) => state.favourites.includes(duaId));
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'danger' : 'text'}
      label={t(isFavourite ? 'favourite.remove' : 'favourite.add')}
      onPress={() => {
        haptics.light();
        toggleFavourite(duaId);
      }}
    />
  );
}

interface DuaDetailsProps {
  dua: Dua;
  canUndo: boolean;
  onUndo(): void;
}

function DuaDetails({ dua, canUndo, onUndo }: DuaDetailsProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const sharedText = formatDuaForSharing(dua, language);
  return (
    <Column>
      <Row gap="sm" justify="space-between" wrap={isLargeText}>
        <Text role="heading" aria-level={2} aria-live="polite" variant="title" grow={!isLargeText}>
          {dua.title[language]}
        </Text>
        <Button
          compact
          variant="outlined"
          label={common('action.undo')}
          disabled={!canUndo}
          onPress={onUndo}
        />
      </Row>
      {dua.note && <Banner message={dua.note[language]} />}
      <Card>
        {dua.repeatCount > 1 && (
          <Badge icon="repeat" label={t('repeat', { count: dua.repeatCount })} />
        )}
        <DuaPassage dua={dua} />
      </Card>
      <Row>
        <Button
          compact
          grow
          variant="outlined"
          icon="content-copy"
          label={common('action.copy')}
          onPress={() => copyText(sharedText)}
        />
        <Button
          compact
          grow
          variant="outlined"
          icon="share-variant-outline"
          label={common('action.share')}
          onPress={() => shareText(sharedText)}
        />
      </Row>
    </Column>
  );
}

function showDua(dua: Dua | undefined): void {
  if (dua) router.setParams({ duaId: dua.id });
}

function Reader({ setId, duas, dua }: { setId: SetId; duas: Dua[]; dua: Dua }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const counts = useDuaCounts(setId);
  const scrollRef = useRef<ScrollView>(null);
  const advanceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const index = duas.indexOf(dua);
  const count = counts[dua.id] ?? 0;
  const completedCount = countCompleteDuas(duas, counts);
  useKeepScreenAwake();

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    return () => clearTimeout(advanceTimer.current);
  }, [dua.id]);

  function incrementCount(): void {
    if (count >= dua.repeatCount) return;
    saveDuaCounts(setId, { ...counts, [dua.id]: count + 1 });
    if (count + 1 < dua.repeatCount) {
      haptics.count();
      return;
    }
    haptics.success();
    const nextDua = findIncompleteDua(duas.slice(index + 1), counts);
    advanceTimer.current = setTimeout(() => showDua(nextDua), ADVANCE_DELAY_MS);
  }

  function decrementCount(): void {
    clearTimeout(advanceTimer.current);
    haptics.light();
    saveDuaCounts(setId, { ...counts, [dua.id]: count - 1 });
  }

  return (
    <Screen
      title={t(`set.${setId}`)}
      subtitle={t('position', { position: index + 1, total: duas.length })}
      parent={`/duas/${setId}`}
      scrollRef={scrollRef}
      actions={
        <>
          <ReadingSizeButton />
          <FavouriteButton duaId={dua.id} />
        </>
      }
      pinned={
        <View style={styles.progress}>
          <ProgressBar
            progress={completedCount / duas.length}
            label={t('progress', { completed: completedCount, total: duas.length })}
          />
        </View>
      }
      footer={
        <>
          {completedCount === duas.length && (
            <Row>
              <Text variant="label" color="accent" aria-live="polite" grow>
                {t('setComplete')}
              </Text>
              <Button
                compact
                label={common('action.done')}
                onPress={() => goBack(`/duas/${setId}`)}
              />
            </Row>
          )}
          <Row gap="sm">
            <IconButton
              variant="tonal"
              icon="chevron-left"
              label={t('counter.previous')}
              disabled={index === 0}
              onPress={() => showDua(duas[index - 1])}
            />
            <TapCounter count={count} repeatCount={dua.repeatCount} onPress={incrementCount} />
            <IconButton
              variant="tonal"
              icon="chevron-right"
              label={t('counter.next')}
              disabled={index === duas.length - 1}
              onPress={() => showDua(duas[index + 1])}
            />
          </Row>
        </>
      }
    >
      <DuaDetails dua={dua} canUndo={count > 0} onUndo={decrementCount} />
    </Screen>
  );
}

function SetReader({ setId, duaId }: { setId: SetId; duaId: string }): ReactNode {
  // A snapshot, so that removing a favourite does not close the dua being read.
  const [duas] = useState(useSetDuas(setId));
  const dua = duas.find(({ id }) => id === duaId);
  return dua ? <Reader setId={setId} duas={duas} dua={dua} /> : <DuaNotFoundScreen />;
}

export function ReaderScreen(): ReactNode {
  const { setId, duaId } = useLocalSearchParams<{ setId: string; duaId: string }>();
  return isSetId(setId) ? (
    <SetReader key={setId} setId={setId} duaId={duaId} />
  ) : (
    <DuaNotFoundScreen />
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
