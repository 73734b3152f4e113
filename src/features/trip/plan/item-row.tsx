import type { ItemEntry } from '@marhala/core/planner';
import { getItemTitle } from '@marhala/core/trip-summary';
import { getPlaceText } from '@marhala/core/trip-text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/platform/i18n';
import { Badge, Icon, IconWell, makeStyles, radius, size, space, Text, Touchable } from '@/ui';
import { getItemAppearance } from '../icons';
import { useStrings } from '../strings';
import { ItemAnnotations } from './item-annotations';
import { formatTimeRange, listTimeQualifiers } from './item-entries';
import { MARKER_SIZE, TimelineRow, type RowPosition } from './timeline-rows';

interface ItemRowProps extends RowPosition {
  entry: ItemEntry;
  isCurrent: boolean;
  hasCheckbox: boolean;
  onOpen(): void;
  onToggleDone(): void;
}

export function ItemRow({
  entry,
  isCurrent,
  hasCheckbox,
  onOpen,
  onToggleDone,
  ...position
}: ItemRowProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const styles = useStyles();
  const { item, warnings } = entry;
  const appearance = getItemAppearance(item);
  const title = getItemTitle(item, language);
  const isRoutine = appearance.tone === 'muted';

  return (
    <TimelineRow {...position} marker={<IconWell {...appearance} size={MARKER_SIZE} round />}>
      <View
        style={[
          styles.card,
          isRoutine && styles.routineCard,
          item.kind === 'rite' && styles.riteCard,
          isCurrent && styles.currentCard,
        ]}
      >
        <Touchable label={null} onPress={onOpen} style={styles.body}>
          <View style={[styles.timeLine, hasCheckbox && styles.besideCheckbox]}>
            <Text variant="label" color={appearance.tone} tabular>
              {formatTimeRange(entry) ?? t('day.anyTime')}
            </Text>
            {isCurrent && <Badge icon="circle-medium" label={t('day.now')} />}
            {listTimeQualifiers(entry, language).map((label) => (
              <Badge key={label} tone="violet" label={label} />
            ))}
            {item.pinnedDate ? <Badge tone="gold" icon="pin" label={t('day.pinned')} /> : null}
          </View>
          <Text
            variant={isRoutine ? 'bodyStrong' : 'heading'}
            color={item.done ? 'muted' : 'text'}
            style={hasCheckbox && styles.besideCheckbox}
          >
            {title}
          </Text>
          {item.placeId && item.reasons.length === 0 && !item.done && (
            <Text variant="detail" color="muted">
              {getPlaceText(item.placeId, language).description}
            </Text>
          )}
          {!item.done && <ItemAnnotations item={item} warnings={warnings} />}
        </Touchable>
        {item.riteId && (
          <Touchable
            role="link"
            label={t('item.openGuideFor', { title })}
            onPress={() => router.push(`/rites/${item.riteId}`)}
            style={styles.guideLink}
          >
            <Text variant="label" color="gold" grow>
              {t('item.openGuide')}
            </Text>
            <Icon name="chevron-right" color="gold" />
          </Touchable>
        )}
        {hasCheckbox && (
          <Touchable
            role="checkbox"
            label={t('day.markDone', { title })}
            aria-checked={item.done}
            onPress={onToggleDone}
            style={styles.checkbox}
          >
            <Icon
              name={item.done ? 'check-circle' : 'circle-outline'}
              size={28}
              color={item.done ? 'accent' : 'outline'}
            />
          </Touchable>
        )}
      </View>
    </TimelineRow>
  );
}

const CARD_PADDING = space.md + 1;

const useStyles = makeStyles(({ color, tint }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  routineCard: { backgroundColor: color.page },
  riteCard: { borderColor: color.trim },
  currentCard: { borderColor: color.accent, backgroundColor: tint.accent },
  body: { gap: space.xs, padding: CARD_PADDING },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    columnGap: space.sm,
  },
  besideCheckbox: { marginEnd: space.xxl },
  guideLink: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    backgroundColor: tint.gold,
  },
  checkbox: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
