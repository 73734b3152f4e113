import {
  GUIDE_CURRENCY,
  GUIDE_LANGUAGES,
  GUIDE_SORT_ORDERS,
  type DateRange,
  type GuideFilter,
  type GuideSortOrder,
} from '@marhala/core/guides';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/i18n';
import { Button, Chip, ChoiceSheet, Row, type IconName } from '@/ui';
import { formatRate } from '../format-rate';
import { useStrings } from '../strings';
import { DateFilterSheet } from './date-filter-sheet';

const MIN_RATING_OPTIONS = [4.8, 4.5, 4];
const MAX_RATE_OPTIONS_CENTS = [20_000, 30_000, 40_000, 60_000, 100_000];

interface FilterChipProps<Value> {
  label: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  icon: IconName;
  values: readonly Value[];
  getLabel(value: Value): string;
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterChip<Value>({
  label,
  anyLabel,
  icon,
  values,
  getLabel,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  return (
    <View style={styles.chipCell}>
      <Chip
        role="button"
        icon={icon}
        label={value === null ? label : getLabel(value)}
        selected={value !== null}
        onPress={openSheet}
      />
      {isOpen && (
        <ChoiceSheet
          label={label}
          options={[
            { value: null, label: anyLabel },
            ...values.map((choice) => ({ value: choice, label: getLabel(choice) })),
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

interface FilterBarProps {
  filter: GuideFilter;
  tripDates: DateRange | null;
  onChange(changes: Partial<GuideFilter>): void;
}

export function FilterBar({ filter, tripDates, onChange }: FilterBarProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const openDateSheet = useCallback(() => setIsDateSheetOpen(true), []);
  const { dates } = filter;
  return (
    <Row gap="sm" wrap>
      <View style={styles.chipCell}>
        <Chip
          role="button"
          icon="calendar-range"
          label={dates ? format.dateRange(dates.start, dates.end) : t('filter.dates')}
          selected={dates !== null}
          onPress={openDateSheet}
        />
      </View>
      <FilterChip
        label={t('filter.language')}
        anyLabel={t('filter.anyLanguage')}
        icon="translate"
        values={GUIDE_LANGUAGES}
        getLabel={(language) => t(`language.${language}`)}
        value={filter.language}
        onChange={(language) => onChange({ language })}
      />
      <FilterChip
        label={t('filter.rating')}
        anyLabel={t('filter.anyRating')}
        icon="star-outline"
        values={MIN_RATING_OPTIONS}
        getLabel={(rating) => t('filter.minRating', { rating: format.number(rating, 1) })}
        value={filter.minRating}
        onChange={(minRating) => onChange({ minRating })}
      />
      <FilterChip
        label={t('filter.price')}
        anyLabel={t('filter.anyPrice')}
        icon="cash"
        values={MAX_RATE_OPTIONS_CENTS}
        getLabel={(cents) =>
          t('filter.maxPrice', { amount: formatRate(format, cents, GUIDE_CURRENCY) })
        }
        value={filter.maxDailyRateCents}
        onChange={(maxDailyRateCents) => onChange({ maxDailyRateCents })}
      />
      {isDateSheetOpen && (
        <DateFilterSheet
          dates={dates}
          tripDates={tripDates}
          onChange={(newDates) => onChange({ dates: newDates })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </Row>
  );
}

interface SortButtonProps {
  sortOrder: GuideSortOrder;
  onChange(sortOrder: GuideSortOrder): void;
}

export const SortButton = memo(function SortButton({
  sortOrder,
  onChange,
}: SortButtonProps): ReactNode {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="text"
        icon="sort"
        label={t(`sort.${sortOrder}`)}
        spokenLabel={`${t('sort.title')}: ${t(`sort.${sortOrder}`)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={t('sort.title')}
          options={GUIDE_SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sortOrder}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ chipCell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
