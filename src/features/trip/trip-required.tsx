import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StateView } from '@/ui';
import { useCardStrings } from './strings/card';

/** Offers to plan a trip. Saving the form returns to the screen that rendered this. */
export function TripRequired({ message }: { message?: string }): ReactNode {
  const t = useCardStrings();
  return (
    <StateView
      icon="bag-suitcase-outline"
      title={t('required')}
      message={message ?? t('requiredDetail')}
      action={{ label: t('plan'), onPress: () => router.push('/trip/new?afterSave=back') }}
    />
  );
}
