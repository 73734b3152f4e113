import { getWeekStart, listSlots, type Slot } from '@marhala/core/imams';
import { copyPreviousWeek, getAssignment, publishImamWeek } from '@marhala/core/imams/editor';
import type { Mosque } from '@marhala/core/mosques';
import type { IsoDate } from '@marhala/core/time';
import { useState, type ReactNode } from 'react';
import { LiveContent, RoleOnly, useServerAction } from '@/features/account';
import { callServer } from '@/platform/backend';
import { haptics } from '@/platform/haptics';
import { useCommon, useFormat } from '@/platform/i18n';
import { useSaudiDate } from '@/platform/saudi-date';
import {
  ActionButton,
  confirmDiscard,
  GroupedList,
  IconButton,
  ListRow,
  Screen,
  Section,
  toast,
  useLeaveGuard,
} from '@/ui';
import { MosqueSegments } from '../mosque-segments';
import { WeekPicker } from '../week-picker';
import { PasteSheet } from './paste-sheet';
import { usePasteStrings } from './paste-strings';
import { SlotList } from './slot-list';
import { SlotSheet } from './slot-sheet';
import { useEditorStrings } from './strings';
import { useWeekDraft, type WeekDraft } from './use-week-draft';

interface Selection {
  mosque: Mosque;
  date: IsoDate;
}

function WeekTools({
  mosque,
  weekStart,
  draft,
}: {
  mosque: Mosque;
  weekStart: IsoDate;
  draft: WeekDraft;
}): ReactNode {
  const t = useEditorStrings();
  const pasteStrings = usePasteStrings();
  const [isPasteOpen, setIsPasteOpen] = useState(false);

  function copyLastWeek(): void {
    const edits = copyPreviousWeek(draft.entries, weekStart);
    if (edits.length > 0) draft.applyEdits(edits);
    toast(edits.length > 0 ? t('copied', { count: edits.length }) : t('nothingToCopy'), {
      icon: 'content-duplicate',
    });
  }

  return (
    <>
      <GroupedList>
        <ListRow
          icon="content-duplicate"
          tone="info"
          title={t('copyLastWeek')}
          onPress={copyLastWeek}
        />
        <ListRow
          icon="table-arrow-down"
          tone="violet"
          title={pasteStrings('title')}
          onPress={() => setIsPasteOpen(true)}
        />
      </GroupedList>
      {isPasteOpen && (
        <PasteSheet
          mosque={mosque}
          weekStart={weekStart}
          history={draft.entries}
          onApply={draft.applyEdits}
          onClose={() => setIsPasteOpen(false)}
        />
      )}
    </>
  );
}

function DayEditor({ date, draft }: { date: IsoDate; draft: WeekDraft }): ReactNode {
  const format = useFormat();
  const [openSlot, setOpenSlot] = useState<Slot>();
  return (
    <Section title={format.date(date, 'full')}>
      <SlotList
        slots={listSlots(date)}
        entries={draft.entries}
        changes={draft.changes}
        onSelect={setOpenSlot}
      />
      {openSlot && (
        <SlotSheet
          slot={openSlot}
          entries={draft.entries}
          onApply={draft.applyEdits}
          onClose={() => setOpenSlot(undefined)}
        />
      )}
    </Section>
  );
}

function WeekEditor(): ReactNode {
  const t = useEditorStrings();
  const common = useCommon();
  const today = useSaudiDate();
  const [{ mosque, date }, setSelection] = useState<Selection>({
    mosque: 'masjid_al_haram',
    date: today,
  });
  const weekStart = getWeekStart(date);
  const draft = useWeekDraft(mosque, weekStart);
  const { changes } = draft;
  const action = useServerAction();
  useLeaveGuard(changes.length > 0);

  async function changeSelection(selection: Selection): Promise<void> {
    if (selection.mosque !== mosque || getWeekStart(selection.date) !== weekStart) {
      if (changes.length > 0 && !(await confirmDiscard())) return;
      draft.clearEdits();
    }
    setSelection(selection);
  }

  async function publishChanges(): Promise<void> {
    if (!(await action.run(() => callServer(publishImamWeek, { mosque, weekStart, changes }))))
      return;
    draft.clearEdits();
    haptics.success();
    toast(t('published'));
  }

  function formatAssignedCount(day: IsoDate): string {
    const slots = listSlots(day);
    const assignedSlots = slots.filter((slot) => getAssignment(draft.entries, slot).imamName);
    return `${assignedSlots.length}/${slots.length}`;
  }

  return (
    <Screen
      title={t('title')}
      parent="/staff"
      actions={
        <IconButton
          icon="undo"
          label={common('action.undo')}
          disabled={!draft.canUndo || action.busy}
          onPress={draft.undoEdits}
        />
      }
      footer={
        <ActionButton
          action={action}
          icon="publish"
          label={changes.length > 0 ? t('publish', { count: changes.length }) : t('noChanges')}
          disabled={changes.length === 0}
          onPress={publishChanges}
        />
      }
    >
      <MosqueSegments
        value={mosque}
        onChange={(value) => changeSelection({ mosque: value, date })}
      />
      <WeekPicker
        value={date}
        today={today}
        getDayCaption={draft.published.data ? formatAssignedCount : () => '–'}
        onChange={(value) => changeSelection({ mosque, date: value })}
      />
      <LiveContent live={draft.published}>
        {() => (
          <>
            <WeekTools mosque={mosque} weekStart={weekStart} draft={draft} />
            <DayEditor date={date} draft={draft} />
          </>
        )}
      </LiveContent>
    </Screen>
  );
}

export function ImamEditorScreen(): ReactNode {
  const t = useEditorStrings();
  return (
    <RoleOnly only="staff" title={t('title')}>
      <WeekEditor />
    </RoleOnly>
  );
}
