import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TripScreen } from '@/features/trip';
import { ListRow } from '@/ui';

function ServiceRows(): ReactNode {
  return <ListRow icon="passport" title="Visa" onPress={() => router.push('/visa')} />;
}

export function TripTabScreen(): ReactNode {
  return <TripScreen ServiceRows={ServiceRows} />;
}
