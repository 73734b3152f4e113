import type { ItineraryItem } from '@marhala/core/trip';
import type { TripChangePreview } from '@marhala/core/trip-edits';
import { getDayDate, getItemTitle } from '@marhala/core/trip-summary';
import type { ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Banner, Button, Column, GroupedList, Hero, ListRow, Section, Sheet, Text } from '@/ui';
import { formatStays } from '../format-stays';
import { getItemAppearance } from '../icons';
import { useStrings } from '../strings';

const GROUPS = ['unscheduled', 'kept', 'removed', 'added', 'moved'] as const;
const MAX_ROWS_PER_GROUP = 8;

interface ChangePreviewSheetProps {
  change: TripChangePreview;
  onApply(): void;
  onClose(): void;
}

export function ChangePreviewSheet({
  change,
  onApply,
  onClose,
}: ChangePreviewSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const { trip, summary } = change;
  const groups = GROUPS.filter((group) => summary[group].length > 0);

  function formatDay({ day }: ItineraryItem): string | undefined {
    if (day === null) return undefined;
    return `${t('dayNumber', { day })} · ${format.date(getDayDate(trip, day), 'weekdayShort')}`;
  }

  return (
    <Sheet
      title={t('preview.title')}
      onClose={onClose}
      footer={<Button label={t('preview.apply')} onPress={onApply} />}
    >
      <Hero>
        <Column gap="xxs">
          <Text variant="eyebrow" color="heroGold">
            {t(`pace.${trip.pace}`)}
          </Text>
          <Text variant="title" color="onHero">
            {format.dateRange(trip.arrival, trip.departure)}
          </Text>
          <Text color="onHeroSoft">{formatStays(trip, language).join(' · ')}</Text>
        </Column>
      </Hero>
      {groups.length === 0 && <Banner message={t('preview.sameVisits')} />}
      {groups.map((group) => (
        <Section key={group} title={`${t(`preview.${group}`)} · ${summary[group].length}`}>
          {group === 'unscheduled' && (
            <Banner tone="warning" message={t('preview.unscheduledHelp')} />
          )}
          <GroupedList>
            {summary[group].slice(0, MAX_ROWS_PER_GROUP).map((item) => (
              <ListRow
                key={item.id}
                {...getItemAppearance(item)}
                title={getItemTitle(item, language)}
                detail={group === 'removed' ? undefined : formatDay(item)}
              />
            ))}
            {summary[group].length > MAX_ROWS_PER_GROUP && (
              <ListRow
                icon="dots-horizontal"
                tone="muted"
                title={t('preview.more', { count: summary[group].length - MAX_ROWS_PER_GROUP })}
              />
            )}
          </GroupedList>
        </Section>
      ))}
    </Sheet>
  );
}
