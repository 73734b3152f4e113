import { LANGUAGES } from '@marhala/core/account';
import { normalizeSearchText } from '@marhala/core/search';
import type { ItemFields, PlaceId } from '@marhala/core/trip';
import { addCustomItem, addVisit, suggestPlaces, type EditResult } from '@marhala/core/trip-edits';
import { getPlaceName } from '@marhala/core/trip-summary';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactNode } from 'react';
import { GroupedList, ListRow, SearchField, Section, Sheet, Text } from '@/ui';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { applyEdit } from './apply-edit';
import { ItemFormSheet } from './item-form-sheet';
import { PlacePicker } from './place-picker';

const NEW_ITEM_FIELDS: ItemFields = { title: '', time: null, minutes: 60, note: '' };

function matchesQuery(placeId: PlaceId, query: string): boolean {
  return LANGUAGES.some((language) =>
    normalizeSearchText(getPlaceName(placeId, language)).includes(normalizeSearchText(query)),
  );
}

interface AddSheetProps {
  plan: Plan;
  day: number;
  onClose(): void;
}

export function AddSheet({ plan, day, onClose }: AddSheetProps): ReactNode {
  const t = useStrings();
  const [query, setQuery] = useState('');
  const [isFormOpen, setFormOpen] = useState(false);
  const { trip, items } = plan;
  const suggestions = useMemo(() => suggestPlaces(trip, items, day), [trip, items, day]);
  const options = suggestions.filter(({ place }) => matchesQuery(place.id, query));

  function submitEdit(result: EditResult): void {
    if (applyEdit(trip, result, t('result.added', { day }))) onClose();
  }

  return (
    <Sheet
      tall
      title={t('add.title', { day })}
      onClose={onClose}
      header={<SearchField label={t('add.search')} value={query} onChangeText={setQuery} />}
    >
      <GroupedList>
        <ListRow
          icon="pencil-plus-outline"
          tone="violet"
          title={t('add.custom')}
          detail={t('add.customHelp')}
          onPress={() => setFormOpen(true)}
        />
      </GroupedList>
      <Section title={t('add.suggestions')}>
        {options.length > 0 ? (
          <PlacePicker
            trip={trip}
            options={options}
            confirmLabel={t('add.confirm')}
            onSelect={(placeId) =>
              submitEdit(addVisit(trip, items, { id: randomUUID(), day, placeId }))
            }
          />
        ) : (
          <Text color="muted">{t('add.noMatch')}</Text>
        )}
      </Section>
      {isFormOpen && (
        <ItemFormSheet
          title={t('add.custom')}
          initialFields={NEW_ITEM_FIELDS}
          allowsNoTime
          onClose={() => setFormOpen(false)}
          onSubmit={(fields) =>
            submitEdit(addCustomItem(trip, items, { id: randomUUID(), day, ...fields }))
          }
        />
      )}
    </Sheet>
  );
}
