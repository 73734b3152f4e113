import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import {
  Button,
  confirm,
  goBack,
  GroupedList,
  Icon,
  IconButton,
  ListRow,
  NotFound,
  Ring,
  Screen,
  StateView,
  Text,
} from '@/ui';
import { isSetId, type SetId } from './categories';
import type { Dua } from './content';
import { saveDuaCounts, useDuaCounts } from './counts-store';
import { useSetDuas } from './favourites-store';
import { findResumeDua } from './progress';
import { SetHero } from './set-hero';
import { useStrings } from './strings';

interface DuaRowProps {
  dua: Dua;
  /** 1-based position in the set. */
  position: number;
  count: number;
  onPress(): void;
}

function DuaRow({ dua, position, count, onPress }: DuaRowProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const isComplete = count >= dua.repeatCount;
  const repeatLabel = dua.repeatCount > 1 ? t('repeat', { count: dua.repeatCount }) : undefined;
  return (
    <ListRow
      title={dua.title[language]}
      detail={isComplete ? t('recited') : repeatLabel}
      onPress={onPress}
      leading={
        <Ring progress={count / dua.repeatCount} size={42} stroke={3}>
          {isComplete ? (
            <Icon name="check" color="accent" />
          ) : (
            <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
              {position}
            </Text>
          )}
        </Ring>
      }
    />
  );
}

function SetOverview({ setId }: { setId: SetId }): ReactNode {
  const t = useStrings();
  const duas = useSetDuas(setId);
  const counts = useDuaCounts(setId);
  const hasProgress = duas.some((dua) => counts[dua.id]);
  const nextDua = findResumeDua(duas, counts);

  function openDua(dua: Dua): void {
    router.navigate(`/duas/${setId}/${dua.id}`);
  }

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('restartQuestion'),
      message: t('restartWarning'),
      confirmLabel: t('restart'),
      destructive: true,
    });
    if (isConfirmed) saveDuaCounts(setId, {});
  }

  if (duas.length === 0) {
    return (
      <Screen title={t(`set.${setId}`)} parent="/duas">
        <StateView
          icon="heart-outline"
          title={t('favourite.empty')}
          message={t('favourite.emptyHelp')}
          action={{ label: t('favourite.browse'), onPress: () => goBack('/duas') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      parent="/duas"
      actions={
        hasProgress &&
        nextDua && <IconButton icon="restart" label={t('restart')} onPress={confirmRestart} />
      }
      footer={
        nextDua ? (
          <Button label={t(hasProgress ? 'resume' : 'start')} onPress={() => openDua(nextDua)} />
        ) : (
          <Button
            variant="tonal"
            icon="restart"
            label={t('restart')}
            onPress={() => saveDuaCounts(setId, {})}
          />
        )
      }
    >
      <SetHero setId={setId} eyebrow={t('duaCount', { count: duas.length })} />
      <GroupedList>
        {duas.map((dua, index) => (
          <DuaRow
            key={dua.id}
            dua={dua}
            position={index + 1}
            count={counts[dua.id] ?? 0}
            onPress={() => openDua(dua)}
          />
        ))}
      </GroupedList>
      <Text variant="detail" color="muted" center>
        {t(setId === 'after-prayer' ? 'restartsEachPrayer' : 'restartsDaily')}
      </Text>
    </Screen>
  );
}

export function DuaNotFoundScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('title')} parent="/duas">
      <NotFound />
    </Screen>
  );
}

export function SetScreen(): ReactNode {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  return isSetId(setId) ? <SetOverview setId={setId} /> : <DuaNotFoundScreen />;
}
