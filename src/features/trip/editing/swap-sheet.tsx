import type { PlaceId } from '@marhala/core/trip';
import { suggestSwaps } from '@marhala/core/trip-edits';
import type { ReactNode } from 'react';
import { Banner, Sheet } from '@/ui';
import { useStrings } from '../strings';
import type { Plan } from '../use-plan';
import { PlacePicker } from './place-picker';

interface SwapSheetProps {
  plan: Plan;
  itemId: string;
  onSelect(placeId: PlaceId): void;
  onClose(): void;
}

export function SwapSheet({ plan, itemId, onSelect, onClose }: SwapSheetProps): ReactNode {
  const t = useStrings();
  const options = suggestSwaps(plan.trip, plan.items, itemId).map((place) => ({ place }));
  return (
    <Sheet title={t('item.swapTitle')} onClose={onClose}>
      {options.length > 0 ? (
        <PlacePicker
          trip={plan.trip}
          options={options}
          confirmLabel={t('add.confirmSwap')}
          onSelect={onSelect}
        />
      ) : (
        <Banner message={t('add.noSwap')} />
      )}
    </Sheet>
  );
}
