import { findEntry, type ScheduleEntry, type Slot } from '@marhala/core/imams';
import { getAssignment } from '@marhala/core/imams/editor';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { Column, COMPACT_FONT_SCALE, GroupedList, Icon, ListRow, Text } from '@/ui';
import { useStrings } from '../strings';
import { useEditorStrings } from './strings';

interface SlotListProps {
  slots: Slot[];
  entries: ScheduleEntry[];
  /** Slots to mark as edited. */
  changes?: Slot[];
  /** Without it, the list is read-only. */
  onSelect?(slot: Slot): void;
}

export function SlotList({ slots, entries, changes = [], onSelect }: SlotListProps): ReactNode {
  const t = useEditorStrings();
  const scheduleStrings = useStrings();
  const common = useCommon();
  return (
    <GroupedList>
      {slots.map((slot) => {
        const { imamName, reserveName, muezzinName } = getAssignment(entries, slot);
        const isEdited = findEntry(changes, slot) !== undefined;
        const detailLines = [
          reserveName && `${scheduleStrings('reserve')}: ${reserveName}`,
          muezzinName && `${scheduleStrings('muezzin')}: ${muezzinName}`,
        ];
        return (
          <ListRow
            key={slot.prayer}
            leading={
              <Column gap={0} style={styles.prayerColumn}>
                <Text variant="label" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {common(`prayer.${slot.prayer}`)}
                </Text>
                {isEdited && (
                  <Text variant="badge" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {t('edited')}
                  </Text>
                )}
              </Column>
            }
            title={imamName || scheduleStrings('notAnnounced')}
            detail={detailLines.filter(Boolean).join('\n')}
            highlighted={isEdited}
            trailing={
              onSelect && (
                <Icon name={imamName ? 'pencil-outline' : 'plus-circle-outline'} color="accent" />
              )
            }
            onPress={onSelect && (() => onSelect(slot))}
          />
        );
      })}
    </GroupedList>
  );
}

const styles = StyleSheet.create({ prayerColumn: { minWidth: 68 } });
