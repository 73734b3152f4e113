import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StateView } from '@/ui';
import { useStrings } from '../strings';

export function ProfileRequired(): ReactNode {
  const t = useStrings();
  return (
    <StateView
      icon="card-account-details-star-outline"
      title={t('console.welcome')}
      message={t('console.welcomeHelp')}
      action={{
        label: t('console.createProfile'),
        onPress: () => router.push('/guide-console/profile'),
      }}
    />
  );
}
