import type { ItineraryItem } from '@marhala/core/trip';
import { getItemTitle } from '@marhala/core/trip-summary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Button, Column, Hero, IconWell, Row, Sheet, Text } from '@/ui';
import { getItemAppearance } from '../icons';
import { ItemAnnotations } from '../plan/item-annotations';
import { formatTimeRange, listItemEntries, listTimeQualifiers } from '../plan/item-entries';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { ItemActions } from './item-actions';
import { PlaceDetails } from './place-details';

interface ItemSheetProps {
  plan: Plan;
  item: ItineraryItem;
  onClose(): void;
}

export function ItemSheet({ plan, item, onClose }: ItemSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const dayView = plan.view.days.find(({ day }) => day === item.day);
  const entries = dayView ? listItemEntries(dayView, item.id) : [];

  function openGuide(): void {
    onClose();
    router.push(`/rites/${item.riteId}`);
  }

  return (
    <Sheet
      title={getItemTitle(item, language)}
      onClose={onClose}
      footer={<ItemActions plan={plan} item={item} onDone={onClose} />}
    >
      <Hero gradient={item.city === 'mecca' ? 'amber' : 'hero'}>
        <Row>
          <IconWell icon={getItemAppearance(item).icon} tone="glass" size={52} />
          <Column gap={0} grow>
            <Text variant="eyebrow" color="heroGold">
              {dayView
                ? `${t('dayNumber', { day: dayView.day })} · ${format.date(dayView.date, 'weekdayShort')}`
                : t('overview.unscheduled')}
            </Text>
            {entries.map((entry) => (
              <Text key={entry.key} variant="heading" color="onHero">
                {[
                  formatTimeRange(entry) ?? t('day.anyTime'),
                  ...listTimeQualifiers(entry, language),
                ].join(' · ')}
              </Text>
            ))}
          </Column>
        </Row>
      </Hero>
      <ItemAnnotations item={item} warnings={entries.flatMap((entry) => entry.warnings)} />
      {item.riteId && (
        <Button icon="book-open-outline" label={t('item.openGuide')} onPress={openGuide} />
      )}
      {item.placeId && <PlaceDetails placeId={item.placeId} trip={plan.trip} />}
    </Sheet>
  );
}
