import { isUmrahRite, type ItineraryItem } from '@marhala/core/trip';
import {
  canDeleteItem,
  canMoveItem,
  canPinItem,
  deleteItem,
  listPostponeDays,
  moveItemToDay,
  pinItem,
  postponeUmrah,
  swapVisit,
  unpinItem,
  updateItem,
  type EditResult,
} from '@marhala/core/trip-edits';
import { getNoticeText } from '@marhala/core/trip-text';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommon, useLanguage } from '@/platform/i18n';
import { IconWell, Row, size, space, Text, Touchable, type IconName, type Tone } from '@/ui';
import { selectPage } from '../store/selection';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { applyEdit } from './apply-edit';
import { DayPickerSheet } from './day-picker-sheet';
import { EditItemSheet } from './item-form-sheet';
import { PinSheet } from './pin-sheet';
import { SwapSheet } from './swap-sheet';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): void;
}

function ToolbarButton({ icon, label, tone, onPress }: ToolbarButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <IconWell icon={icon} tone={tone} size={size.touch} round />
      <Text variant="label" center>
        {label}
      </Text>
    </Touchable>
  );
}

interface ItemActionsProps {
  plan: Plan;
  item: ItineraryItem;
  /** Called after an edit has been saved. */
  onDone(): void;
}

/** The edits that `item` allows, and the sheet that each one opens. */
export function ItemActions({ plan, item, onDone }: ItemActionsProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'edit' | 'move' | 'swap' | 'pin' | 'postpone'>();
  const { trip, items, view } = plan;
  const closeSheet = (): void => setOpenSheet(undefined);

  function submitEdit(result: EditResult, message: string, dayToShow?: number): void {
    if (!applyEdit(trip, result, message)) return;
    if (dayToShow) selectPage(dayToShow);
    onDone();
  }

  const postponeDays = openSheet === 'postpone' ? listPostponeDays(trip, items) : [];

  return (
    <>
      <Row gap="xxs" align="flex-start" wrap>
        <ToolbarButton
          icon="pencil-outline"
          label={common('action.edit')}
          onPress={() => setOpenSheet('edit')}
        />
        {canMoveItem(item) && (
          <ToolbarButton
            icon="calendar-arrow-right"
            label={t('item.move')}
            onPress={() => setOpenSheet('move')}
          />
        )}
        {item.kind === 'visit' && item.day !== null && (
          <ToolbarButton
            icon="autorenew"
            label={t('item.swap')}
            onPress={() => setOpenSheet('swap')}
          />
        )}
        {canPinItem(item) && (
          <ToolbarButton
            icon="pin-outline"
            label={t('item.pin')}
            onPress={() => setOpenSheet('pin')}
          />
        )}
        {isUmrahRite(item) && (
          <ToolbarButton
            icon="calendar-clock"
            label={t('item.postpone')}
            onPress={() => setOpenSheet('postpone')}
          />
        )}
        {canDeleteItem(item) && (
          <ToolbarButton
            icon="trash-can-outline"
            tone="danger"
            label={common('action.delete')}
            onPress={() => submitEdit(deleteItem(trip, items, item.id), t('result.deleted'))}
          />
        )}
      </Row>
      {openSheet === 'edit' && (
        <EditItemSheet
          item={item}
          onClose={closeSheet}
          onSubmit={(changes) =>
            submitEdit(updateItem(trip, items, item.id, changes), t('result.saved'))
          }
        />
      )}
      {openSheet === 'move' && (
        <DayPickerSheet
          title={t('item.moveTitle')}
          days={view.days.filter(({ day }) => day !== item.day)}
          onClose={closeSheet}
          onSelect={(day) =>
            submitEdit(moveItemToDay(trip, items, item.id, day), t('result.moved', { day }), day)
          }
        />
      )}
      {openSheet === 'postpone' && (
        <DayPickerSheet
          title={t('item.postpone')}
          message={t(postponeDays.length > 0 ? 'item.postponeHelp' : 'item.noLaterDay')}
          warning={getNoticeText('ihramContinues', language)}
          days={view.days.filter(({ day }) => postponeDays.includes(day))}
          onClose={closeSheet}
          onSelect={(day) =>
            submitEdit(postponeUmrah(trip, items, day), t('result.postponed', { day }), day)
          }
        />
      )}
      {openSheet === 'swap' && (
        <SwapSheet
          plan={plan}
          itemId={item.id}
          onClose={closeSheet}
          onSelect={(placeId) =>
            submitEdit(swapVisit(trip, items, item.id, placeId, randomUUID()), t('result.swapped'))
          }
        />
      )}
      {openSheet === 'pin' && (
        <PinSheet
          trip={trip}
          item={item}
          onClose={closeSheet}
          onPin={(pin) =>
            submitEdit(
              pinItem(trip, items, item.id, pin),
              t('result.pinned'),
              view.days.find(({ date }) => date === pin.date)?.day,
            )
          }
          onUnpin={() => submitEdit(unpinItem(trip, items, item.id), t('result.unpinned'))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: space.xs },
});
