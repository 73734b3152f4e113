import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMPTY_ASSIGNMENT,
  getWeekStart,
  NAME_FIELDS,
  type Assignment,
  type NameField,
  type ScheduleEntry,
  type Slot,
} from '@marhala/core/imams';
import {
  assignmentSchema,
  fillPrayerAcrossWeek,
  getAssignment,
  suggestNames,
} from '@marhala/core/imams/editor';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { useCommon, useFormat } from '@/platform/i18n';
import { Button, Chip, Column, FormField, GroupedList, Sheet, space, SwitchRow } from '@/ui';
import { useEditorStrings } from './strings';

interface NameInputProps {
  form: UseFormReturn<Assignment>;
  field: NameField;
  prayer: Slot['prayer'];
  history: ScheduleEntry[];
}

function NameInput({ form, field, prayer, history }: NameInputProps): ReactNode {
  const t = useEditorStrings();
  const text = useWatch({ control: form.control, name: field });
  // An untouched name is not a search, so its alternatives are offered instead.
  const searchText = text === form.formState.defaultValues?.[field] ? '' : text;
  const suggestions = suggestNames(history, { field, prayer, text: searchText }).filter(
    (name) => name !== text,
  );
  const isKhatib = field === 'imamName' && prayer === 'jumuah';
  return (
    <Column gap="sm">
      <FormField
        control={form.control}
        name={field}
        label={t(isKhatib ? 'field.khatibName' : `field.${field}`)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          {suggestions.map((name) => (
            <Chip
              key={name}
              role="button"
              icon="history"
              label={name}
              onPress={() =>
                form.setValue(field, name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

interface SlotSheetProps {
  slot: Slot;
  entries: ScheduleEntry[];
  onApply(edits: ScheduleEntry[]): void;
  onClose(): void;
}

export function SlotSheet({ slot, entries, onApply, onClose }: SlotSheetProps): ReactNode {
  const t = useEditorStrings();
  const common = useCommon();
  const format = useFormat();
  const currentAssignment = getAssignment(entries, slot);
  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: currentAssignment,
  });
  const [fillsWeek, setFillsWeek] = useState(false);
  const prayerName = common(`prayer.${slot.prayer}`);

  function applyAssignment(assignment: Assignment): void {
    onApply(
      fillsWeek
        ? fillPrayerAcrossWeek(getWeekStart(slot.date), slot.prayer, assignment)
        : [{ ...slot, ...assignment }],
    );
    onClose();
  }

  return (
    <Sheet
      title={`${prayerName} · ${format.date(slot.date, 'weekdayShort')}`}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={common('action.done')} onPress={form.handleSubmit(applyAssignment)} />}
    >
      {NAME_FIELDS.map((field) => (
        <NameInput key={field} form={form} field={field} prayer={slot.prayer} history={entries} />
      ))}
      {slot.prayer !== 'jumuah' && (
        <GroupedList>
          <SwitchRow
            icon="calendar-week"
            title={t('fillWeek', { prayer: prayerName })}
            value={fillsWeek}
            onChange={setFillsWeek}
          />
        </GroupedList>
      )}
      {currentAssignment.imamName !== '' && (
        <Button
          variant="dangerText"
          label={t('clearSlot')}
          onPress={() => applyAssignment(EMPTY_ASSIGNMENT)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -space.lg },
  suggestionsContent: { gap: space.sm, paddingHorizontal: space.lg },
});
