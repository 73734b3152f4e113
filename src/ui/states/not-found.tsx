import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { StateView } from './state-view';

export function NotFound(): ReactNode {
  const t = useCommon();
  return (
    <StateView
      icon="map-marker-question-outline"
      title={t('notFound')}
      message={t('notFoundHelp')}
      action={{ label: t('action.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
