import { listWeekDates, type ScheduleEntry } from '@marhala/core/imams';
import { MAX_NAME_LENGTH } from '@marhala/core/imams/editor';
import {
  MAX_PASTE_LENGTH,
  parsePastedWeek,
  type PasteIssue,
  type PasteResult,
} from '@marhala/core/imams/paste';
import type { Mosque } from '@marhala/core/mosques';
import { PRAYERS } from '@marhala/core/prayer';
import type { IsoDate } from '@marhala/core/time';
import { useState, type ReactNode } from 'react';
import { useCommon, useFormat } from '@/platform/i18n';
import { Banner, Button, copyText, Field, GroupedList, ListRow, Section, Sheet } from '@/ui';
import { usePasteStrings } from './paste-strings';
import { SlotList } from './slot-list';

const MAX_LISTED_ISSUES = 10;
const MAX_EXCERPT_LENGTH = 40;

function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

function IssueList({ issues }: { issues: PasteIssue[] }): ReactNode {
  const t = usePasteStrings();
  return (
    <>
      <Banner
        tone="danger"
        title={t('issueCount', { count: issues.length })}
        message={t('nothingSaved')}
      />
      <GroupedList>
        {issues.slice(0, MAX_LISTED_ISSUES).map(({ row, column, text, code }, index) => (
          <ListRow
            key={index}
            title={`${t('position', { row, column })}: “${truncateText(text)}”`}
            detail={t(`issue.${code}`, { max: MAX_NAME_LENGTH })}
          />
        ))}
      </GroupedList>
    </>
  );
}

function PastePreview({ result }: { result: PasteResult }): ReactNode {
  const t = usePasteStrings();
  const format = useFormat();
  if (!result.ok) {
    if (result.reason === 'invalidCells') return <IssueList issues={result.issues} />;
    return (
      <Banner
        tone="danger"
        message={t(`error.${result.reason}`, { max: format.number(MAX_PASTE_LENGTH) })}
      />
    );
  }
  const { entries } = result;
  const dates = [...new Set(entries.map(({ date }) => date))];
  return (
    <>
      <Banner
        tone="accent"
        icon="check-circle-outline"
        title={t('entryCount', { count: entries.length })}
        message={t('othersUnchanged')}
      />
      {dates.map((date) => (
        <Section key={date} title={format.date(date, 'full')}>
          <SlotList slots={entries.filter((entry) => entry.date === date)} entries={entries} />
        </Section>
      ))}
    </>
  );
}

interface PasteSheetProps {
  mosque: Mosque;
  weekStart: IsoDate;
  history: ScheduleEntry[];
  onApply(edits: ScheduleEntry[]): void;
  onClose(): void;
}

export function PasteSheet({ onApply, onClose, ...options }: PasteSheetProps): ReactNode {
  const t = usePasteStrings();
  const common = useCommon();
  const [text, setText] = useState('');
  const result = text.trim() === '' ? undefined : parsePastedWeek(text, options);
  const entries = result?.ok ? result.entries : [];

  function copyTemplate(): void {
    const header = [t('dateHeading'), ...PRAYERS.map((prayer) => common(`prayer.${prayer}`))];
    void copyText([header.join('\t'), ...listWeekDates(options.weekStart)].join('\n'));
  }

  function applyEntries(): void {
    onApply(entries);
    onClose();
  }

  return (
    <Sheet
      tall
      title={t('title')}
      unsaved={result !== undefined}
      onClose={onClose}
      footer={<Button label={t('apply')} disabled={entries.length === 0} onPress={applyEntries} />}
    >
      <Field
        multiline
        label={t('label')}
        help={result ? undefined : t('help')}
        placeholder={t('example')}
        autoCapitalize="none"
        autoCorrect={false}
        // An oversized paste would block the UI thread, so it is truncated on entry, then cleared.
        maxLength={MAX_PASTE_LENGTH + 1}
        value={text.length > MAX_PASTE_LENGTH ? '' : text}
        onChangeText={setText}
      />
      {result ? (
        <PastePreview result={result} />
      ) : (
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('copyTemplate')}
          onPress={copyTemplate}
        />
      )}
    </Sheet>
  );
}
